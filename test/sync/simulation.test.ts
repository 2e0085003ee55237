import { listFieldNames } from '@/domain/records';
import { unsyncedCountsQuery } from '@/lib/db/syncQueries';
import { listVisibleRecords, type VisibleRecord } from '../support/deviceRecords';
import { MemorySyncServer } from '../support/memorySyncServer';
import { createHttpBackend, type SyncBackend } from '../support/syncBackend';
import { closeAllDevices } from '../support/testDevice';
import { startTestServer, type TestServer } from '../support/testServer';
import type { Save } from './randomEdits';
import { Simulation } from './simulation';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 60);
const SERVER_SEED_COUNT = Number(process.env.SIMULATION_SERVER_SEED_COUNT ?? 5);

const listSeeds = (count: number) =>
  Array.from({ length: count }, (_, index) => FIRST_SEED + index);

afterEach(closeAllDevices);

/** Whether the final records show `save`, or lack it only because of a later write. */
function isSaveAccountedFor(save: Save, saves: Save[], finalRecords: VisibleRecord[]) {
  const { kind, businessId, record } = save;
  const versions = saves.filter((other) => other.record.id === record.id);
  if (versions.some((other) => other.record.updatedAt > record.updatedAt)) return true;

  const finalRecord = finalRecords.find(({ id }) => id === record.id);
  const isFinal = (other: Save) =>
    other.record.deletedAt === null
      ? listFieldNames(kind).every(
          (name) => finalRecord?.[name] === Reflect.get(other.record, name),
        )
      : finalRecord === undefined;
  if (versions.some((other) => other.record.updatedAt === record.updatedAt && isFinal(other))) {
    return true;
  }

  // The engine itself writes a later version of a restored business or a recreated goal or link.
  const isRewritable = ['business', 'goal', 'productMaterial'].includes(kind);
  if (isRewritable && finalRecord && finalRecord.updatedAt >= record.updatedAt) {
    return versions.some(isFinal);
  }

  if (
    kind === 'productMaterial' &&
    'productId' in record &&
    !finalRecords.some(({ id }) => id === record.productId)
  ) {
    return true;
  }

  // A business's deletion takes its live records with it, but never an entry that is newer.
  const mayBeLive = versions.some(
    (other) => other.record.updatedAt === record.updatedAt && other.record.deletedAt === null,
  );
  const deletions = saves.filter(({ record }) => record.id === businessId && record.deletedAt);
  return (
    kind !== 'business' &&
    mayBeLive &&
    deletions.some((deletion) => kind !== 'entry' || deletion.record.updatedAt >= record.updatedAt)
  );
}

async function verifySimulation(backend: SyncBackend, seed: number) {
  const simulation = new Simulation(backend, seed);

  const finalRecords = await simulation.runToCompletion();

  const { devices, saves } = simulation;
  for (const device of devices) {
    expect(await listVisibleRecords(device)).toEqual(finalRecords);
    expect(await device.runQuery(unsyncedCountsQuery)).toMatchObject({ unsyncedCount: 0 });
  }
  expect(saves.filter((save) => !isSaveAccountedFor(save, saves, finalRecords))).toEqual([]);
}

describe('on the in-memory server', () => {
  test.each(listSeeds(SEED_COUNT))('three devices converge without loss, seed %i', (seed) => {
    const server = new MemorySyncServer();
    server.pageSize = seed % 2 === 0 ? 7 : 1000;
    return verifySimulation(server, seed);
  });
});

describe('on the real server', () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());

  test.each(listSeeds(SERVER_SEED_COUNT))('three devices converge without loss, seed %i', (seed) =>
    verifySimulation(createHttpBackend(server.url), seed),
  );
});
