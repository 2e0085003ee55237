import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Serves `listener` on a free loopback port for a test file. `beforeAll` sets the `url`. */
export function setUpLoopbackServer(listener: RequestListener) {
  const httpServer = createServer(listener);
  const address = { url: '' };
  beforeAll(async () => {
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    address.url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  });
  afterAll(() => httpServer.close().closeAllConnections());
  return address;
}
