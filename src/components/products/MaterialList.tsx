import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { TouchableCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowContent } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { formatPackCost } from '@/domain/costing';
import type { Material } from '@/domain/records';
import { materialsQuery } from '@/lib/db/catalog';
import { usePagedQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness, useMoneyFormat } from '@/lib/hooks/useSelection';
import { MaterialSheet } from './MaterialSheet';

export function MaterialList({ onAdd }: { onAdd: () => void }): ReactNode {
  const money = useMoneyFormat();
  const materials = usePagedQuery(materialsQuery, { businessId: useBusiness().id });
  const [editedMaterial, setEditedMaterial] = useState<Material | null>(null);
  return (
    <>
      <PagedList
        {...materials}
        renderItem={({ item }) => (
          <TouchableCard onPress={() => setEditedMaterial(item)}>
            <RowContent
              icon="package-variant"
              title={item.name}
              caption={formatPackCost(item, money)}
            />
          </TouchableCard>
        )}
        emptyState={
          <EmptyState
            icon="package-variant"
            title="No materials yet"
            message="Add the supplies you buy, like wax or jars. If you resell, an item’s purchase price is just a material."
          >
            <Button label="Add your first material" onPress={onAdd} />
          </EmptyState>
        }
      />
      {editedMaterial && (
        <MaterialSheet material={editedMaterial} onClose={() => setEditedMaterial(null)} />
      )}
    </>
  );
}
