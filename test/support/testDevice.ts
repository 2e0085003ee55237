import { randomUUID } from 'node:crypto';
import type { PushRequest } from '@/domain/syncProtocol';
import { createAccountService } from '@/lib/account/accountService';
import type { TokenStore } from '@/lib/account/tokenCache';
import type { AccountService } from '@/lib/account/types';
import { createGuestAccount } from '@/lib/db/account';
import type { Database } from '@/lib/db/database';
import { runQuery, type Query } from '@/lib/db/query';
import type { SyncApi } from '@/lib/sync/syncApi';
import { createTestDatabase, openNodeConnection } from './nodeSqlite';
import type { SyncBackend } from './syncBackend';

export const OWNER_EMAIL = 'owner@example.com';
export const OTHER_EMAIL = 'other@example.com';

export type ApiMethod = keyof SyncApi;

/** Stands between the app and the server. `sendRequest` delivers the request and gets the reply. */
export type Interceptor = (
  sendRequest: () => Promise<unknown>,
  method: ApiMethod,
) => Promise<unknown>;

type StepRunner = <Result>(operation: () => Promise<Result>) => Promise<Result>;

export class NetworkError extends Error {}

export const forwardRequest: Interceptor = (sendRequest) => sendRequest();
export const dropRequest = () => Promise.reject(new NetworkError('Network request failed'));
export const dropReply: Interceptor = (sendRequest) => sendRequest().then(dropRequest, dropRequest);

const openDevices = new Set<TestDevice>();

export function closeAllDevices() {
  openDevices.forEach((device) => device.close());
}

/** A phone: the real account service and sync engine, on a real SQLite that outlives the process. */
export class TestDevice {
  database!: Database;
  service!: AccountService;
  readonly connection: ReturnType<typeof openNodeConnection>;
  clockOffsetMs = 0;
  generateId: () => string = randomUUID;
  storedTokens: string | null = null;
  isKeychainLocked = false;
  interceptor = forwardRequest;
  requestLog: ApiMethod[] = [];
  pushedRowCounts: number[] = [];

  private process = { isAlive: false, remainingStepCount: Infinity };
  private selectedEmail: string | null = null;

  constructor(
    private readonly backend: SyncBackend,
    filePath?: string,
  ) {
    this.connection = openNodeConnection(filePath);
    openDevices.add(this);
  }

  get syncStatus() {
    return this.service.syncStatusStore.getState().status;
  }

  get isRunning() {
    return this.process.isAlive;
  }

  get isKillScheduled() {
    return this.process.remainingStepCount !== Infinity;
  }

  /** Starts the app, killing it first if it runs, and waits for the sync that follows. */
  async launchApp({ isOnline = true } = {}) {
    this.killApp();
    // SQLite rolls back the transaction of a killed process when the file is next opened.
    await this.connection.runScript('ROLLBACK').catch(() => undefined);
    await this.createProcess();
    this.service.setOnline(isOnline);
    await this.service.start();
    await this.waitForSync();
    return this;
  }

  /** From now on, the running process cannot reach the database, the keychain or the network. */
  killApp() {
    this.process.isAlive = false;
    this.service?.stop();
  }

  /** A step is the moment before, or the moment after, a request, commit or keychain access. */
  killAtStep(stepIndex: number) {
    this.process.remainingStepCount = stepIndex;
  }

  close() {
    this.killApp();
    this.connection.close();
    openDevices.delete(this);
  }

  /** Signs in and waits for the sync that follows. A null `email` cancels the platform's dialog. */
  async signIn(email: string | null = OWNER_EMAIL) {
    this.selectedEmail = email;
    const outcome = await this.service.signIn();
    await this.waitForSync();
    return outcome;
  }

  /** Signs out, confirming if asked to. */
  async signOut() {
    const outcome = await this.service.signOut();
    if (outcome.status === 'needsConfirmation') await outcome.confirmSignOut();
  }

