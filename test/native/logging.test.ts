import { screen } from '@testing-library/react-native';
import {
  enterText,
  expectNetProfit,
  launchApp,
  logEntry,
  pressButton,
  pressElement,
  pressKeypadKeys,
  relaunchApp,
} from './support/app';
import { listStoredEntries, seedGuest, seedGuestWithSale } from './support/records';

describe('acceptance checks', () => {
  test('1: a new guest business shows zero totals and the empty state', async () => {
    await launchApp();
    await pressButton('Continue as guest');
    await enterText('Business name', 'Candles');
    await pressButton('Create business');

    expectNetProfit('$0.00');
    expect(screen.getByTestId('earnings')).toHaveTextContent('$0.00');
    expect(screen.getByTestId('expenses')).toHaveTextContent('$0.00');
    expect(screen.getByText('Log your first sale')).toBeVisible();
  });

  test('2: an earning of 120.00 and an expense of 45.50 give a net of 74.50', async () => {
    await seedGuest();
    await launchApp();
    await logEntry('+ Earning', '120');
    await logEntry('+ Expense', '45.50');

    expectNetProfit('$74.50');
  });

  test('11: an amount of 0 disables Save and shows an inline error', async () => {
    await seedGuest();
    await launchApp();
    await pressButton('+ Earning');
    await pressKeypadKeys('0');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent('Must be greater than 0.');
  });
});

describe('a quick sale', () => {
  beforeEach(async () => {
    await seedGuest();
    await launchApp();
    await pressButton('Log Jar candle, $18.00, 0 today');
  });

  test('is counted in the net and on its tile after one tap', () => {
    expectNetProfit('$18.00');
    expect(screen.getByLabelText('Log Jar candle, $18.00, 1 today')).toBeVisible();
  });

  test('is removed by Undo', async () => {
    await pressButton('Undo');

    expectNetProfit('$0.00');
    expect(await listStoredEntries()).toEqual([]);
  });

  test('is still counted after a relaunch', async () => {
    await relaunchApp();

    expectNetProfit('$18.00');
  });
});

describe('the form of a stored entry', () => {
  beforeEach(async () => {
    await seedGuestWithSale();
    await launchApp();
    await pressElement(screen.getByTestId('entry-row'));
  });

  test('replaces the amount from the first key', async () => {
    await pressKeypadKeys('18');
    await pressButton('Save');

    expectNetProfit('$18.00');
    expect(await listStoredEntries()).toMatchObject([{ amountCents: 1800 }]);
  });

  test('deletes the entry', async () => {
    await pressButton('Delete');

    expectNetProfit('$0.00');
  });

  test('restores a deleted entry on Undo', async () => {
    await pressButton('Delete');
    await pressButton('Undo');

    expectNetProfit('$81.00');
  });
});
