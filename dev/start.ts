/** Runs the dev server and the browser preview. Without the server, the app runs for a guest. */
import { fork } from 'node:child_process';
import { spawnExpo } from './expoCli';

const serverPort = process.env.PORT || '4000';
const previewPort = process.env.PREVIEW_PORT || '8081';

const server = fork(require.resolve('./server/main.ts'));
const preview = spawnExpo(['start', 'dev', '--web', '--port', previewPort], {
  EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${serverPort}`,
  BROWSER: 'none',
});
console.log(`Tallytent preview: http://localhost:${previewPort}`);

function stopChildren(): void {
  server.kill();
  preview.kill();
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);
preview.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 0;
  stopChildren();
});