  /** Waits until no sync runs, without requesting one. */
  async waitForSync() {
    await new Promise(setImmediate);
    while (this.syncStatus === 'syncing') {
      await new Promise<void>((resolve) => {
        const unsubscribe = this.service.syncStatusStore.subscribe(() => resolve(unsubscribe()));
      });
      await new Promise(setImmediate);
    }
  }

  /** Applies `interceptor` to the next call of `method` only. */
  interceptNext(method: ApiMethod, interceptor: Interceptor) {
    this.interceptor = (sendRequest, calledMethod) => {
      if (calledMethod !== method) return sendRequest();
      this.interceptor = forwardRequest;
      return interceptor(sendRequest, method);
    };
  }

  runQuery<Parameters, Result>(query: Query<Parameters, Result>, parameters?: Parameters) {
    return runQuery(this.database, query, parameters as Parameters);
  }

  private async createProcess() {
    const process = (this.process = { isAlive: true, remainingStepCount: Infinity });
    const runIfAlive = <Result>(operation: () => Promise<Result>) =>
      process.isAlive ? operation() : Promise.reject(new Error('The process was killed'));
    const countStep = () => {
      if (process.isAlive && process.remainingStepCount-- === 0) this.killApp();
    };
    const runStep = async <Result>(operation: () => Promise<Result>) => {
      countStep();
      const result = await runIfAlive(operation);
      countStep();
      return runIfAlive(async () => result);
    };

    const { selectRows, runStatement, runScript } = this.connection;
    this.database = await createTestDatabase(
      {
        getCurrentTime: () => new Date(this.backend.currentTime + this.clockOffsetMs),
        generateId: () => this.generateId(),
      },
      {
        selectRows: (statement, values) => runIfAlive(() => selectRows(statement, values)),
        runStatement: (statement, values) => runIfAlive(() => runStatement(statement, values)),
        runScript: (script) =>
          (script === 'COMMIT' ? runStep : runIfAlive)(() => runScript(script)),
      },
    );
    this.service = createAccountService({
      database: this.database,
      api: this.createApi(runStep),
      tokenStore: this.createTokenStore(runStep),
      requestCredential: async () =>
        this.selectedEmail === null ? null : this.backend.createCredential(this.selectedEmail),
    });
  }

  private createApi(runStep: StepRunner): SyncApi {
    const entries = (Object.keys(this.backend.api) as ApiMethod[]).map((method) => [
      method,
      (...args: unknown[]) => {
        this.requestLog.push(method);
        if (method === 'pushRows') this.pushedRowCounts.push((args[1] as PushRequest).rows.length);
        const sendRequest = () => Reflect.apply(this.backend.api[method], undefined, args);
        return runStep(() => this.interceptor(sendRequest, method));
      },
    ]);
    return Object.fromEntries(entries);
  }

  private createTokenStore(runStep: StepRunner): TokenStore {
    const accessKeychain = <Result>(operation: () => Result) =>
      runStep(async () => {
        if (this.isKeychainLocked) throw new Error('The keychain is locked');
        return operation();
      });
    return {
      read: () => accessKeychain(() => this.storedTokens),
      write: (value) => accessKeychain(() => void (this.storedTokens = value)),
      clear: () => accessKeychain(() => void (this.storedTokens = null)),
    };
  }
}

export async function createGuestDevice(backend: SyncBackend, filePath?: string) {
  const device = await new TestDevice(backend, filePath).launchApp();
  await createGuestAccount(device.database);
  return device;
}

export async function createSignedInDevice(backend: SyncBackend, email = OWNER_EMAIL) {
  const device = await new TestDevice(backend).launchApp();
  await device.signIn(email);
  return device;
}

/** Syncs each device in turn, and throws if a sync fails. */
export async function syncDevices(...devices: TestDevice[]) {
  for (const device of devices) {
    await device.service.syncNow();
    const { status, error } = device.service.syncStatusStore.getState();
    if (status === 'failed') throw error;
    if (status === 'needsSignIn') throw new Error('The sync ended in status needsSignIn');
  }
}
