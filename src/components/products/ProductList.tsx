import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { TouchableCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowContent } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { costedProductsQuery, type CostedProduct } from '@/lib/db/catalog';
import { usePagedQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness, useMoneyFormat } from '@/lib/hooks/useSelection';
import { CostFigures, DeletedMaterialWarning } from './CostFigures';

export function ProductList({ onAdd }: { onAdd: () => void }): ReactNode {
  const products = usePagedQuery(costedProductsQuery, { businessId: useBusiness().id });
  return (
    <PagedList
      {...products}
      initialNumToRender={7}
      renderItem={({ item }) => <ProductCard product={item} />}
      emptyState={
        <EmptyState
          icon="tag-outline"
          title="No products yet"
          message="Add a product and its materials to see what you make on each one. If you resell, its purchase price is just a material."
        >
          <Button label="Add your first product" onPress={onAdd} />
        </EmptyState>
      }
    />
  );
}

function ProductCard({ product }: { product: CostedProduct }): ReactNode {
  const { id, name, priceCents, usages } = product;
  const money = useMoneyFormat();
  return (
    <TouchableCard onPress={() => router.navigate(`/product/${id}`)} testID="product-card">
      <RowContent
        title={name}
        caption={usages.length === 0 ? 'Add its materials to see its cost' : undefined}
        trailing={<Amount text={money.formatAmount(priceCents)} />}
      />
      <CostFigures priceCents={priceCents} usages={usages} />
      {usages.map(({ material }) => (
        <DeletedMaterialWarning key={material.id} material={material} />
      ))}
    </TouchableCard>
  );
}
