/** A plain HTTP client for the server's tests and benchmarks, independent of the app's client. */
import { randomUUID } from 'node:crypto';
import { computeSha256Hex } from '../../server/auth/hash';
import {
  MAX_PUSH_ROW_COUNT,
  type PullResponse,
  type PushResponse,
  type SessionResponse,
  type SyncRow,
} from '../../src/domain/syncProtocol';

interface RequestOptions {
  accessToken?: string;
  /** A value to send as JSON. */
  body?: unknown;
  /** A body to send unchanged, instead of `body`. */
  rawBody?: string | Uint8Array<ArrayBuffer>;
  headers?: Record<string, string>;
}

export interface Device extends SessionResponse {
  url: string;
}

/** Sends a request to `route`, which is a method and a path such as `GET /health`. */
export async function sendRequest(url: string, route: string, options: RequestOptions = {}) {
  const [method, path] = route.split(' ');
  const response = await fetch(`${url}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(options.accessToken && { Authorization: `Bearer ${options.accessToken}` }),
      ...options.headers,
    },
    body: options.rawBody ?? JSON.stringify(options.body),
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}

export function sendDeviceRequest(device: Device, route: string, options: RequestOptions = {}) {
  return sendRequest(device.url, route, { accessToken: device.accessToken, ...options });
}

export async function requireSuccess(request: ReturnType<typeof sendRequest>) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`Request failed with status ${status}: ${body.error.code}`);
  return body;
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export async function createCredential(url: string, email: string) {
  const nonce = randomUUID();
  const body = { email, nonce: computeSha256Hex(nonce) };
  const { idToken } = await requireSuccess(sendRequest(url, 'POST /dev/id-token', { body }));
  return { provider: 'google', idToken, nonce };
}

export async function submitCredential(url: string, body: object): Promise<Device> {
  return { url, ...(await requireSuccess(sendRequest(url, 'POST /auth/session', { body }))) };
}

/** Signs a new device in, to a new account unless `email` already has one. */
export async function signInDevice(url: string, email = generateEmail()) {
  return submitCredential(url, await createCredential(url, email));
}

export function sendRefresh(url: string, refreshToken: string) {
  return sendRequest(url, 'POST /auth/refresh', { body: { refreshToken } });
}

export function pushRows(device: Device, rows: unknown[], since?: string): Promise<PushResponse> {
  return requireSuccess(sendDeviceRequest(device, 'POST /sync/push', { body: { rows, since } }));
}

export async function pushInBatches(device: Device, rows: unknown[]) {
  for (let offset = 0; offset < rows.length; offset += MAX_PUSH_ROW_COUNT) {
    await pushRows(device, rows.slice(offset, offset + MAX_PUSH_ROW_COUNT));
  }
}

export function pullPage(device: Device, since?: string): Promise<PullResponse> {
  const query = since === undefined ? '' : `?since=${encodeURIComponent(since)}`;
  return requireSuccess(sendDeviceRequest(device, `GET /sync/pull${query}`));
}

export async function pullAllPages(device: Device, since?: string) {
  let page = await pullPage(device, since);
  const rows: SyncRow[] = [...page.rows];
  while (page.hasMore) {
    page = await pullPage(device, page.cursor);
    rows.push(...page.rows);
  }
  return { rows, cursor: page.cursor };
}
