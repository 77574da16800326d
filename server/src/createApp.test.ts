import { buildRequest } from '~test/report/reportFixtures';
import { useTestBackend, type TestBackend } from '~test/server/useTestBackend';

const startBackend = useTestBackend();

const PREVIEW_ORIGIN = 'http://localhost:8081';

async function postFrom(backend: TestBackend, forwardedFor: string): Promise<number> {
  const response = await backend.postReport(buildRequest()).set('X-Forwarded-For', forwardedFor);
  return response.status;
}

describe('GET /health', () => {
  it('answers without calling the model', async () => {
    const { client, model } = await startBackend();

    await client.get('/health').expect(200, { status: 'ok' });

    expect(model.calls).toEqual([]);
  });
});

describe('response headers', () => {
  it('include the security headers', async () => {
    const { postReport } = await startBackend();

    const { headers } = await postReport({});

    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age'),
    });
  });

  it('do not name the framework', async () => {
    const { postReport } = await startBackend();

    expect((await postReport({})).headers).not.toHaveProperty('x-powered-by');
  });
});

describe('CORS', () => {
  it.each([
    ['allows the configured origin', PREVIEW_ORIGIN, PREVIEW_ORIGIN, PREVIEW_ORIGIN],
    ['allows no other origin', PREVIEW_ORIGIN, 'https://example.com', undefined],
    ['allows no origin by default', '', PREVIEW_ORIGIN, undefined],
  ])('%s', async (_description, configuredOrigin, requestOrigin, expectedHeader) => {
    const { client } = await startBackend({ CORS_ORIGINS: configuredOrigin });

    const { headers } = await client.options('/reports').set('Origin', requestOrigin);

    expect(headers['access-control-allow-origin']).toBe(expectedHeader);
  });
});

describe('body parsing', () => {
  it('answers 413 to a body over the limit', async () => {
    const { postReport } = await startBackend();

    const response = await postReport(JSON.stringify(buildRequest()) + ' '.repeat(16 * 1024));

    expect(response.status).toBe(413);
  });

  it('answers 400 to malformed JSON', async () => {
    const { postReport } = await startBackend();

    expect((await postReport('{"shotTypeId":')).status).toBe(400);
  });

  it('answers 400 to a body that is not JSON', async () => {
    const { client } = await startBackend();

    expect((await client.post('/reports').type('form').send('angle=side')).status).toBe(400);
  });

  it('answers 415 to a compressed body', async () => {
    const { postReport } = await startBackend();

    expect((await postReport({}).set('Content-Encoding', 'gzip')).status).toBe(415);
  });

  it('answers 400, naming the field, to thousands of nested arrays', async () => {
    const { postReport } = await startBackend();

    const response = await postReport(`{"readings":${'['.repeat(7_000)}${']'.repeat(7_000)}}`);

    expect(response.body).toMatchObject({
      statusCode: 400,
      message: [expect.stringContaining('readings')],
    });
  });

  it('logs nothing of a request that it cannot parse', async () => {
    const { postReport, logLines } = await startBackend();

    await postReport('{"note": request-text');
    await postReport('{}').type('application/json; charset=request-text');
    await postReport('{}').set('Content-Encoding', 'request-text');

    expect(logLines).toEqual([]);
  });
});

describe('rate limit', () => {
  it('by default admits a drain of 50 reports that are each regenerated', async () => {
    const { postReport } = await startBackend();
    const statuses = new Set<number>();

    for (let index = 0; index < 100; index += 1) {
      statuses.add((await postReport(buildRequest())).status);
    }

    expect([...statuses]).toEqual([200]);
  });

  it('answers 429 with Retry-After past the limit', async () => {
    const { postReport } = await startBackend({ RATE_LIMIT_PER_MINUTE: '1' });
    await postReport(buildRequest());

    const response = await postReport(buildRequest());

    expect(response).toMatchObject({ status: 429, headers: { 'retry-after': expect.any(String) } });
  });

  it('counts a malformed request', async () => {
    const { postReport } = await startBackend({ RATE_LIMIT_PER_MINUTE: '1' });
    await postReport('{');

    expect((await postReport(buildRequest())).status).toBe(429);
  });

  it('does not apply to /health', async () => {
    const { client } = await startBackend({ RATE_LIMIT_PER_MINUTE: '1' });
    await client.get('/health');

    expect((await client.get('/health')).status).toBe(200);
  });

  it('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
    const backend = await startBackend({ RATE_LIMIT_PER_MINUTE: '1' });
    await postFrom(backend, '192.0.2.1');

    expect(await postFrom(backend, '192.0.2.2')).toBe(429);
  });

  describe('behind a trusted proxy', () => {
    it.each([
      ['counts each client separately', '192.0.2.1', '192.0.2.2', 200],
      ['limits one client', '192.0.2.1', '192.0.2.1', 429],
      ['ignores an address that the client prepends', '192.0.2.1', '192.0.2.9, 192.0.2.1', 429],
      ['counts an IPv6 subnet as one client', '2001:db8::1', '2001:db8::2', 429],
    ])('%s', async (_description, firstHeader, secondHeader, expectedStatus) => {
      const backend = await startBackend({
        RATE_LIMIT_PER_MINUTE: '1',
        TRUSTED_PROXIES: '127.0.0.1',
      });
      await postFrom(backend, firstHeader);

      expect(await postFrom(backend, secondHeader)).toBe(expectedStatus);
    });
  });
});
