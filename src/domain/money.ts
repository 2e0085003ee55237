import { divideAndRound } from './arithmetic';
import { getCurrencyDecimalPlaces } from './currencies';
import { normalizeNumberText, parseScaledDecimal, type NumberLocale } from './decimalParser';
import { MAX_AMOUNT_CENTS } from './limits';
import type { ParseResult } from './validation';

/** Converts between text and integer cents, for one currency in one locale. */
export interface MoneyFormat {
  symbol: string;
  decimalPlaces: number;
  locale: NumberLocale;
  /** "$1,234.50", "−$45.50" */
  formatAmount: (cents: number) => string;
  /** "$1,000", but "$1,000.50" */
  formatShortAmount: (cents: number) => string;
  /** "$2.5k", for chart axes. */
  formatCompactAmount: (cents: number) => string;
  /** "$0.0066", for a display-only cost of one unit. */
  formatUnitCost: (fractionalCents: number) => string;
  /** "1,234.50" */
  formatNumber: (cents: number) => string;
  /** "1234.50" */
  formatForInput: (cents: number) => string;
  /** Parses an entry's amount or a goal, which must be above 0. */
  parseAmount: (text: string) => ParseResult<number>;
  /** Parses a price or a cost, which may be 0. */
  parsePrice: (text: string) => ParseResult<number>;
}

const COMPACT_UNITS = [
  { suffix: 'B', cents: 1e11 },
  { suffix: 'M', cents: 1e8 },
  { suffix: 'k', cents: 1e5 },
];

function prefixMinusSign(cents: number, magnitudeText: string): string {
  return cents < 0 ? `−${magnitudeText}` : magnitudeText;
}

function createFormatter(
  languageTag: string,
  decimalPlaces: number,
  options: Intl.NumberFormatOptions,
): (cents: number) => string {
  const numberFormat = new Intl.NumberFormat(languageTag, {
    ...options,
    minimumFractionDigits: decimalPlaces,
    maximumFractionDigits: decimalPlaces,
  });
  return (cents) => {
    // Rounds here because the platforms' Intl implementations break ties differently.
    const units = decimalPlaces === 0 ? divideAndRound(BigInt(cents), 100n) : cents / 100;
    return prefixMinusSign(units, numberFormat.format(Math.abs(units)));
  };
}

function stripCurrencyMarker(text: string, markers: readonly string[]): string {
  const upperCaseText = text.toUpperCase();
  for (const marker of markers) {
    if (upperCaseText.startsWith(marker)) return text.slice(marker.length);
    if (upperCaseText.endsWith(marker)) return text.slice(0, -marker.length);
  }
  return text;
}

export function createMoneyFormat(currency: string, locale: NumberLocale): MoneyFormat {
  const { languageTag, decimalSeparator } = locale;
  const decimalPlaces = getCurrencyDecimalPlaces(currency);
  const centsPerMinorUnit = 10 ** (2 - decimalPlaces);
  const formatAmount = createFormatter(languageTag, decimalPlaces, { style: 'currency', currency });
  const formatWholeAmount = createFormatter(languageTag, 0, { style: 'currency', currency });
  const symbol = normalizeNumberText(formatWholeAmount(0), locale).replace('0', '').trim();

  function parseCents(text: string, allowsZero: boolean): ParseResult<number> {
    const markers = [currency, symbol.toUpperCase(), '$'];
    const numberText = stripCurrencyMarker(normalizeNumberText(text, locale), markers);
    const maximum = Math.floor(MAX_AMOUNT_CENTS / centsPerMinorUnit) / 10 ** decimalPlaces;
    const result = parseScaledDecimal(numberText, locale, { decimalPlaces, allowsZero, maximum });
    return result.error === undefined ? { value: result.value * centsPerMinorUnit } : result;
  }

  return {
    symbol,
    decimalPlaces,
    locale,
    formatAmount,
    formatShortAmount: (cents) =>
      cents % 100 === 0 ? formatWholeAmount(cents) : formatAmount(cents),
    formatCompactAmount(cents) {
      const unit = COMPACT_UNITS.find((candidate) => Math.abs(cents) >= candidate.cents);
      const magnitude = String(Number((Math.abs(cents) / (unit?.cents ?? 100)).toFixed(2)));
      const text = `${symbol}${magnitude.replace('.', decimalSeparator)}${unit?.suffix ?? ''}`;
      return prefixMinusSign(cents, text);
    },
    formatUnitCost: (fractionalCents) =>
      (fractionalCents / 100).toLocaleString(languageTag, {
        style: 'currency',
        currency,
        maximumFractionDigits: 4,
      }),
    formatNumber: createFormatter(languageTag, decimalPlaces, {}),
    formatForInput(cents) {
      // An amount stored under another currency keeps its cents, so an edit cannot silently round it.
      const digitCount = cents % centsPerMinorUnit === 0 ? decimalPlaces : 2;
      return (cents / 100).toFixed(digitCount).replace('.', decimalSeparator);
    },
    parseAmount: (text) => parseCents(text, false),
    parsePrice: (text) => parseCents(text, true),
  };
}
