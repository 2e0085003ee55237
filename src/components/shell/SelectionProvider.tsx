import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { selectionQuery } from '@/lib/db/selection';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { AccountContext, BusinessContext, MoneyFormatContext } from '@/lib/hooks/useSelection';
import { getMoneyFormat } from '@/lib/services/moneyFormats';
import { useEntryFormStatus } from '@/store/entryFormStatus';
import { resetAccountPreferences, updatePreferences, usePreferences } from '@/store/preferences';
import { showSnackbar } from '@/store/snackbar';

/** Provides the account and the open business, and renders nothing until both are known. */
export function SelectionProvider({ children }: PropsWithChildren): ReactNode {
  const businessId = usePreferences((preferences) => preferences.businessId);
  const selection = useLiveQuery(selectionQuery, businessId);
  // A deletion from another device waits for the entry form, whose save restores the business.
  const isEntryFormOpen = useEntryFormStatus((status) => status.isOpen);
  const deletedBusiness =
    selection?.business?.deletedAt && !isEntryFormOpen ? selection.business : null;

  useEffect(() => {
    if (deletedBusiness === null) return;
    updatePreferences({ businessId: null });
    if (deletedBusiness.syncState === 'synced')
      showSnackbar(`${deletedBusiness.name} was deleted on another phone.`);
  }, [deletedBusiness]);

  const hasNoAccount = selection?.account === null;
  useEffect(() => {
    if (hasNoAccount) resetAccountPreferences();
  }, [hasNoAccount]);

  if (selection === undefined) return null;
  const business = deletedBusiness ? null : selection.business;
  return (
    <AccountContext value={selection.account}>
      <BusinessContext value={business}>
        <MoneyFormatContext value={business && getMoneyFormat(business.currency)}>
          {children}
        </MoneyFormatContext>
      </BusinessContext>
    </AccountContext>
  );
}
