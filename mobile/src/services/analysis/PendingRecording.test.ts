import { millisecondsInDay } from 'date-fns/constants';

import { UnsavedRecordingError } from './UnsavedRecordingError';

import { VideoImportError } from '~/services/video/VideoImportError';
import { logError } from '~/utils/logError';
import { expectConsistentState } from '~test/app/expectConsistentState';
import {
  BACKHAND_SETUP,
  FOREHAND_SETUP,
  HeadlessApp,
  launchApp,
  waitUntilIdle,
} from '~test/app/launchApp';
import { listStoredData } from '~test/app/listStoredData';

const RECORDED_DRAFT = { status: 'draft', ...BACKHAND_SETUP };

let app: HeadlessApp;

beforeEach(async () => {
  app = await launchApp();
});

async function restartApp(): Promise<void> {
  app = await launchApp(app.phone);
}

async function returnToForeground(): Promise<void> {
  app.phone.appLifecycle.setActive(true);
  await waitUntilIdle();
}

async function recordUnsavedVideo(startFailure: () => unknown): Promise<string> {
  const { analysisId, video } = await app.recordVideo();
  startFailure();
  await expect(app.state.saveRecording(analysisId, video)).rejects.toThrow(UnsavedRecordingError);
  return analysisId;
}

it('saves a recording as a draft and leaves nothing else', async () => {
  const { analysisId, video } = await app.recordVideo();

  await app.state.saveRecording(analysisId, video);

  expect(app.state.analyses).toMatchObject([{ id: analysisId, ...RECORDED_DRAFT }]);
  await expectConsistentState(app);
});

it('rejects a recording under one second and keeps nothing', async () => {
  const { analysisId, video } = await app.recordVideo({ durationMs: 999 });

  await expect(app.state.saveRecording(analysisId, video)).rejects.toMatchObject({
    reason: 'too_short',
  });
  expect(listStoredData(app.phone)).toEqual([]);
});

it('leaves the file alone while the camera may be writing it', async () => {
  const { video } = await app.recordVideo(new VideoImportError('corrupt', 'No moov atom yet.'));

  await returnToForeground();

  expect(app.phone.files.temporaryFiles.has(video.uri)).toBe(true);
});

it('never takes an earlier file of the camera for a new recording', async () => {
  app.phone.files.addCameraVideo();
  await app.state.prepareRecording(BACKHAND_SETUP);

  await restartApp();

  expect(listStoredData(app.phone)).toEqual([]);
});

it('does not restore a deleted draft whose manifest had outlived the save', async () => {
  const { analysisId, video } = await app.recordVideo();
  const { files } = app.phone;
  jest.spyOn(files, 'deleteRecordingManifest').mockRejectedValueOnce(new Error('I/O error'));
  await app.state.saveRecording(analysisId, video);
  jest.spyOn(files, 'deleteAnalysisFiles').mockRejectedValueOnce(new Error('I/O error'));
  await expect(app.state.deleteAnalysis(analysisId)).rejects.toThrow('I/O error');

  await restartApp();

  expect(listStoredData(app.phone)).toEqual([]);
});

