import { createContext, use } from 'react';
import type { MoneyFormat } from '@/domain/money';
import type { Account, Business } from '@/domain/records';
import { useRequiredContext } from './useRequiredContext';

export const AccountContext = createContext<Account | null>(null);
export const BusinessContext = createContext<Business | null>(null);
export const MoneyFormatContext = createContext<MoneyFormat | null>(null);

/** Null on Welcome, before the user is a guest or signed in. */
export function useAccount(): Account | null {
  return use(AccountContext);
}

export function useOptionalBusiness(): Business | null {
  return use(BusinessContext);
}

/** The open business, for the routes that exist only while there is one. */
export function useBusiness(): Business {
  return useRequiredContext(BusinessContext, 'BusinessContext');
}

/** Formats and parses amounts in the open business's currency. */
export function useMoneyFormat(): MoneyFormat {
  return useRequiredContext(MoneyFormatContext, 'MoneyFormatContext');
}
