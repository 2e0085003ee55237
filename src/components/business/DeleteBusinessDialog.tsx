import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { Business } from '@/domain/records';
import { formatEntryCount } from '@/domain/text';
import { ALL_TIME, rangeTotalsQuery } from '@/lib/db/totals';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';

interface DeleteBusinessDialogProps {
  business: Business;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteBusinessDialog({
  business,
  ...handlers
}: DeleteBusinessDialogProps): ReactNode {
  const totals = useLiveQuery(rangeTotalsQuery, { businessId: business.id, ...ALL_TIME });
  if (totals === undefined) return null;
  return (
    <ConfirmDialog
      title={`Delete ${business.name}?`}
      message={`Its ${formatEntryCount(totals.entryCount)} and its products, materials and goals go with it. Export first if you need them for taxes.`}
      confirmLabel="Delete"
      {...handlers}
    />
  );
}
