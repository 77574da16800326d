import { expect, test } from '@playwright/test';
import express from 'express';
import { spawnSync } from 'node:child_process';

import { startListening } from '~dev/standIns/servers/startListening';

/** Stops the servers if the command starts them after all. */
const EXIT_TIMEOUT_MS = 60_000;

test('npm run dev exits and names the option when its port is in use', async () => {
  const otherServer = await startListening(express());
  const { port } = new URL(otherServer.url);

  const { status, stderr } = spawnSync('npm', ['run', 'dev', '--', '--port', port], {
    encoding: 'utf8',
    timeout: EXIT_TIMEOUT_MS,
  });
  await otherServer.close();

  expect(status).toBe(1);
  expect(stderr).toContain(`Port ${port} is in use. Choose another with "npm run dev -- --port`);
});
