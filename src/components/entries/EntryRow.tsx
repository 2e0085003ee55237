import { memo, type ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { TouchableCard } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatRelativeDate } from '@/domain/calendar';
import { formatEntryTitle } from '@/domain/entryTitle';
import { collapseWhitespace } from '@/domain/text';
import type { ListedEntry } from '@/lib/db/entries';
import { useAccount, useMoneyFormat } from '@/lib/hooks/useSelection';
import { useToday } from '@/store/deviceStatus';
import { getCategoryIcon } from './categoryIcons';

const SYNC_LABELS = { pending: 'Pending', conflict: 'Needs attention', synced: null };

interface EntryRowProps {
  entry: ListedEntry;
  onOpen: (entryId: string) => void;
}

export const EntryRow = memo(function EntryRow({ entry, onOpen }: EntryRowProps): ReactNode {
  const money = useMoneyFormat();
  const date = formatRelativeDate(entry.date, useToday());
  const syncLabel = useAccount()?.isGuest ? null : SYNC_LABELS[entry.syncState];
  const detail = entry.note ?? (entry.productName === null ? null : entry.category);
  const sign = entry.type === 'earning' ? '+' : '−';

  return (
    <TouchableCard onPress={() => onOpen(entry.id)} testID="entry-row">
      <RowContent
        icon={getCategoryIcon(entry)}
        title={formatEntryTitle(entry)}
        numberOfLines={1}
        caption={
          <>
            {syncLabel && (
              <Text variant="control" color="notice">
                {syncLabel} ·{' '}
              </Text>
            )}
            {detail ? `${date} · ${collapseWhitespace(detail)}` : date}
          </>
        }
        trailing={<Amount text={sign + money.formatAmount(entry.amountCents)} color={entry.type} />}
      />
    </TouchableCard>
  );
});
