import { MEASUREMENT_NAMES } from '@sideon/core/metrics/types';

import { RETRY_INTERVAL_MS } from './ReportQueue';

import { HeadlessApp, launchApp, waitUntilIdle } from '~test/app/launchApp';
import { listStoredData } from '~test/app/listStoredData';

let app: HeadlessApp;

beforeEach(async () => {
  app = await launchApp();
});

/** Each has its own trim length, which identifies its request. */
async function addQueuedAnalyses(count: number): Promise<number[]> {
  app.phone.network.setOnline(false);
  const trimLengthsMs = Array.from({ length: count }, (_, index) => 3_000 + index);
  for (const durationMs of trimLengthsMs) {
    await app.addAnalysis({ status: 'queued', video: { durationMs } });
  }
  return trimLengthsMs;
}

function addAnalysisInFlight(): Promise<string> {
  app.phone.server.gate.close();
  return app.addAnalysis({ status: 'writing' });
}

async function restoreConnection(): Promise<void> {
  app.phone.network.setOnline(true);
  await waitUntilIdle();
}

/** Leaves one analysis queued on a phone that is online, so that no network event will come. */
function addAnalysisAfterConnectionError(): Promise<string> {
  app.phone.server.nextReplies = ['connection_error'];
  return app.addAnalysis({ status: 'queued' });
}

describe('while offline', () => {
  it('sends nothing, however long it waits', async () => {
    await addQueuedAnalyses(1);

    await jest.advanceTimersByTimeAsync(10 * RETRY_INTERVAL_MS);

    expect(app.getStatuses()).toEqual(['queued']);
    expect(app.phone.server.requests).toEqual([]);
  });

  it('already has the readings and frames', async () => {
    await addQueuedAnalyses(1);

    const { pending } = await app.state.loadResults(app.state.analyses[0].id);

    expect(pending).toMatchObject({ report: null, stroke: { readings: { length: 7 } } });
  });
});

describe('a drain starts', () => {
  it('when the connection returns', async () => {
    await addQueuedAnalyses(1);

    await restoreConnection();

    expect(app.getStatuses()).toEqual(['done']);
  });

  it('on the timer after a connection error', async () => {
    await addAnalysisAfterConnectionError();

    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(app.getStatuses()).toEqual(['done']);
  });

  it('on the timer after a missed network event', async () => {
    const isOnline = jest.spyOn(app.phone.network, 'isOnline').mockResolvedValue(false);
    await app.addAnalysis({ status: 'queued' });
    isOnline.mockResolvedValue(true);

    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(app.getStatuses()).toEqual(['done']);
  });

  it('when the app returns to the foreground', async () => {
    await addAnalysisAfterConnectionError();

    app.phone.appLifecycle.setActive(true);
    await waitUntilIdle();

    expect(app.getStatuses()).toEqual(['done']);
  });

  it('at launch, also for a request that a kill interrupted', async () => {
    await addAnalysisInFlight();
    app.phone.process.kill();
    app.phone.server.gate.open();

    expect((await launchApp(app.phone)).getStatuses()).toEqual(['done']);
  });

  it('in the background task of an app without a view, which waits for it', async () => {
    await addAnalysisAfterConnectionError();
    app = new HeadlessApp(app.phone);

    await app.phone.backgroundScheduler.runTask();

    expect(app.getStatuses()).toEqual(['done']);
  });

  it('even after the membership has expired', async () => {
    await addQueuedAnalyses(1);
    app.phone.billing.setState('expired');

    await restoreConnection();

    expect(app.getStatuses()).toEqual(['done']);
  });
});

