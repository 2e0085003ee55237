import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, expectNetProfit, launchApp, pressButton, pressKeypadKeys } from './support/app';
import { pressHardwareBack } from './support/deviceEvents';
import { seedGuest } from './support/records';

const DISCARD_TITLE = 'Discard your changes?';

beforeEach(() => seedGuest());

test('back closes an untouched entry form', async () => {
  await launchApp();
  await pressButton('+ Earning');
  await pressHardwareBack();

  expect(screen.queryByLabelText('Amount')).toBeNull();
});

describe('back on an entry form with unsaved input', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('+ Earning');
    await pressKeypadKeys('5');
    await pressHardwareBack();
  });

  test('asks before it discards', () => {
    expect(screen.getByText(DISCARD_TITLE)).toBeVisible();
  });

  test('keeps the input on "Keep editing"', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
  });

  test('returns to an unchanged Dashboard on "Discard"', async () => {
    await pressButton('Discard');

    expect(screen.queryByLabelText('Amount')).toBeNull();
    expectNetProfit('$0.00');
  });
});

test('back on a sheet with unsaved input asks before it discards', async () => {
  await launchApp('/goals');
  await pressButton('Set goal');
  await enterText('Revenue target', '1000');
  // Android sends the press to the open Modal, and not to BackHandler.
  fireEvent(screen.getByDisplayValue('1000'), 'requestClose');

  expect(screen.getByText(DISCARD_TITLE)).toBeVisible();
});