describe('at launch', () => {
  it('dates a recording from when it was filmed', async () => {
    const filmedAt = Date.now();
    await app.recordVideo();
    jest.setSystemTime(filmedAt + millisecondsInDay);

    await restartApp();

    expect(app.state.analyses).toMatchObject([{ createdAt: filmedAt }]);
  });

  it.each([
    ['unreadable', new VideoImportError('corrupt', 'No moov atom.')],
    ['empty', new VideoImportError('empty', 'The file has 0 bytes.')],
    ['too short', { durationMs: 999 }],
  ])('deletes a recording that is %s', async (_description, content) => {
    await app.recordVideo(content);

    await restartApp();

    expect(listStoredData(app.phone)).toEqual([]);
  });

  it('deletes the manifest of a cancelled countdown without an error', async () => {
    await app.state.prepareRecording(BACKHAND_SETUP);

    await restartApp();

    expect(listStoredData(app.phone)).toEqual([]);
    expect(logError).not.toHaveBeenCalled();
  });

  it('deletes a truncated manifest', async () => {
    app.phone.files.recordingManifest = '{"analysisId":"';

    await restartApp();

    expect(listStoredData(app.phone)).toEqual([]);
  });

  it('reads the manifest format of the first release that wrote one', async () => {
    app.phone.files.addCameraVideo();
    app.phone.files.recordingManifest =
      '{"analysisId":"a","createdAt":1,"setup":' +
      '{"shotTypeId":"backhand_drive","angle":"behind","hittingHand":"left","isTwoHanded":true}}';

    await restartApp();

    expect(app.state.analyses).toMatchObject([{ id: 'a', createdAt: 1, ...RECORDED_DRAFT }]);
  });

  it("prefers the camera's file to the partial copy of an interrupted move", async () => {
    const { analysisId } = await app.recordVideo();
    const partialCopy = new VideoImportError('corrupt', 'The file is truncated.');
    app.phone.files.storedFiles.set(`${analysisId}/video.mp4`, partialCopy);

    await restartApp();

    expect(app.state.analyses).toMatchObject([RECORDED_DRAFT]);
  });

  it('completes the background task while the decoder waits for the foreground', async () => {
    await app.recordVideo();
    jest.spyOn(app.phone.files, 'inspectVideo').mockReturnValue(new Promise(() => {}));
    app = new HeadlessApp(app.phone);

    await app.phone.backgroundScheduler.runTask();

    expect(app.state.loadStatus).toBe('ready');
  });

  it('opens no video when there is nothing to recover', async () => {
    const { analysisId, video } = await app.recordVideo();
    await app.state.saveRecording(analysisId, video);
    const inspectVideo = jest.spyOn(app.phone.files, 'inspectVideo');

    await restartApp();

    expect(inspectVideo).not.toHaveBeenCalled();
  });
});

describe.each([
  ['storeVideo', new VideoImportError('storage_full', 'No space is left.')],
  ['inspectVideo', new VideoImportError('load_timeout', 'The video did not load.')],
  ['readRecordingManifest', new Error('I/O error')],
] as const)('after %s failed', (methodName, error) => {
  let analysisId: string;
  let failingMethod: jest.SpyInstance;

  beforeEach(async () => {
    analysisId = await recordUnsavedVideo(() => {
      failingMethod = jest.spyOn(app.phone.files, methodName).mockRejectedValue(error);
    });
  });

  it('saves the recording on a retry', async () => {
    failingMethod.mockRestore();

    await app.state.saveRecording(analysisId);

    expect(app.state.analyses).toMatchObject([RECORDED_DRAFT]);
  });

  it('keeps the recording through a launch that fails in the same way', async () => {
    await restartApp();
    failingMethod.mockRestore();

    await restartApp();

    expect(app.state.analyses).toMatchObject([RECORDED_DRAFT]);
  });

  it.each<[string, () => Promise<void>]>([
    ['Discard', () => app.state.deleteAnalysis(analysisId)],
    ['Clear all', () => app.state.deleteAllAnalyses()],
  ])('leaves nothing after %s', async (_name, runDeletion) => {
    failingMethod.mockRestore();

    await runDeletion();

    expect(listStoredData(app.phone)).toEqual([]);
  });
});

describe('after a full disk refused the row', () => {
  let analysisId: string;

  beforeEach(async () => {
    analysisId = await recordUnsavedVideo(() => (app.phone.database.isDiskFull = true));
    app.phone.database.isDiskFull = false;
  });

  it('saves the recording on return to the foreground', async () => {
    await returnToForeground();

    expect(app.state.analyses).toMatchObject([RECORDED_DRAFT]);
  });

  it('saves the recording after another analysis is deleted', async () => {
    await app.state.deleteAnalysis(await app.addAnalysis({ status: 'draft' }));
    await waitUntilIdle();

    expect(app.state.analyses).toMatchObject([RECORDED_DRAFT]);
  });

  it('saves the recording before the next one starts', async () => {
    await app.state.prepareRecording(FOREHAND_SETUP);

    expect(app.state.analyses).toMatchObject([RECORDED_DRAFT]);
  });

  it('refuses the next recording while this one cannot be saved', async () => {
    app.phone.database.isDiskFull = true;

    await expect(app.state.prepareRecording(FOREHAND_SETUP)).rejects.toMatchObject({ analysisId });
  });

  it('adds one draft when two retries overlap', async () => {
    await Promise.all([returnToForeground(), app.state.saveRecording(analysisId)]);

    expect(app.state.analyses).toHaveLength(1);
  });

  it('lists the recording below a video that was imported later', async () => {
    jest.setSystemTime(Date.now() + millisecondsInDay);
    const importedId = await app.addAnalysis({ status: 'draft' });

    await returnToForeground();

    expect(app.state.analyses.map(({ id }) => id)).toEqual([importedId, analysisId]);
  });
});