describe('a drain', () => {
  it('sends 50 analyses oldest first', async () => {
    const trimLengthsMs = await addQueuedAnalyses(50);

    await restoreConnection();

    const bodies = app.phone.server.getRequestBodies();
    expect(bodies.map((body) => body.trimLengthMs)).toEqual(trimLengthsMs);
    expect(new Set(app.getStatuses())).toEqual(new Set(['done']));
  });

  it('continues after a failure', async () => {
    await addQueuedAnalyses(3);
    app.phone.server.nextReplies = ['report', { status: 400 }];

    await restoreConnection();

    expect(app.getStatuses()).toEqual(['done', 'failed', 'done']);
  });

  it('stops at a connection error, so that the order holds', async () => {
    await addQueuedAnalyses(2);
    app.phone.server.nextReplies = ['connection_error'];

    await restoreConnection();

    expect(app.getStatuses()).toEqual(['queued', 'queued']);
  });

  it('sends each analysis once when foreground and background drains coincide', async () => {
    await addQueuedAnalyses(2);
    app.phone.server.gate.close();

    app.phone.network.setOnline(true);
    app.phone.appLifecycle.setActive(true);
    await waitUntilIdle();
    const backgroundTask = app.phone.backgroundScheduler.runTask();
    await waitUntilIdle();
    app.phone.server.gate.open();
    await backgroundTask;

    expect(app.phone.server.requests).toHaveLength(2);
  });

  it('fails with storage_full when the report cannot be stored', async () => {
    const analysisId = await addAnalysisInFlight();
    app.phone.database.isDiskFull = true;

    app.phone.server.gate.open();
    await waitUntilIdle();

    expect(app.getAnalysis(analysisId).errorCode).toBe('storage_full');
  });

  it('leaves no timer once the last queued analysis is deleted', async () => {
    await addQueuedAnalyses(1);

    await app.state.deleteAllAnalyses();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('leaves no timer once the queue is empty', async () => {
    await addQueuedAnalyses(1);

    await restoreConnection();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a request in flight', () => {
  it('is aborted by Cancel', async () => {
    await app.state.cancelAnalysis(await addAnalysisInFlight());

    expect(app.phone.server.requests[0].signal?.aborted).toBe(true);
  });

  it('is aborted when cancelling a correction restores the earlier queued result', async () => {
    const analysisId = await addAnalysisInFlight();
    await app.runAnalysis(analysisId, { shotTypeId: 'return' });

    await app.state.cancelAnalysis(analysisId);
    await waitUntilIdle();

    const abortedFlags = app.phone.server.requests.map(({ signal }) => signal?.aborted);
    expect(abortedFlags).toEqual([true, true, false]);
  });

  it('has its response discarded after Delete', async () => {
    const analysisId = await addAnalysisInFlight();

    await app.state.deleteAnalysis(analysisId);
    app.phone.server.gate.open();
    await waitUntilIdle();

    expect(listStoredData(app.phone)).toEqual([]);
  });

  it('has its response discarded after a correction', async () => {
    const analysisId = await addAnalysisInFlight();

    await app.runAnalysis(analysisId, { shotTypeId: 'return' });
    app.phone.server.gate.open();
    await waitUntilIdle();

    expect(await app.loadReport(analysisId)).toMatchObject({ modelVersion: 'request-2' });
  });
});

describe('privacy', () => {
  it('sends exactly the setup, the trim length, the readings and the joint summary', async () => {
    const analysisId = await app.addAnalysis({ setup: { shotTypeId: 'serve', angle: 'behind' } });
    const { stroke } = (await app.state.loadResults(analysisId)).completed!;

    expect(app.phone.server.getRequestBodies()).toEqual([
      {
        shotTypeId: 'serve',
        angle: 'behind',
        trimLengthMs: 3_000,
        readings: stroke.readings.map(({ metric, visible, value, note }) => ({
          metric,
          visible,
          value,
          note,
        })),
        hidden: stroke.hidden.map(({ metric, reason }) => ({ metric, reason })),
        jointSummary: {
          hittingHand: 'right',
          isTwoHanded: false,
          measurements: Object.fromEntries(
            MEASUREMENT_NAMES.map((name) => [name, stroke.measurements[name]])
          ),
        },
      },
    ]);
  });

  it('puts no identifier in the URL or the headers', async () => {
    await app.addAnalysis();
    const [{ method, url, params, headers }] = app.phone.server.requests;

    expect({ method, url, params, headerNames: Object.keys(headers.toJSON()) }).toEqual({
      method: 'post',
      url: '/reports',
      params: undefined,
      headerNames: ['Accept', 'Content-Type'],
    });
  });
});

it('registers the background task at launch', () => {
  expect(app.phone.backgroundScheduler.isRegistered).toBe(true);
});
