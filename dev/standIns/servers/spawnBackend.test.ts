import { once } from 'node:events';

import { spawnBackend } from './spawnBackend';

const IDLE_BACKEND_SCRIPT =
  "console.log('Listening on http://127.0.0.1:0'); setInterval(() => {}, 1000)";

describe('spawnBackend', () => {
  it('ends the process when its parent is gone', async () => {
    const { child } = await spawnBackend(['--eval', IDLE_BACKEND_SCRIPT], {});

    child.disconnect();

    expect(await once(child, 'exit')).toEqual([0, null]);
  });

  it('rejects with the exit code of a process that does not start', async () => {
    await expect(spawnBackend(['--eval', 'process.exitCode = 3'], {})).rejects.toThrow('code 3');
  });
});
