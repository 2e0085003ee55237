import stateTaxRates from '@/domain/data/stateTaxRates.json';
import { findStateTaxRate, STATE_NAMES } from '@/domain/stateTaxRates';
import { estimateTax, listTaxLines, listTaxYears } from '@/domain/tax';

test.each([
  [1_000_000, 'TX', [141_296, 111_522, 0], 252_818],
  [1_000_000, 'IL', [141_296, 111_522, 49_500], 302_318],
  [1_000_000, null, [141_296, 111_522, null], 252_818],
  [-25_000, 'IL', [0, 0, 0], 0],
])('a 2026 net of %i cents in %s', (netCents, state, expectedLineCents, expectedTotalCents) => {
  const estimate = estimateTax(netCents, state, 2026);
  expect(listTaxLines(estimate).map((line) => line.cents)).toEqual(expectedLineCents);
  expect(estimate.totalCents).toBe(expectedTotalCents);
});

test.each([
  [2025, 2025],
  [2031, 2026],
  [2019, 2025],
])('tax year %i uses the %i rate', (taxYear, expectedRateYear) => {
  expect(findStateTaxRate('IL', taxYear).year).toBe(expectedRateYear);
});

test('the state line shows its rate with the year of that rate', () => {
  expect(listTaxLines(estimateTax(100, 'IL', 2031))[2].explanation).toBe(
    'Illinois, 4.95% (2026 rate)',
  );
});

test('rates are bundled for the 50 states and DC', () => {
  expect(STATE_NAMES.size).toBe(51);
});

test('every bundled rate is a fraction of at most six decimals', () => {
  expect(stateTaxRates.filter(({ flatRate }) => !/^0(\.\d{1,6})?$/.test(flatRate))).toEqual([]);
});

test('last year is selectable even without entries in it', () => {
  expect(listTaxYears(2027, 2027)).toEqual([2027, 2026]);
});
