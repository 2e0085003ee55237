import { readFileSync, writeFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { enterText, expectNetProfit, launchApp, pressButton, pressKeypadKeys } from './support/app';
import { takeConsoleMessages } from './support/consoleOutput';
import { splashScreenModule } from './support/nativeModules';
import { listStoredEntries, seedGuestWithSale } from './support/records';
import { closeConnection, getConnection, getDatabasePath } from './support/sqliteModule';

const OPEN_FAILURE_TITLE = 'Couldn’t open your records';

beforeEach(() => seedGuestWithSale());

describe('after a failed write', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('+ Earning');
    await pressKeypadKeys('9');
    await enterText('Note', 'Gift wrapped');
    await getConnection().runScript('PRAGMA query_only = ON');
    await pressButton('Save');
    expect(takeConsoleMessages()).toEqual([expect.stringContaining('readonly database')]);
  });

  test('the form stays open as typed and says so', () => {
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gift wrapped');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
  });

  test('no total has moved', async () => {
    await pressButton('Close');
    await pressButton('Discard');

    expectNetProfit('$81.00');
  });

  test('saving again stores the entry once', async () => {
    await getConnection().runScript('PRAGMA query_only = OFF');
    await pressButton('Save');

    expectNetProfit('$90.00');
  });
});

describe('a database file that SQLite cannot read', () => {
  const CORRUPT_CONTENT = 'not a database '.repeat(100);
  let validContent: Buffer;

  beforeEach(async () => {
    closeConnection();
    validContent = readFileSync(getDatabasePath());
    writeFileSync(getDatabasePath(), CORRUPT_CONTENT);
    await launchApp();
    expect(takeConsoleMessages()).toEqual([expect.stringContaining('file is not a database')]);
  });

  test('replaces the splash screen with the error screen', () => {
    expect(splashScreenModule.hide).toHaveBeenCalled();
    expect(screen.getByText(OPEN_FAILURE_TITLE)).toBeVisible();
  });

  test('is left unchanged', () => {
    expect(readFileSync(getDatabasePath(), 'utf8')).toBe(CORRUPT_CONTENT);
  });

  test('opens with its records on a retry, once it is readable', async () => {
    closeConnection();
    writeFileSync(getDatabasePath(), validContent);
    await pressButton('Try again');

    expectNetProfit('$81.00');
  });
});

describe('a database whose migration fails', () => {
  let schemaVersion: number;

  beforeEach(async () => {
    [{ user_version: schemaVersion }] = await getConnection().selectRows('PRAGMA user_version');
    // The first migration then runs again, and finds that its tables exist.
    await getConnection().runScript('PRAGMA user_version = 0');
    await launchApp();
    expect(takeConsoleMessages()).toEqual([expect.stringContaining('already exists')]);
  });

  test('keeps its entries behind the error screen', async () => {
    expect(screen.getByText(OPEN_FAILURE_TITLE)).toBeVisible();
    expect(await listStoredEntries()).toMatchObject([{ amountCents: 8100 }]);
  });

  test('opens with its records on a retry, once the cause is gone', async () => {
    await getConnection().runScript(`PRAGMA user_version = ${schemaVersion}`);
    await pressButton('Try again');

    expectNetProfit('$81.00');
  });
});

describe('an error while a screen renders', () => {
  beforeEach(async () => {
    await launchApp();
    // The entry form generates its entry's id while it renders.
    await jest.mocked(randomUUID).withImplementation(
      () => {
        throw new Error('No random source');
      },
      () => pressButton('+ Earning'),
    );
    expect(takeConsoleMessages()).toEqual([expect.stringContaining('No random source')]);
  });

  test('shows the error screen', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  test('offers a way back to the Dashboard', async () => {
    await pressButton('Back to Tallytent');

    expectNetProfit('$81.00');
  });
});
