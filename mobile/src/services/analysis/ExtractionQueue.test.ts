import { AnalysisError } from '@sideon/core/stroke/AnalysisError';

import type { AnalysisResult } from './types';

import { getRequestInputs } from '~/utils/getRequestInputs';
import { type HeadlessApp, launchApp, waitUntilIdle } from '~test/app/launchApp';
import { listStoredData } from '~test/app/listStoredData';

let app: HeadlessApp;

beforeEach(async () => {
  app = await launchApp();
});

function addRunningAnalysis(): Promise<string> {
  app.phone.analyzer.gate.close();
  return app.addAnalysis({ status: 'extracting' });
}

async function finishExtractions(): Promise<void> {
  app.phone.analyzer.gate.open();
  await waitUntilIdle();
}

describe('a run', () => {
  it('goes from extracting straight to writing and done while online', async () => {
    const statuses = new Set<string>();
    app.stores.analysisStore.subscribe(({ analyses }) => statuses.add(analyses[0].status));

    await app.addAnalysis();

    expect([...statuses]).toEqual(['draft', 'extracting', 'writing', 'done']);
  });

  it('publishes its progress only while it extracts', async () => {
    const analysisId = await addRunningAnalysis();
    expect(app.state.progressById[analysisId]).toMatchObject({ completedFrameCount: 45 });

    await finishExtractions();

    expect(app.state.progressById).toEqual({});
  });

  it('starts once for a double tap', async () => {
    const analysisId = await app.addAnalysis({ status: 'draft' });

    await Promise.all([app.runAnalysis(analysisId), app.runAnalysis(analysisId)]);

    expect(app.phone.analyzer.jobs).toHaveLength(1);
  });

  it('waits for the extraction before it', async () => {
    await addRunningAnalysis();
    await addRunningAnalysis();
    expect(app.phone.analyzer.jobs).toHaveLength(1);

    await finishExtractions();

    expect(app.getStatuses()).toEqual(['done', 'done']);
  });

  it('finds the video after the documents directory has changed', async () => {
    const analysisId = await app.addAnalysis({ status: 'draft' });
    app.phone.files.documentsDirectory = 'file:///container-2/Documents/';
    app = await launchApp(app.phone);

    await app.runAnalysis(analysisId);

    expect(app.phone.analyzer.jobs[0].videoUri).toBe(
      `file:///container-2/Documents/${analysisId}/video.mp4`
    );
  });

  it('is aborted by Delete and stores nothing', async () => {
    await app.state.deleteAnalysis(await addRunningAnalysis());
    await finishExtractions();

    expect(app.phone.analyzer.jobs[0].signal.aborted).toBe(true);
    expect(listStoredData(app.phone)).toEqual([]);
  });
});

describe('cancelAnalysis', () => {
  it('aborts the extraction and returns to the draft', async () => {
    await app.state.cancelAnalysis(await addRunningAnalysis());
    await finishExtractions();

    expect(app.phone.analyzer.jobs[0].signal.aborted).toBe(true);
    expect(app.getStatuses()).toEqual(['draft']);
  });

  it('skips an extraction that has not begun', async () => {
    await addRunningAnalysis();
    await app.state.cancelAnalysis(await addRunningAnalysis());
    await finishExtractions();

    expect(app.phone.analyzer.jobs).toHaveLength(1);
  });

  it('keeps the late outcome of the cancelled run out of the next run', async () => {
    const analysisId = await app.addAnalysis({ status: 'draft' });
    let rejectCancelledJob = (_error: Error): void => {};
    jest
      .spyOn(app.phone.analyzer, 'analyzeVideo')
      .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectCancelledJob = reject)));
    await app.runAnalysis(analysisId);
    await app.state.cancelAnalysis(analysisId);
    await app.runAnalysis(analysisId);

    rejectCancelledJob(new AnalysisError('no_person', 'Nobody was found.'));
    await waitUntilIdle();

    expect(app.getStatuses()).toEqual(['done']);
  });

  it('restores the results from before a re-run, also after a restart', async () => {
    app.phone.server.defaultReply = { status: 400 };
    const analysisId = await app.addAnalysis({ status: 'failed' });
    const resultsBefore = await app.state.loadResults(analysisId);
    app.phone.network.setOnline(false);
    await app.runAnalysis(analysisId, { hittingHand: 'left' });
    app = await launchApp(app.phone);

    await app.state.cancelAnalysis(analysisId);

    expect(await app.state.loadResults(analysisId)).toEqual(resultsBefore);
    expect(app.phone.database.countRows('results')).toBe(1);
  });
});

