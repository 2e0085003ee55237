import { screen } from '@testing-library/react-native';
import { advanceTime, expectNetProfit, launchApp, logEntry } from './support/app';
import { returnToForeground, setConnected } from './support/deviceEvents';
import { fetchMock } from './support/nativeModules';
import { listStoredEntries, seedGuestWithSale } from './support/records';

const SYNC_INTERVAL_MS = 5 * 60_000;
const OFFLINE_MESSAGE = /You.re offline/;

beforeEach(async () => {
  await seedGuestWithSale();
  await launchApp();
});

test('a guest sends no request on any event that triggers a sync', async () => {
  await logEntry('+ Earning', '5');
  await setConnected(false);
  await setConnected(true);
  await returnToForeground();
  await advanceTime(SYNC_INTERVAL_MS);

  expect(fetchMock).not.toHaveBeenCalled();
});

describe('the offline banner', () => {
  beforeEach(() => setConnected(false));

  test('shows without a connection', () => {
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible();
  });

  test.each([true, null])('hides when isConnected becomes %s', async (isConnected) => {
    await setConnected(isConnected);

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });
});

describe('on a return to the foreground in the next month', () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date(2026, 6, 1, 8));
    await returnToForeground();
  });

  test('the Dashboard shows that month at once', () => {
    expect(screen.getByText('Net profit · July')).toBeVisible();
    expectNetProfit('$0.00');
  });

  test('a new entry gets the new date', async () => {
    await logEntry('+ Earning', '5');

    expect(await listStoredEntries()).toContainEqual(
      expect.objectContaining({ amountCents: 500, date: '2026-07-01' }),
    );
  });
});
