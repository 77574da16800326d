import type { INestApplication } from '@nestjs/common';
import { inspect } from 'node:util';
import supertest from 'supertest';

import { MockLanguageModel } from './MockLanguageModel';
import { loadConfig } from '../../server/src/config/config';
import { createApp } from '../../server/src/createApp';

export interface TestBackend {
  app: INestApplication;
  client: ReturnType<typeof supertest>;
  model: MockLanguageModel;
  /** Everything logged since the backend started listening. */
  logLines: string[];
  postReport(body: object | string): supertest.Test;
}

/** Returns a function that starts the real app and a mock model. Both close after each test. */
export function useTestBackend(): (environment?: Record<string, string>) => Promise<TestBackend> {
  let backend: TestBackend | null = null;

  afterEach(async () => {
    await backend?.model.close();
    await backend?.app.close();
    backend = null;
  });

  return async (environment = {}) => {
    backend = await startTestBackend(environment);
    return backend;
  };
}

async function startTestBackend(environment: Record<string, string>): Promise<TestBackend> {
  const model = new MockLanguageModel();
  await model.start();

  const logLines: string[] = [];
  const recordLog = (...values: unknown[]): void => {
    logLines.push(inspect(values, { depth: null }));
  };
  const config = loadConfig({
    LANGUAGE_MODEL_URL: model.url,
    LANGUAGE_MODEL_NAME: 'test-model',
    ...environment,
  });
  const app = await createApp(config, { log: recordLog, warn: recordLog, error: recordLog });
  await app.listen(0, config.host);
  logLines.length = 0;

  const client = supertest(await app.getUrl());
  return {
    app,
    client,
    model,
    logLines,
    postReport: (body) => client.post('/reports').type('json').send(body),
  };
}
