import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

// The CLI needs nothing from Expo's servers, so it also works without a connection.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function spawnExpo(
  cliArguments: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
}

export async function runExpo(
  cliArguments: string[],
  environment?: Record<string, string>,
): Promise<void> {
  const [exitCode] = await once(spawnExpo(cliArguments, environment), 'exit');
  if (exitCode !== 0)
    throw new Error(`"expo ${cliArguments.join(' ')}" exited with code ${exitCode}`);
}
