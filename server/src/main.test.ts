import { execSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { Agent } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import supertest from 'supertest';

import {
  SERVER_DIRECTORY,
  spawnBackend,
  type BackendProcess,
} from '~dev/standIns/servers/spawnBackend';
import { buildRequest, buildValidReport } from '~test/report/reportFixtures';
import { MockLanguageModel, echoDraft } from '~test/server/MockLanguageModel';

const BUILD_TIMEOUT_MS = 180_000;
const BUILD_ARGUMENTS = ['dist/main.js'];
const REQUEST = buildRequest();

async function waitUntilRefused(url: string): Promise<void> {
  while ((await Promise.allSettled([supertest(url).get('/health')]))[0].status === 'fulfilled') {
    await delay(10);
  }
}

beforeAll(() => {
  execSync('npm run build', { cwd: SERVER_DIRECTORY });
}, BUILD_TIMEOUT_MS);

describe('production build', () => {
  let model: MockLanguageModel;
  let backend: BackendProcess;

  function getEnvironment(): Record<string, string> {
    return {
      HOST: '127.0.0.1',
      PORT: '0',
      LANGUAGE_MODEL_URL: model.url,
      LANGUAGE_MODEL_NAME: 'test-model',
    };
  }

  beforeEach(async () => {
    model = new MockLanguageModel();
    await model.start();
    backend = await spawnBackend(BUILD_ARGUMENTS, getEnvironment());
  });

  afterEach(async () => {
    await model.close();
    await backend.close();
  });

  it('answers POST /reports', async () => {
    const response = await supertest(backend.url).post('/reports').send(REQUEST);

    expect(response.body).toEqual(buildValidReport(REQUEST));
  });

  it('keeps the decorator metadata that validation needs', async () => {
    expect((await supertest(backend.url).post('/reports').send({})).status).toBe(400);
  });

  it('on SIGTERM stops listening and still answers the request in flight', async () => {
    model.holdCalls();
    const responsePromise = Promise.resolve(supertest(backend.url).post('/reports').send(REQUEST));
    const call = await model.waitForCall();

    backend.child.kill('SIGTERM');
    await waitUntilRefused(backend.url);
    echoDraft(call);

    expect((await responsePromise).status).toBe(200);
  });

  it('on SIGTERM ends a keep-alive connection that is still in use', async () => {
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    const client = supertest(backend.url);
    model.holdCalls();
    const responses = Promise.all([
      client.post('/reports').agent(agent).send(REQUEST),
      client.get('/health').agent(agent),
    ]);
    const call = await model.waitForCall();

    backend.child.kill('SIGTERM');
    await waitUntilRefused(backend.url);
    echoDraft(call);

    expect((await responses)[1].headers.connection).toBe('close');
  });

  it('exits with code 1 when its port is in use', () => {
    const env = { ...getEnvironment(), PORT: new URL(backend.url).port };

    const result = spawnSync(process.execPath, BUILD_ARGUMENTS, { cwd: SERVER_DIRECTORY, env });

    expect(result.status).toBe(1);
  });

  it('on SIGTERM exits with code 0', async () => {
    backend.child.kill('SIGTERM');

    expect(await once(backend.child, 'exit')).toEqual([0, null]);
  });
});

describe('production build without configuration', () => {
  it('exits with code 1 and names the missing variable', () => {
    const result = spawnSync(process.execPath, BUILD_ARGUMENTS, {
      cwd: SERVER_DIRECTORY,
      env: {},
      encoding: 'utf8',
    });

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('LANGUAGE_MODEL_URL'),
    });
  });
});
