import { parseScaledDecimal, type NumberLocale } from './decimalParser';
import { MAX_DECIMAL_QUANTITY, MAX_ENTRY_QUANTITY, QUANTITY_DECIMAL_PLACES } from './limits';
import type { ParseResult } from './validation';

const QUANTITY_SCALE = 10 ** QUANTITY_DECIMAL_PLACES;

/** Parses the number of units in a sale. */
export function parseEntryQuantity(text: string, locale: NumberLocale): ParseResult<number> {
  return parseScaledDecimal(text, locale, {
    decimalPlaces: 0,
    allowsZero: false,
    maximum: MAX_ENTRY_QUANTITY,
  });
}

export function parseMaterialQuantity(text: string, locale: NumberLocale): ParseResult<number> {
  const result = parseScaledDecimal(text, locale, {
    decimalPlaces: QUANTITY_DECIMAL_PLACES,
    allowsZero: false,
    maximum: MAX_DECIMAL_QUANTITY,
  });
  return result.error === undefined ? { value: result.value / QUANTITY_SCALE } : result;
}

export function formatQuantityForInput(quantity: number, locale: NumberLocale): string {
  return String(quantity).replace('.', locale.decimalSeparator);
}

/** Returns `quantity` in ten-thousandths. Ten significant digits fit a double, so this is exact. */
export function scaleQuantity(quantity: number): bigint {
  return BigInt(Math.round(quantity * QUANTITY_SCALE));
}
