import currencies from './data/currencies.json';

export interface Currency {
  code: string;
  name: string;
  decimalPlaces: number;
}

export const DEFAULT_CURRENCY_CODE = 'USD';

/** ISO 4217 currencies with Unicode CLDR names. Cents cannot hold the three-decimal ones. */
export const CURRENCIES: readonly Currency[] = currencies;

export function getCurrencyDecimalPlaces(code: string): number {
  return CURRENCIES.find((currency) => currency.code === code)?.decimalPlaces ?? 2;
}
