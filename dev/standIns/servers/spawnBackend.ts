import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { RunningServer } from './listen';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');

/** Node arguments of each entry point. tsx cannot run the source: it emits no decorator metadata. */
const ENTRY_ARGUMENTS = {
  source: ['--require', 'ts-node/register/transpile-only', 'src/main.ts'],
  build: ['dist/main.js'],
};

export interface BackendProcess extends RunningServer {
  pid: number;
}

/**
 * Runs the backend as a child process and resolves once it listens. Its log goes to stderr from then
 * on, so the caller's stdout stays free for JSON.
 */
export async function spawnBackend(
  entry: keyof typeof ENTRY_ARGUMENTS,
  environment: NodeJS.ProcessEnv
): Promise<BackendProcess> {
  const child = spawn(process.execPath, ENTRY_ARGUMENTS[entry], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  const terminateChild = (): boolean => child.kill();
  process.once('exit', terminateChild);
  child.once('exit', () => process.off('exit', terminateChild));

  for await (const line of createInterface({ input: child.stdout })) {
    const url = /Listening on (http:\/\/[\w.:[\]]+)/.exec(line)?.[1];
    if (url && child.pid) {
      child.stdout.on('data', (chunk: Buffer) => process.stderr.write(chunk)).resume();
      return {
        url,
        pid: child.pid,
        async close() {
          terminateChild();
          await exitPromise;
        },
      };
    }
  }

  const [exitCode] = await exitPromise;
  throw new Error(`The backend exited with code ${exitCode} before it listened`);
}
