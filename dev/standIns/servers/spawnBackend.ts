import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import type { RunningServer } from './startListening';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');

/** Node arguments that run the backend's source. tsx cannot: it emits no decorator metadata. */
export const SOURCE_ARGUMENTS = ['--require', 'ts-node/register/transpile-only', 'src/main.ts'];

export interface BackendProcess extends RunningServer {
  child: ChildProcess;
}

/**
 * Runs the backend as a child process and resolves once it listens. Its log goes to stderr from then
 * on, so the caller's stdout stays free for JSON.
 */
export async function spawnBackend(
  nodeArguments: string[],
  environment: Record<string, string>
): Promise<BackendProcess> {
  const preloadPath = path.join(__dirname, 'exitWithParent.js');
  const child = spawn(process.execPath, ['--require', preloadPath, ...nodeArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const stdout = child.stdout as Readable;
  const exitPromise = once(child, 'exit');

  for await (const line of createInterface({ input: stdout })) {
    const url = /Listening on (http:\/\/[\w.:[\]]+)/.exec(line)?.[1];
    if (url) {
      stdout.on('data', (chunk: Buffer) => process.stderr.write(chunk)).resume();
      return {
        url,
        child,
        async close() {
          child.kill();
          await exitPromise;
        },
      };
    }
  }

  const [exitCode] = await exitPromise;
  throw new Error(`The backend exited with code ${exitCode} before it listened`);
}
