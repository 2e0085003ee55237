import { setTimeout as sleep } from 'node:timers/promises';
import { pushRows, type Device, type sendRequest } from '../../support/serverApi';

const POLL_INTERVAL_MS = 10;
const POLL_TIMEOUT_MS = 30_000;

export async function expectApiError(
  request: ReturnType<typeof sendRequest>,
  expectedStatus: number,
  expectedCode: string,
) {
  const { status, body } = await request;
  expect({ status, body }).toEqual({
    status: expectedStatus,
    body: { error: { code: expectedCode, message: expect.any(String) } },
  });
}

export async function pushAndListStatuses(device: Device, rows: unknown[]) {
  const { results } = await pushRows(device, rows);
  return results.map((result) => result.status);
}

export async function waitUntil(checkCondition: () => boolean | Promise<boolean>) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadline) throw new Error(`Condition not met in ${POLL_TIMEOUT_MS} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}
