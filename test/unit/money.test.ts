import fc from 'fast-check';
import { CURRENCIES } from '@/domain/currencies';
import { MAX_AMOUNT_CENTS } from '@/domain/limits';
import { parseEntryQuantity, parseMaterialQuantity } from '@/domain/quantity';
import { createLocale, createMoney } from './fixtures';

const LANGUAGE_TAGS = [
  'en-US',
  'en-IN',
  'de-DE',
  'de-CH',
  'fr-FR',
  'es-MX',
  'pt-BR',
  'da-DK',
  'ja-JP',
  'ar-EG',
  'fa-IR',
  'bn-BD',
  'he-IL',
];

describe('parseAmount', () => {
  test.each([
    ['80.60', 8060],
    ['19.99', 1999],
    ['.5', 50],
    ['12.', 1200],
    [' $12 ', 1200],
    ['12 usd', 1200],
    ['１２．５', 1250],
    ['1,234', 123_400],
    ['1,234,567', 123_456_700],
    ['12,34,567.00', 123_456_700],
    ['99,999,999.99', MAX_AMOUNT_CENTS],
  ])('reads %j as %i cents on a US phone', (text, expectedCents) => {
    expect(createMoney().parseAmount(text)).toEqual({ value: expectedCents });
  });

  describe.each(LANGUAGE_TAGS)('in %s', (languageTag) => {
    test.each([
      ['12,50', 1250],
      ['1,234.50', 123_450],
      ['1.234,50', 123_450],
      ['1 234,50', 123_450],
    ])('reads %j as %i cents', (text, expectedCents) => {
      expect(createMoney(languageTag).parseAmount(text)).toEqual({ value: expectedCents });
    });
  });

  test.each([
    ['0', 'greater than 0'],
    ['0.00', 'greater than 0'],
    ['-5', 'minus sign'],
    ['-$5', 'minus sign'],
    ['1.999', 'Too many decimals'],
    ['1e5', 'only digits'],
    ['12abc', 'only digits'],
    ['€12', 'only digits'],
    ['100000000', 'The most is 99,999,999.99'],
    ['1.2.3', 'commas, points'],
    ['12 50', 'commas, points'],
    ['1,23,4', 'commas, points'],
    ['', 'Enter a number'],
    ['.', 'Enter a number'],
  ])('rejects %j and names the cause', (text, expectedCause) => {
    expect(createMoney().parseAmount(text)).toEqual({
      error: expect.stringContaining(expectedCause),
    });
  });

  test('rejects 100,000 pasted digits as too large', () => {
    expect(createMoney().parseAmount('9'.repeat(100_000)).error).toContain('Too large');
  });

  test('rejects 1,234 on a German phone, where it has three decimals', () => {
    expect(createMoney('de-DE').parseAmount('1,234').error).toContain('Too many decimals');
  });

  test("reads the locale's own digits", () => {
    expect(createMoney('ar-EG').parseAmount('١٢٫٥٠')).toEqual({ value: 1250 });
  });

  test.each(['formatAmount', 'formatShortAmount', 'formatNumber', 'formatForInput'])(
    'inverts %s in any locale and currency',
    (formatName) => {
      const property = fc.property(
        fc.constantFrom(...LANGUAGE_TAGS),
        fc.constantFrom(...CURRENCIES),
        fc.integer({ min: 1, max: 99_999_999 }),
        fc.integer({ min: 0, max: 99 }),
        (languageTag, currency, units, hundredths) => {
          const money = createMoney(languageTag, currency.code);
          const cents = units * 100 + (currency.decimalPlaces === 0 ? 0 : hundredths);
          expect(money.parseAmount(money[formatName](cents))).toEqual({ value: cents });
        },
      );
      fc.assert(property, { seed: 1, numRuns: 1500 });
    },
  );
});

test('a price may be 0', () => {
  expect(createMoney().parsePrice('0')).toEqual({ value: 0 });
});

test('a loss is formatted with a minus sign before the symbol', () => {
  expect(createMoney().formatAmount(-4550)).toBe('−$45.50');
});

test.each([
  [0, '$0'],
  [45_000, '$450'],
  [-250_000, '−$2.5k'],
  [120_000_000, '$1.2M'],
])('the axis label of %i cents is %s', (cents, expectedText) => {
  expect(createMoney().formatCompactAmount(cents)).toBe(expectedText);
});

describe('a currency without decimals', () => {
  const yen = createMoney('en-US', 'JPY');

  test('stores whole amounts as hundredths', () => {
    expect(yen.parseAmount('¥1,200')).toEqual({ value: 120_000 });
  });

  test('rejects a fraction', () => {
    expect(yen.parseAmount('12.5').error).toContain('whole number');
  });

  test('shows relabeled cents rounded half away from zero', () => {
    expect(yen.formatAmount(-4450)).toBe('−¥45');
  });
});

test('no three-decimal currency is offered', () => {
  expect(CURRENCIES.filter(({ code }) => /BHD|IQD|JOD|KWD|LYD|OMR|TND/.test(code))).toEqual([]);
});

describe('quantities', () => {
  test.each([
    ['en-US', '1.005', 1.005],
    ['en-US', '4,536', 4536],
    ['en-US', '0,125', 0.125],
    ['fr-FR', '1.005', 1.005],
    ['de-DE', '1,005', 1.005],
  ])('in %s, a material quantity of %j is %d', (languageTag, text, expectedQuantity) => {
    expect(parseMaterialQuantity(text, createLocale(languageTag))).toEqual({
      value: expectedQuantity,
    });
  });

  test.each([
    ['1.5', 'whole number'],
    ['10000', 'The most is 9,999'],
  ])('an entry quantity of %j is rejected', (text, expectedCause) => {
    expect(parseEntryQuantity(text, createLocale()).error).toContain(expectedCause);
  });
});
