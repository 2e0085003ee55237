import { spawn } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

// The tsx command would add a wrapper process, which SIGKILL would end instead of the server.
const DEV_SERVER_ARGUMENTS = ['--import', 'tsx', 'dev/server/main.ts'];

export interface ServerProcess {
  url: string;
  /** Sends `signal` and resolves with the exit code, which is null when the process was killed. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs a server in a child process. Rejects with its exit code and output if it does not start. */
export function spawnServer(
  environment: Record<string, string | undefined>,
  nodeArguments = DEV_SERVER_ARGUMENTS,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    let output = '';
    function readOutput(chunk: Buffer) {
      output += chunk;
      const url = output.match(/listening on (http:\/\/[\d.]+:\d+)\D/i)?.[1];
      if (url) resolve({ url, stop });
    }
    child.stdout.on('data', readOutput);
    child.stderr.on('data', readOutput);
    child.once('error', reject);
    void exitCode.then((code) => reject(new Error(`Server exited with code ${code}: ${output}`)));
  });
}