describe('a re-run', () => {
  it('keeps the old report and frames until the new report is written', async () => {
    const analysisId = await app.addAnalysis();
    const { completed } = await app.state.loadResults(analysisId);
    app.phone.server.gate.close();

    await app.runAnalysis(analysisId, { trimEndMs: 2_800 });

    expect((await app.state.loadResults(analysisId)).completed).toEqual(completed);
    expect((await app.state.loadTrack(completed!.id)).frames).toHaveLength(90);
  });

  it('replaces the old result when it completes', async () => {
    const analysisId = await app.addAnalysis();

    await app.runAnalysis(analysisId, { shotTypeId: 'return' });

    expect(app.state.reportSummaries).toMatchObject([{ analysisId, shotTypeId: 'return' }]);
    expect(app.phone.database.countRows('pose_frames')).toBe(90);
  });

  it('keeps the old report and its summary when it fails', async () => {
    const analysisId = await app.addAnalysis();
    app.phone.analyzer.error = new AnalysisError('no_swing', 'No swing was found.');

    await app.runAnalysis(analysisId, { shotTypeId: 'dink' });
    app = await launchApp(app.phone);

    expect(await app.loadReport(analysisId)).not.toBeNull();
    expect(app.state.reportSummaries).toMatchObject([{ shotTypeId: 'forehand_drive' }]);
  });

  it('reuses the stored frames for a correction', async () => {
    const analysisId = await app.addAnalysis();
    const { completed } = await app.state.loadResults(analysisId);
    const track = await app.state.loadTrack(completed!.id);

    await app.runAnalysis(analysisId, { contactSelection: { kind: 'frame', tMs: 1_533 } });

    expect(app.phone.analyzer.jobs[1].storedTrack).toEqual(track);
  });

  it('reuses the stored frames after a writer failure', async () => {
    app.phone.server.nextReplies = [{ status: 400 }];

    await app.runAnalysis(await app.addAnalysis({ status: 'failed' }));

    expect(app.phone.analyzer.jobs[1].storedTrack?.frames).toHaveLength(90);
  });

  it.each([
    ['window', { trimStartMs: 100 }],
    ['player', { playerPoint: { x: 0.5, y: 0.5, tMs: null } }],
  ])('extracts again for another %s', async (_name, changes) => {
    await app.runAnalysis(await app.addAnalysis(), changes);

    expect(app.phone.analyzer.jobs[1].storedTrack).toBeNull();
  });
});

describe('a correction that fails while the first report is queued', () => {
  let analysisId: string;
  let firstResult: AnalysisResult;

  beforeEach(async () => {
    app.phone.network.setOnline(false);
    analysisId = await app.addAnalysis({ status: 'queued' });
    firstResult = (await app.state.loadResults(analysisId)).pending!;
    app.phone.analyzer.error = new AnalysisError('no_swing', 'No swing was found.');
    await app.runAnalysis(analysisId, { shotTypeId: 'dink' });
    app.phone.analyzer.error = null;
  });

  it('keeps the findings of the first run', async () => {
    app = await launchApp(app.phone);

    expect((await app.state.loadResults(analysisId)).pending).toEqual(firstResult);
  });

  it('lets Re-run get the first report from the stored frames', async () => {
    app.phone.network.setOnline(true);

    await app.runAnalysis(analysisId, getRequestInputs(firstResult.request));

    expect(app.phone.analyzer.jobs.at(-1)?.storedTrack).not.toBeNull();
    expect(app.state.reportSummaries).toMatchObject([{ shotTypeId: 'forehand_drive' }]);
  });
});

describe('a failure', () => {
  it('stores the code and details of an AnalysisError', async () => {
    const details = { setupMismatch: { field: 'hittingHand', suggestedValue: 'left' } } as const;
    app.phone.analyzer.error = new AnalysisError('setup_mismatch', 'Wrong hand.', { details });
    await app.addAnalysis({ status: 'failed' });

    expect((await launchApp(app.phone)).state.analyses).toMatchObject([
      { errorCode: 'setup_mismatch', errorDetails: details },
    ]);
  });

  it('of an unknown kind becomes extraction_interrupted', async () => {
    app.phone.analyzer.error = new Error('The GL context was lost.');

    const analysisId = await app.addAnalysis({ status: 'failed' });

    expect(app.getAnalysis(analysisId).errorCode).toBe('extraction_interrupted');
  });

  it('to load a model does not block the next run', async () => {
    app.phone.analyzer.error = new AnalysisError('model_unavailable', 'Out of memory.');
    const analysisId = await app.addAnalysis({ status: 'failed' });
    app.phone.analyzer.error = null;

    await app.runAnalysis(analysisId);

    expect(app.getAnalysis(analysisId)).toMatchObject({ status: 'done', errorCode: null });
  });

  it('is video_missing without the video, and the report still opens', async () => {
    const analysisId = await app.addAnalysis();
    app.phone.files.storedFiles.clear();
    app = await launchApp(app.phone);

    await app.runAnalysis(analysisId);

    expect(app.getAnalysis(analysisId).errorCode).toBe('video_missing');
    expect(await app.loadReport(analysisId)).not.toBeNull();
  });

  it('is storage_full even when the disk also refuses to store the failure', async () => {
    const analysisId = await addRunningAnalysis();
    app.phone.database.isDiskFull = true;

    await finishExtractions();

    expect(app.getAnalysis(analysisId).errorCode).toBe('storage_full');
  });

  it('is storage_full when SQLite runs out of pages, and leaves no partial frames', async () => {
    const analysisId = await addRunningAnalysis();
    await app.phone.database.execAsync('PRAGMA max_page_count = 20');

    await finishExtractions();

    expect(app.getAnalysis(analysisId).errorCode).toBe('storage_full');
    expect(app.phone.database.countRows('results')).toBe(0);
  });

  it('to store the start rejects and changes nothing', async () => {
    const analysisId = await app.addAnalysis({ status: 'draft' });
    app.phone.database.isDiskFull = true;

    await expect(app.state.startAnalysis(analysisId)).rejects.toThrow('disk is full');
    expect(app.getStatuses()).toEqual(['draft']);
  });

  it('after a kill is extraction_interrupted', async () => {
    await addRunningAnalysis();

    expect((await launchApp(app.phone)).state.analyses).toMatchObject([
      { status: 'failed', errorCode: 'extraction_interrupted' },
    ]);
  });
});
