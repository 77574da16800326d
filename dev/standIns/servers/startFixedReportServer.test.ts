import { validateReport } from '@sideon/core/report/validateReport';

import { startFixedReportServer } from './startFixedReportServer';
import type { RunningServer } from './startListening';

import { buildRequestWithVerdicts } from '~test/report/reportFixtures';

const PREVIEW_ORIGIN = 'http://localhost:8081';
const REQUEST = buildRequestWithVerdicts({ dink_head_rise: 'present' });

describe('startFixedReportServer', () => {
  let server: RunningServer;

  function postReport(mode: string, origin = PREVIEW_ORIGIN): Promise<Response> {
    return fetch(`${server.url}/${mode}/reports`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Origin: origin },
      body: JSON.stringify(REQUEST),
    });
  }

  beforeAll(async () => {
    server = await startFixedReportServer({
      corsOrigins: [PREVIEW_ORIGIN],
      slowResponseDelayMs: 10,
    });
  });

  afterAll(() => server.close());

  it.each(['fixed', 'slow'])('returns a valid report in mode %s', async (mode) => {
    const response = await postReport(mode);

    expect(validateReport(await response.json(), REQUEST).isValid).toBe(true);
  });

  it.each([503, 400])('answers with that status in mode %d', async (status) => {
    expect((await postReport(String(status))).status).toBe(status);
  });

  it('returns a banned phrase in mode banned', async () => {
    const response = await postReport('banned');

    expect(validateReport(await response.json(), REQUEST)).toMatchObject({
      violation: 'banned_phrase',
    });
  });

  it.each([
    [PREVIEW_ORIGIN, PREVIEW_ORIGIN],
    ['https://example.com', null],
  ])('answers the origin %s with the CORS header %p', async (origin, expectedHeader) => {
    const response = await postReport('fixed', origin);

    expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
  });
});
