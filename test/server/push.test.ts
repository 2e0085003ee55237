import { MAX_AMOUNT_CENTS } from '@/domain/limits';
import { RECORD_KINDS } from '@/domain/records';
import { pullPage, pushRows, sendDeviceRequest, signInDevice } from '../support/serverApi';
import {
  buildDeletion,
  buildEdit,
  buildEntries,
  buildRow,
  CREATED_AT,
} from '../support/serverRows';
import { expectApiError, pushAndListStatuses } from './support/assertions';
import { setUpServer } from './support/inProcessServer';

const server = setUpServer();
let device;

beforeEach(async () => {
  device = await signInDevice(server.url);
});

const listStoredRows = async () => (await pullPage(device)).rows;

describe('accepted rows', () => {
  test('every kind is stored, with children before their parents', async () => {
    const rows = RECORD_KINDS.map((kind) => buildRow(kind)).reverse();
    const { results } = await pushRows(device, rows);

    expect(results).toEqual(rows.map(({ kind, id }) => ({ kind, id, status: 'applied' })));
    expect(await listStoredRows()).toEqual(rows);
  });

  test.each([
    ['the largest amount', buildRow('entry', { amountCents: MAX_AMOUNT_CENTS })],
    ['a date far in the future', buildRow('entry', { date: '2099-01-01' })],
    ['a clock far ahead', buildEdit(buildRow('entry'), {}, '2099-01-01T00:00:00.000Z')],
    ['special characters', buildRow('entry', { note: `8" jar, 'crème'\n\\u0000 {null} 🕯️\t$1` })],
    ['the smallest quantity', buildRow('productMaterial', { quantityPerUnit: 0.0001 })],
    ['a deletion of an unknown record', buildDeletion(buildRow('entry'))],
    ['a tombstone', { ...buildDeletion(buildRow('entry')), fields: null }],
  ])('%s round-trips and may be repeated', async (_description, row) => {
    await pushRows(device, [row]);
    expect(await pushAndListStatuses(device, [row])).toEqual(['applied']);
    expect(await listStoredRows()).toEqual([row]);
  });

  test('a row in another valid notation is stored in canonical form', async () => {
    const row = buildRow('entry', { note: null });
    const { note, productId, quantity, ...requiredFields } = row.fields;
    const variant = {
      updatedAt: '2026-03-01T10:00:00Z',
      fields: {
        ...Object.fromEntries(Object.entries(requiredFields).reverse()),
        businessId: row.fields.businessId.toUpperCase(),
        createdAt: '2026-03-01T10:00:00.000000Z',
        syncState: 'pending',
      },
      id: row.id.toUpperCase(),
      kind: 'entry',
    };

    expect(await pushAndListStatuses(device, [variant, row])).toEqual(['applied', 'applied']);
    expect(JSON.stringify(await listStoredRows())).toBe(JSON.stringify([row]));
  });
});

describe('last write wins', () => {
  const original = buildRow('entry');
  const edit = buildEdit(original, { amountCents: 500 });
  const simultaneousEdit = buildEdit(original, { amountCents: 700 }, CREATED_AT);
  const deletion = buildDeletion(original);

  describe.each([
    ['a newer row is applied', original, edit, { status: 'applied' }],
    ['the same row is applied', original, original, { status: 'applied' }],
    ['an older row is stale', edit, original, { status: 'stale', row: edit }],
    [
      'a different row of the same age is stale',
      original,
      simultaneousEdit,
      { status: 'stale', row: original },
    ],
    [
      'a row older than its deletion is stale',
      deletion,
      original,
      { status: 'stale', row: deletion },
    ],
  ])('%s', (_description, firstRow, secondRow, expectedOutcome) => {
    test.each([
      ['in a later push', [firstRow], [secondRow]],
      ['in the same push', [], [firstRow, secondRow]],
    ])('%s', async (_timing, earlierRows, rows) => {
      await pushRows(device, earlierRows);
      const { results } = await pushRows(device, rows);

      expect(results.at(-1)).toEqual({ kind: 'entry', id: original.id, ...expectedOutcome });
      expect(await listStoredRows()).toEqual([expectedOutcome.row ?? secondRow]);
    });
  });
});

describe('rejected rows', () => {
  test.each([
    ['fields.amountCents', buildRow('entry', { amountCents: 0 })],
    ['fields.amountCents', buildRow('entry', { amountCents: MAX_AMOUNT_CENTS + 1 })],
    ['fields.date', buildRow('entry', { date: '2026-02-30' })],
    ['fields.date: Year 0000', buildRow('entry', { date: '0000-01-01' })],
    ['fields.month: Year 0000', buildRow('goal', { month: '0000-01' })],
    ['fields.note: Must not contain NUL', buildRow('entry', { note: 'a\0b' })],
    ['unpaired surrogate', buildRow('business', { name: 'a\ud83d' })],
    ['fields.quantityPerUnit', buildRow('productMaterial', { quantityPerUnit: 0.00001 })],
    ['updatedAt: Year 0000', { ...buildRow('entry'), updatedAt: '0000-01-01T00:00:00Z' }],
    ['updatedAt', { ...buildRow('entry'), updatedAt: 'yesterday' }],
    ['fields: May be null only', { ...buildRow('entry'), fields: null }],
    ['kind', { ...buildRow('entry'), kind: 'constructor' }],
    ['id', { ...buildRow('entry'), id: '1' }],
  ])('an invalid row is rejected with "%s" and the others are stored', async (reason, row) => {
    const [firstRow, lastRow] = buildEntries(2);
    const { results } = await pushRows(device, [firstRow, row, lastRow]);

    expect(results[1]).toEqual({
      kind: row.kind,
      id: row.id,
      status: 'rejected',
      error: { code: 'invalid_row', message: expect.stringContaining(reason) },
    });
    expect(await listStoredRows()).toEqual([firstRow, lastRow]);
  });

  test('a row that is not an object has a null kind and id in its result', async () => {
    const { results } = await pushRows(device, [null]);
    expect(results).toMatchObject([{ kind: null, id: null, status: 'rejected' }]);
  });

  test('a push of 1,001 rows is refused whole', async () => {
    const body = { rows: buildEntries(1001) };
    await expectApiError(
      sendDeviceRequest(device, 'POST /sync/push', { body }),
      413,
      'payload_too_large',
    );
    expect(await listStoredRows()).toEqual([]);
  });
});

describe('account isolation', () => {
  test('two accounts hold independent rows under one id', async () => {
    const otherDevice = await signInDevice(server.url);
    const olderRow = buildRow('business');
    const newerRow = buildEdit(olderRow, { name: 'Soap' });
    await pushRows(device, [newerRow]);

    expect(await pushAndListStatuses(otherDevice, [olderRow])).toEqual(['applied']);
    expect((await pullPage(otherDevice)).rows).toEqual([olderRow]);
    expect(await listStoredRows()).toEqual([newerRow]);
  });

  test('an accountId in a row is ignored', async () => {
    const accountId = device.account.id;
    const row = { ...buildRow('business', { accountId }), accountId };
    await pushRows(await signInDevice(server.url), [row]);
    expect(await listStoredRows()).toEqual([]);
  });
});
