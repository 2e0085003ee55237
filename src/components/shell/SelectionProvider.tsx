import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { selectionQuery } from '@/lib/db/selection';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { AccountContext, BusinessContext, MoneyFormatContext } from '@/lib/hooks/useSelection';
import { getMoneyFormat } from '@/lib/services/moneyFormats';
import { resetAccountPreferences, usePreferences } from '@/store/preferences';

/** Provides the account and the open business, and renders nothing until both are known. */
export function SelectionProvider({ children }: PropsWithChildren): ReactNode {
  const businessId = usePreferences((preferences) => preferences.businessId);
  const selection = useLiveQuery(selectionQuery, businessId);

  const hasNoAccount = selection?.account === null;
  useEffect(() => {
    if (hasNoAccount) resetAccountPreferences();
  }, [hasNoAccount]);

  if (selection === undefined) return null;
  const { account, business } = selection;
  return (
    <AccountContext value={account}>
      <BusinessContext value={business}>
        <MoneyFormatContext value={business && getMoneyFormat(business.currency)}>
          {children}
        </MoneyFormatContext>
      </BusinessContext>
    </AccountContext>
  );
}
