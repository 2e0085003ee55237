import { screen } from '@testing-library/react-native';
import { launchApp, pressButton } from './app';
import { seedGuest } from './records';

export const TIMESTAMPS = {
  today: new Date(2026, 5, 15).getTime(),
  tomorrow: new Date(2026, 5, 16).getTime(),
  /** In any time zone but UTC, one of these falls on another UTC date. */
  june3: [new Date(2026, 5, 3, 0, 0).getTime(), new Date(2026, 5, 3, 23, 59).getTime()],
};

export async function openEntryDatePicker() {
  await seedGuest();
  await launchApp('/entry');
  await pressButton('Date: Today');
  await pressButton('Pick a date');
}

export async function openExportDatePicker() {
  await seedGuest();
  await launchApp('/export');
  await pressButton('Pick dates');
  await pressButton(/^End date/);
}

export function expectEntryDate(expectedText: string) {
  expect(screen.getByLabelText(/^Date: /)).toHaveAccessibleName(`Date: ${expectedText}`);
}
