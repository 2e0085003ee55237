import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from './support/app';
import { takeConsoleMessages } from './support/consoleOutput';
import {
  expectEntryDate,
  openEntryDatePicker,
  openExportDatePicker,
  TIMESTAMPS,
} from './support/datePicker';
import { datePickerModule } from './support/nativeModules';

beforeEach(() => {
  // The native promise stays pending for as long as the dialog is open.
  datePickerModule.open.mockReturnValue(new Promise(() => undefined));
});

test("an entry's dialog opens on today and ends at tomorrow", async () => {
  await openEntryDatePicker();

  expect(datePickerModule.open).toHaveBeenCalledWith(
    expect.objectContaining({ value: TIMESTAMPS.today, maximumDate: TIMESTAMPS.tomorrow }),
  );
});

test("an export's dialog has no maximum date", async () => {
  await openExportDatePicker();

  expect(datePickerModule.open.mock.lastCall[0].maximumDate).toBeUndefined();
});

test.each(TIMESTAMPS.june3)('picking timestamp %i sets the local date', async (timestamp) => {
  datePickerModule.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
  await openEntryDatePicker();

  expectEntryDate('Jun 3');
});

test('dismissing the dialog keeps the date', async () => {
  datePickerModule.open.mockResolvedValue({ action: 'dismissedAction' });
  await openEntryDatePicker();

  expectEntryDate('Today');
});

test('a render of the form does not reopen the dialog', async () => {
  await openEntryDatePicker();
  await enterText('Note', 'Gift wrapped');

  expect(datePickerModule.open).toHaveBeenCalledTimes(1);
});

test('the dialog closes with its screen', async () => {
  await openEntryDatePicker();
  screen.unmount();

  expect(datePickerModule.dismiss).toHaveBeenCalledTimes(1);
});

test('a dialog that failed to open can be opened again', async () => {
  datePickerModule.open.mockRejectedValueOnce(new Error('No activity'));
  await openExportDatePicker();
  await pressButton(/^End date/);

  expect(datePickerModule.open).toHaveBeenCalledTimes(2);
  expect(takeConsoleMessages()).toEqual([expect.stringContaining('No activity')]);
});
