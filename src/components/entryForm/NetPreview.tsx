import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { formatDate, getMonth, getMonthRange, getYear } from '@/domain/calendar';
import type { EntryInput } from '@/domain/entryDraft';
import type { Entry } from '@/domain/records';
import { getSignedCents } from '@/domain/totals';
import { rangeTotalsQuery } from '@/lib/db/totals';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness, useMoneyFormat } from '@/lib/hooks/useSelection';
import { useTotalMask } from '@/lib/hooks/useTotalMask';
import { useToday } from '@/store/deviceStatus';

interface NetPreviewProps {
  date: string | null;
  input: EntryInput | null;
  editedEntry: Entry | null;
}

/** Shows what the net of the entry's month becomes when `input` is saved. */
export function NetPreview({ date, input, editedEntry }: NetPreviewProps): ReactNode {
  const today = useToday();
  const month = getMonth(date ?? today);
  const money = useMoneyFormat();
  const maskTotal = useTotalMask();
  const totals = useLiveQuery(rangeTotalsQuery, {
    businessId: useBusiness().id,
    ...getMonthRange(month),
  });
  if (totals === undefined) return null;

  const isReplacing = editedEntry?.deletedAt === null && getMonth(editedEntry.date) === month;
  const changeCents = input
    ? getSignedCents(input) - (isReplacing ? getSignedCents(editedEntry) : 0)
    : 0;
  const monthName = formatDate(month, getYear(month) === getYear(today) ? 'month' : 'monthAndYear');
  return (
    <Text variant="caption" color="muted">
      {monthName} net {input ? 'will be' : 'is'}{' '}
      <Text variant="control" color="muted" isNumeric>
        {maskTotal(money.formatAmount(totals.netCents + changeCents))}
      </Text>
    </Text>
  );
}
