import { loadConfig } from './config';

const REQUIRED_VARIABLES = {
  LANGUAGE_MODEL_URL: 'http://127.0.0.1:8080',
  LANGUAGE_MODEL_NAME: 'test-model',
};

describe('loadConfig', () => {
  it('defaults to loopback, no CORS origin and no trusted proxy', () => {
    expect(loadConfig(REQUIRED_VARIABLES)).toMatchObject({
      host: '127.0.0.1',
      corsOrigins: [],
      trustedProxies: [],
    });
  });

  it('names every missing variable', () => {
    expect(() => loadConfig({})).toThrow(/LANGUAGE_MODEL_URL.*\nLANGUAGE_MODEL_NAME/);
  });

  it('reads a number', () => {
    const config = loadConfig({ ...REQUIRED_VARIABLES, LANGUAGE_MODEL_CONCURRENCY: '2' });

    expect(config.languageModel.concurrency).toBe(2);
  });

  it('reads a comma-separated list', () => {
    const config = loadConfig({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: '192.0.2.0/24, ::1' });

    expect(config.trustedProxies).toEqual(['192.0.2.0/24', '::1']);
  });

  it.each([
    ['HOST', ''],
    ['PORT', '70000'],
    ['PORT', 'http'],
    ['CORS_ORIGINS', '*'],
    ['CORS_ORIGINS', 'https://example.com/path'],
    ['TRUSTED_PROXIES', 'true'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['LANGUAGE_MODEL_URL', 'localhost:8080'],
    ['LANGUAGE_MODEL_TIMEOUT_MS', '30000'],
    ['LANGUAGE_MODEL_TIMEOUT_MS', '25s'],
    ['LANGUAGE_MODEL_CONCURRENCY', '1.5'],
    ['LANGUAGE_MODEL_QUEUE_LIMIT', '-1'],
  ])('names %s when it is "%s"', (name, value) => {
    expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name}: `);
  });

  it('does not print a rejected model URL, which can hold a password', () => {
    const environment = { ...REQUIRED_VARIABLES, LANGUAGE_MODEL_URL: 'ftp://user:secret@model' };

    expect(() => loadConfig(environment)).toThrow(/^LANGUAGE_MODEL_URL: (?!.*secret)/);
  });
});
