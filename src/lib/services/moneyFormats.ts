import { getLocales } from 'expo-localization';
import { createNumberLocale } from '@/domain/decimalParser';
import { createMoneyFormat, type MoneyFormat } from '@/domain/money';

// Constructing an Intl.NumberFormat is slow on Hermes, and the business picker needs one per row.
const formatsByCurrency = new Map<string, MoneyFormat>();

/** Returns the format for `currency` in the device's locale. */
export function getMoneyFormat(currency: string): MoneyFormat {
  const cachedFormat = formatsByCurrency.get(currency);
  if (cachedFormat) return cachedFormat;

  const [{ languageTag, decimalSeparator, digitGroupingSeparator }] = getLocales();
  const locale = createNumberLocale({
    languageTag,
    decimalSeparator: decimalSeparator ?? '.',
    groupingSeparator: digitGroupingSeparator ?? ',',
  });
  const format = createMoneyFormat(currency, locale);
  formatsByCurrency.set(currency, format);
  return format;
}
