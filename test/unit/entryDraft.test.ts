import {
  applyKeypadKey,
  applySaleChange,
  BACKSPACE_KEY,
  createEmptyDraft,
  createPrefilledDraft,
  validateDraft,
} from '@/domain/entryDraft';
import { createMoney, TODAY } from './fixtures';

const money = createMoney();
const candle = { id: 'candle', name: 'Jar candle', priceCents: 1800 };
const emptyDraft = createEmptyDraft('earning', { earning: 'Sales', expense: 'Materials' });

const pressKeys = (draft, keys) => [...keys].reduce(applyKeypadKey, draft);
const validateChange = (change) =>
  validateDraft({ ...emptyDraft, amountText: '18', ...change }, money, TODAY);

test.each([
  ['45.50', '45.50'],
  ['.5', '0.5'],
  ['007', '7'],
  ['1..5', '1.5'],
  [['1', '9', BACKSPACE_KEY, '8'], '18'],
])('the keys %j type %s', (keys, expectedText) => {
  expect(pressKeys(emptyDraft, keys).amountText).toBe(expectedText);
});

test("the first key replaces a stored entry's amount", () => {
  const draft = createPrefilledDraft(emptyDraft, { amountCents: 8100, product: null }, money);
  expect(pressKeys(draft, '18').amountText).toBe('18');
});

test('the amount follows price × quantity', () => {
  expect(
    applySaleChange(emptyDraft, { product: candle, quantityText: '3' }, money).amountText,
  ).toBe('54.00');
});

test('a typed amount survives a change of quantity', () => {
  const discounted = pressKeys(applySaleChange(emptyDraft, { product: candle }, money), '30');
  expect(applySaleChange(discounted, { quantityText: '2' }, money).amountText).toBe('30');
});

test('a stored sale keeps its own unit price when its quantity changes', () => {
  const draft = createPrefilledDraft(emptyDraft, { amountCents: 1500, product: candle }, money);
  expect(applySaleChange(draft, { quantityText: '2' }, money).amountText).toBe('30.00');
});

test('an expense is saved without the product that was selected for an earning', () => {
  expect(validateChange({ type: 'expense', product: candle }).input).toMatchObject({
    category: 'Materials',
    productId: null,
    quantity: null,
  });
});

test('tomorrow is a valid date', () => {
  expect(validateChange({ date: '2026-05-16' }).input.date).toBe('2026-05-16');
});

test.each([
  ['date', { date: '2026-05-17' }, 'later than tomorrow'],
  ['note', { note: 'x'.repeat(1001) }, '1,000 characters'],
  ['quantity', { product: candle, quantityText: '0' }, 'greater than 0'],
])('an invalid %s prevents saving', (field, change, expectedCause) => {
  expect(validateChange(change)).toMatchObject({
    input: null,
    errors: { [field]: expect.stringContaining(expectedCause) },
  });
});

test('a blank note is stored as null', () => {
  expect(validateChange({ note: '  ' }).input.note).toBeNull();
});

test('selecting a product replaces a remembered Tips category with Sales', () => {
  const draft = createEmptyDraft('earning', { earning: 'Tips', expense: 'Materials' });
  expect(applySaleChange(draft, { product: candle }, money).categories.earning).toBe('Sales');
});
