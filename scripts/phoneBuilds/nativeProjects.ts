import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { runExpo } from '../../dev/expoCli';

// Repeated from app.config.ts on purpose: the stores treat a changed id as a different app.
const EXPECTED_APPLICATION_ID = 'com.tallytent.app';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
];

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets'];

interface AndroidLibrary {
  sourceDir: string;
}

function runAutolinking<Output>(command: string): Output {
  const cliArguments = [
    require.resolve('expo/bin/autolinking'),
    command,
    '-p',
    'android',
    '--json',
  ];
  return JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: 'utf8' })) as Output;
}

/** Covers the libraries from npm. Those that Gradle downloads are not on disk before a build. */
function listLibraryManifestPaths(): string[] {
  const { modules } = runAutolinking<{ modules: { projects: AndroidLibrary[] }[] }>('resolve');
  const { dependencies } = runAutolinking<{
    dependencies: Record<string, { platforms: { android: AndroidLibrary } }>;
  }>('react-native-config');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

/** Returns the permissions that remain once Gradle has merged the manifests, sorted. */
async function listMergedPermissions(manifestPaths: string[]): Promise<string[]> {
  const declaredNames = new Set<string>();
  const removedNames = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const names = attributes['tools:node'] === 'remove' ? removedNames : declaredNames;
      names.add(attributes['android:name']);
    }
  }
  return [...declaredNames].filter((name) => !removedNames.has(name)).sort();
}

async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const applicationId = await AndroidConfig.Package.getApplicationIdAsync(projectDirectory);
  assert.equal(applicationId, EXPECTED_APPLICATION_ID, 'Unexpected Android application id');

  const permissions = await listMergedPermissions([
    await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory),
    ...listLibraryManifestPaths(),
  ]);
  assert.deepEqual(
    permissions,
    EXPECTED_ANDROID_PERMISSIONS,
    'Unexpected Android permissions: list unused ones in blockedPermissions in app.config.ts',
  );
  console.log(`Android: ${applicationId}, with ${permissions.join(' and ')}`);
}

function checkIosProject(projectDirectory: string): void {
  const bundleId = IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(projectDirectory);
  assert.equal(bundleId, EXPECTED_APPLICATION_ID, 'Unexpected iOS bundle id');

  const sourceDirectory = IOSConfig.Paths.getSourceRoot(projectDirectory);
  assert.match(
    readFileSync(path.join(sourceDirectory, 'Tallytent.entitlements'), 'utf8'),
    /com\.apple\.developer\.applesignin/,
    'The Sign in with Apple entitlement is missing',
  );

  const infoPlist = readFileSync(path.join(sourceDirectory, 'Info.plist'), 'utf8');
  assert.match(infoPlist, /UIApplicationSceneManifest/, 'Info.plist has no scene manifest');
  assert.equal(
    infoPlist.match(/\w+UsageDescription/g),
    null,
    'Info.plist has usage descriptions, but the app needs no iOS permission',
  );
  console.log(`iOS: ${bundleId}, with Sign in with Apple and no permissions`);
}

/** Generates both native projects in a copy of the app, and checks their ids and permissions. */
export async function checkNativeProjects(
  projectDirectory: string,
  buildSettings: Record<string, string>,
): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  await runExpo(['prebuild', projectDirectory, '--no-install'], buildSettings);

  checkIosProject(projectDirectory);
  await checkAndroidProject(projectDirectory);
}
