import { fireEvent, screen, within } from '@testing-library/react-native';
import { pressButton, pressElement } from './support/app';
import {
  expectEntryDate,
  openEntryDatePicker,
  openExportDatePicker,
  TIMESTAMPS,
} from './support/datePicker';

function getCalendar() {
  return screen.UNSAFE_getByType('RNDateTimePicker');
}

function pickTime(timestamp: number) {
  fireEvent(getCalendar(), 'change', { nativeEvent: { timestamp } });
}

test("an entry's calendar opens on today and ends at tomorrow", async () => {
  await openEntryDatePicker();

  expect(getCalendar().props).toMatchObject({
    date: TIMESTAMPS.today,
    maximumDate: TIMESTAMPS.tomorrow,
  });
});

test("an export's calendar has no maximum date", async () => {
  await openExportDatePicker();

  expect(getCalendar().props.maximumDate).toBeUndefined();
});

test.each(TIMESTAMPS.june3)(
  'picking timestamp %i and Done sets the local date',
  async (timestamp) => {
    await openEntryDatePicker();
    pickTime(timestamp);
    await pressButton('Done');

    expectEntryDate('Jun 3');
  },
);

test('closing the calendar without Done keeps the date', async () => {
  await openEntryDatePicker();
  pickTime(TIMESTAMPS.june3[0]);
  await pressElement(within(screen.getByLabelText('Date')).getByLabelText('Close'));

  expectEntryDate('Today');
});
