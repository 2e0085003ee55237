import { execSync } from 'node:child_process';
import { servePreviewBuild } from '../../../dev/servePreviewBuild';
import { startTestServer } from '../../support/testServer';

export default async function setUpServers() {
  execSync('npm run build:preview');
  const preview = await servePreviewBuild();
  const server = await startTestServer();
  process.env.TEST_PREVIEW_URL = preview.url;
  process.env.TEST_SERVER_URL = server.url;

  return async () => {
    preview.stop();
    await server.stop();
  };
}
