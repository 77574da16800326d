import { buildReportRequest } from '@sideon/core/report/buildReportRequest';
import type { Report, ReportRequest } from '@sideon/core/report/types';

import { WriterUnreachableError } from './WriterUnreachableError';
import { createReportWriter } from './createReportWriter';

import { createPhone, launchApp } from '~test/app/launchApp';
import type { FakeReportServer, ServerReply } from '~test/fakes/FakeReportServer';

const PORTAL_PAGE = {
  body: '<html><body>Sign in to Club Wi-Fi</body></html>',
  headers: { 'content-type': 'text/html; charset=utf-8' },
};

let request: ReportRequest;
let server: FakeReportServer;
let writeReport: (signal?: AbortSignal) => Promise<Report>;

beforeAll(async () => {
  const app = await launchApp();
  const analysisId = await app.addAnalysis({ setup: { shotTypeId: 'serve', angle: 'behind' } });
  const { completed } = await app.state.loadResults(analysisId);
  request = buildReportRequest(completed!.request, completed!.stroke);
});

beforeEach(async () => {
  const phone = await createPhone();
  const writer = createReportWriter(phone.startProcess().reportHttpClient);
  server = phone.server;
  writeReport = (signal) => writer.writeReport(request, signal);
});

/** Resolves with the report or the error, after every retry delay has passed. */
async function getOutcome(): Promise<unknown> {
  const outcome = writeReport().catch((error: unknown) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

it('adds the hidden metrics of the request to the report', async () => {
  expect((await writeReport()).hidden.map(({ metric }) => metric)).toContain('shoulder_turn');
});

describe.each<[string, ServerReply]>([
  ['a timeout', 'timeout'],
  ["Android's timeout, which looks like a network error", 'android_timeout'],
  ['a 500', { status: 500 }],
  ['a 503', { status: 503 }],
  ["a proxy's 502 page", { status: 502, ...PORTAL_PAGE }],
])('after %s', (_name, reply) => {
  it('retries three times and then fails with writer_unavailable', async () => {
    server.defaultReply = reply;

    expect(await getOutcome()).toMatchObject({ code: 'writer_unavailable' });
    expect(server.requests).toHaveLength(4);
  });

  it('accepts the report of the last retry', async () => {
    server.nextReplies = [reply, reply, reply];

    expect(await getOutcome()).toMatchObject({ modelVersion: 'request-4' });
  });
});

describe('retries', () => {
  it('each have the full 30 s timeout', async () => {
    server.defaultReply = 'timeout';

    await getOutcome();

    expect(server.requests.map(({ timeout }) => timeout)).toEqual(Array(4).fill(30_000));
  });

  it('back off by 1, 2 and 4 s, plus jitter', async () => {
    server.defaultReply = { status: 503 };
    const startMs = Date.now();

    await getOutcome();

    expect(Date.now() - startMs).toBeGreaterThanOrEqual(7_000);
    expect(Date.now() - startMs).toBeLessThanOrEqual(8_400);
  });

  it('wait at most 10 s for a Retry-After header', async () => {
    server.nextReplies = [{ status: 503, headers: { 'retry-after': '3600' } }];
    const startMs = Date.now();

    await getOutcome();

    expect(Date.now() - startMs).toBe(10_000);
  });

  it('end on abort', async () => {
    server.defaultReply = { status: 503 };
    const controller = new AbortController();
    const outcome = writeReport(controller.signal).catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(500);

    controller.abort();

    expect(await outcome).toMatchObject({ code: 'ERR_CANCELED' });
    expect(server.requests).toHaveLength(1);
  });
});

it.each([
  [400, 'writer_rejected'],
  [404, 'writer_rejected'],
  [429, 'writer_unavailable'],
])('fails at once after a %d with %s', async (status, code) => {
  server.defaultReply = { status };

  expect(await getOutcome()).toMatchObject({ code });
  expect(server.requests).toHaveLength(1);
});

it.each<[string, ServerReply[]]>([
  ['a connection error', ['connection_error']],
  ['a connection error during the retries', ['timeout', 'connection_error']],
  ["a captive portal's page", [{ status: 200, ...PORTAL_PAGE }]],
  ["a captive portal's 511", [{ status: 511, ...PORTAL_PAGE }]],
])('treats %s as no connection', async (_name, replies) => {
  server.nextReplies = replies;

  expect(await getOutcome()).toBeInstanceOf(WriterUnreachableError);
});

describe.each<[string, ServerReply]>([
  ['a banned phrase', 'banned_phrase'],
  ['truncated JSON', { status: 200, body: '{"working":["Your stance' }],
  ['JSON of another shape', { status: 200, body: '{"login":"required"}' }],
  ['an empty body', { status: 204 }],
])('after %s', (_name, reply) => {
  it('accepts the regenerated report', async () => {
    server.nextReplies = [reply];

    expect(await getOutcome()).toMatchObject({ modelVersion: 'request-2' });
  });

  it('regenerates only once and then fails with report_invalid', async () => {
    server.defaultReply = reply;

    expect(await getOutcome()).toMatchObject({ code: 'report_invalid' });
    expect(server.requests).toHaveLength(2);
  });
});
