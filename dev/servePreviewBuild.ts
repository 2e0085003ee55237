import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';

const BUILD_DIRECTORY = path.join(__dirname, 'dist');

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function servePreviewBuild(): Promise<{ url: string; stop: () => void }> {
  const server = express()
    .use(express.static(BUILD_DIRECTORY, { index: false, immutable: true, maxAge: '1h' }))
    .use((_, response) => response.sendFile('index.html', { root: BUILD_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() };
}
