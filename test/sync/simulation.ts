/**
 * Three devices of one account run the real engine through random edits and failures. Everything
 * random comes from the seed, so a failing seed fails again.
 */
import type { RecordKind } from '@/domain/records';
import { createGuestAccount } from '@/lib/db/account';
import { createAllKinds, listVisibleRecords } from '../support/deviceRecords';
import { DAY_MS } from '../support/memoryAccountStore';
import type { SyncBackend } from '../support/syncBackend';
import {
  createSignedInDevice,
  dropRequest,
  forwardRequest,
  NetworkError,
  syncDevices,
  TestDevice,
} from '../support/testDevice';
import { applyRandomEdit, type Save } from './randomEdits';
import { SeededRandom } from './seededRandom';

const ACTIONS_PER_PHASE = 14;
const CLOCK_OFFSETS_MS = [0, 0, 365 * DAY_MS, -365 * DAY_MS];

export class Simulation {
  readonly saves: Save[] = [];
  readonly devices: TestDevice[] = [];

  private readonly random: SeededRandom;
  private readonly email: string;
  private readonly syncingDevices = new Set<TestDevice>();
  private offlineDevice: TestDevice | null = null;

  constructor(
    private readonly backend: SyncBackend,
    seed: number,
  ) {
    this.random = new SeededRandom(seed);
    this.email = `seed-${seed}@example.com`;
  }

  /** Runs every phase, and returns the records that a newly signed-in device then receives. */
  async runToCompletion() {
    const guest = await this.addDevice();
    await createGuestAccount(guest.database);
    await (await this.addDevice()).signIn(this.email);
    await (await this.addDevice()).signIn(this.email);
    for (const device of this.devices) {
      await this.createInitialRecords(device);
      device.interceptor = (sendRequest) => this.sendUnreliably(device, sendRequest);
    }

    await this.runPhase();
    await this.upgradeGuest(guest);
    await this.runPhase();

    this.offlineDevice = this.random.pickItem(this.devices);
    for (const dayCount of [10, 35, 45]) {
      await this.runPhase();
      this.backend.advanceDays(dayCount);
    }
    this.offlineDevice = null;
    await this.runPhase();

    await this.syncUntilConverged();
    return listVisibleRecords(await createSignedInDevice(this.backend, this.email));
  }

  private async addDevice() {
    const device = await new TestDevice(this.backend).launchApp();
    device.clockOffsetMs = this.random.pickItem(CLOCK_OFFSETS_MS);
    device.generateId = () => this.random.generateUuid();
    this.devices.push(device);
    return device;
  }

  private async createInitialRecords(device: TestDevice) {
    const records = await createAllKinds(device);
    for (const [kind, record] of Object.entries(records)) {
      this.saves.push({ kind: kind as RecordKind, businessId: records.business.id, record });
    }
  }

  private async upgradeGuest(guest: TestDevice) {
    this.syncingDevices.add(guest);
    let outcome = await guest.signIn(this.email);
    while (outcome.status === 'unreachable') outcome = await guest.signIn(this.email);
    this.syncingDevices.delete(guest);
  }

  private async runPhase() {
    for (let index = 0; index < ACTIONS_PER_PHASE; index++) await this.runRandomAction();
  }

  private async runRandomAction() {
    // A step of 0 gives two devices' edits the same `updatedAt`.
    this.backend.currentTime += this.random.pickItem([0, 1, 60_000]);
    const device = this.random.pickItem(this.devices);
    if (this.syncingDevices.has(device) || this.random.drawBoolean(0.65)) {
      this.saves.push(await applyRandomEdit(device, this.random));
    } else {
      await this.runSync(device);
    }
  }

  /** Syncs `device`. One time in five, the app is killed at a random step and launched again. */
  private async runSync(device: TestDevice) {
    this.syncingDevices.add(device);
    const isKilled = this.random.drawBoolean(0.2);
    if (isKilled) device.killAtStep(this.random.drawInteger(14));
    await device.service.syncNow();
    await device.waitForSync();
    if (isKilled) await device.launchApp();
    this.syncingDevices.delete(device);

    const { error } = device.service.syncStatusStore.getState();
    if (error !== null && !(error instanceof NetworkError)) throw error;
  }

  /** Loses some requests and replies, and lets other actions happen while they are in flight. */
  private async sendUnreliably(device: TestDevice, sendRequest: () => Promise<unknown>) {
    if (device === this.offlineDevice || this.random.drawBoolean(0.06)) return dropRequest();
    await this.interleaveActions(device);
    const reply = await sendRequest();
    await this.interleaveActions(device);
    return this.random.drawBoolean(0.06) ? dropRequest() : reply;
  }

  private async interleaveActions(device: TestDevice) {
    // A killed sync ends without waiting for its request, which would leave these actions running.
    if (device.isKillScheduled) return;
    while (this.random.drawBoolean(0.12)) await this.runRandomAction();
  }

  private async syncUntilConverged() {
    for (const device of this.devices) device.interceptor = forwardRequest;
    for (let round = 0; round < 10; round++) {
      for (const device of this.devices) device.pushedRowCounts = [];
      await syncDevices(...this.devices);
      if (this.devices.every((device) => device.pushedRowCounts.length === 0)) return;
    }
    throw new Error('The devices still push rows after 10 rounds without edits');
  }
}
