/** The one parser behind every amount and quantity field. It reads all of the text or none. */
import type { ParseResult } from './validation';

export interface NumberLocale {
  languageTag: string;
  decimalSeparator: string;
  groupingSeparator: string;
  /** The locale's digits from 0 to 9. */
  digits: readonly string[];
}

export interface DecimalRules {
  decimalPlaces: number;
  allowsZero: boolean;
  maximum: number;
}

// Groups of three (1,234,567) or Indian grouping (12,34,567), with one separator throughout.
const GROUPED_INTEGER = /^[1-9]\d{0,2}(\D)(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;
const BIDIRECTIONAL_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

export function createNumberLocale(settings: Omit<NumberLocale, 'digits'>): NumberLocale {
  const numberFormat = new Intl.NumberFormat(settings.languageTag);
  const digits = Array.from({ length: 10 }, (_, digit) => numberFormat.format(digit));
  return { ...settings, digits };
}

/** Converts locale and full-width digits and no-break spaces to ASCII. */
export function normalizeNumberText(text: string, locale: NumberLocale): string {
  const characters = [...text.normalize('NFKC').replace(BIDIRECTIONAL_MARKS, '').trim()];
  return characters
    .map((character) =>
      locale.digits.includes(character) ? locale.digits.indexOf(character) : character,
    )
    .join('');
}

/** Returns the index of the decimal separator in `text`, or `text.length` when it has none. */
function findDecimalIndex(text: string, locale: NumberLocale): number {
  const index = text.search(/[.,٫]\d*$/);
  if (index === -1) return text.length;

  const separator = text.charAt(index);
  const isRepeated = text.indexOf(separator) < index;
  const canGroup =
    separator === locale.groupingSeparator ||
    (separator === ',' && locale.decimalSeparator !== ',');
  return isRepeated || (canGroup && GROUPED_INTEGER.test(text)) ? text.length : index;
}

/** Parses `input` to an integer count of 10^-decimalPlaces units: "1.5" at 2 places is 150. */
export function parseScaledDecimal(
  input: string,
  locale: NumberLocale,
  { decimalPlaces, allowsZero, maximum }: DecimalRules,
): ParseResult<number> {
  const text = normalizeNumberText(input, locale);
  if (/^[-−–]/.test(text)) return { error: 'Enter it without a minus sign.' };
  if (/[^\d.,٫٬'’ ]/.test(text)) return { error: 'Use only digits and a decimal point.' };
  if (!/\d/.test(text)) return { error: 'Enter a number.' };

  const decimalIndex = findDecimalIndex(text, locale);
  const integerText = text.slice(0, decimalIndex);
  // "12.00" is a whole number, but three zeros may be a mistyped thousands group.
  const fractionDigits = text.slice(decimalIndex + 1).replace(/^0{1,2}$/, '');
  if (/\D/.test(integerText) && !GROUPED_INTEGER.test(integerText)) {
    return { error: 'Check the commas, points and spaces.' };
  }
  if (fractionDigits.length > decimalPlaces) {
    return {
      error:
        decimalPlaces === 0
          ? 'Enter a whole number, with no decimals.'
          : `Too many decimals. Use at most ${decimalPlaces}.`,
    };
  }

  const value = Number(integerText.replace(/\D/g, '') + fractionDigits.padEnd(decimalPlaces, '0'));
  if (value === 0 && !allowsZero) return { error: 'Must be greater than 0.' };
  if (value / 10 ** decimalPlaces > maximum) {
    const limit = maximum.toLocaleString(locale.languageTag, {
      maximumFractionDigits: decimalPlaces,
    });
    return { error: `Too large. The most is ${limit}.` };
  }
  return { value };
}
