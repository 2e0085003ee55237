import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { RecordKind } from '@/domain/records';
import { rejectedRowsQuery } from '@/lib/db/syncQueries';
import { usePagedQuery } from '@/lib/hooks/useLiveQuery';

const KIND_NAMES: Record<RecordKind, string> = {
  business: 'Business',
  entry: 'Entry',
  material: 'Material',
  product: 'Product',
  productMaterial: 'A material of this product',
  goal: 'Goal',
};

export function RejectedRecordsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const records = usePagedQuery(rejectedRowsQuery, {});
  return (
    <Sheet title="Needs attention" onClose={onClose}>
      <PagedList
        {...records}
        ListHeaderComponent={
          <Text color="muted">
            These are safe on this phone, but the backup did not accept them. Open each one, check
            it and save it again.
          </Text>
        }
        renderItem={({ item }) => (
          <Card>
            <RowContent title={item.name} caption={KIND_NAMES[item.kind]} />
          </Card>
        )}
      />
    </Sheet>
  );
}
