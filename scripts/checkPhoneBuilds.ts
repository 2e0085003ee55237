/** Checks what can be checked of the iOS and Android builds without Xcode or the Android SDK. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundles } from './phoneBuilds/bundles';
import { checkNativeProjects } from './phoneBuilds/nativeProjects';

// app.config.ts requires both. The builds are never run, so the values only have to be valid.
const BUILD_SETTINGS = {
  SERVER_URL: 'https://sync.tallytent.invalid',
  GOOGLE_WEB_CLIENT_ID: 'unused',
};

async function checkPhoneBuilds(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tallytent-phone-'));
  try {
    await checkNativeProjects(path.join(outputDirectory, 'project'), BUILD_SETTINGS);
    await checkBundles(path.join(outputDirectory, 'bundles'), BUILD_SETTINGS);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

void checkPhoneBuilds();
