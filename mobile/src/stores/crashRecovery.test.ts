import { expectConsistentState } from '~test/app/expectConsistentState';
import {
  BACKHAND_SETUP,
  createPhone,
  FOREHAND_SETUP,
  HeadlessApp,
  launchApp,
  waitUntilIdle,
} from '~test/app/launchApp';

/** Starts on a phone with one finished analysis. */
type Operation = (app: HeadlessApp, analysisId: string) => Promise<unknown>;

async function importAndAnalyze({ phone, state }: HeadlessApp): Promise<void> {
  const draft = await state.createDraft(phone.files.addSourceVideo(), FOREHAND_SETUP);
  await state.startAnalysis(draft.id);
}

async function cancelRerun({ state }: HeadlessApp, analysisId: string): Promise<void> {
  await state.startAnalysis(analysisId, { shotTypeId: 'return' });
  await state.cancelAnalysis(analysisId);
}

function rerunWithWriterFailure({ phone, state }: HeadlessApp, analysisId: string) {
  phone.server.nextReplies = [{ status: 400 }];
  return state.startAnalysis(analysisId);
}

/** Kills the app after callCount service calls. Resolves with false when the task needed no more. */
async function runUntilKilled(
  { phone }: HeadlessApp,
  callCount: number,
  startTask: () => Promise<unknown>
): Promise<boolean> {
  phone.process.killAfterCalls(callCount);
  const completion = startTask();
  await waitUntilIdle();
  if (!phone.process.isKilled) {
    await completion;
  }
  return phone.process.isKilled;
}

/**
 * Kills the app before the operation's first service call, then before its second, and so on until
 * it completes. Each SQL statement, file operation and request is one call.
 */
async function checkEveryKillPoint(
  operation: Operation,
  checkRelaunchedApp: (app: HeadlessApp, analysisId: string) => Promise<void>
): Promise<void> {
  for (let callCount = 0, isKilled = true; isKilled; callCount += 1) {
    const app = await launchApp();
    const analysisId = await app.addAnalysis();
    isKilled = await runUntilKilled(app, callCount, () => operation(app, analysisId));

    const relaunchedApp = await launchApp(app.phone);
    await expectConsistentState(relaunchedApp);
    await checkRelaunchedApp(relaunchedApp, analysisId);
    app.phone.database.close();
  }
}

it.each<[string, Operation]>([
  ['import, extraction and writing', importAndAnalyze],
  ['a re-run', ({ state }, analysisId) => state.startAnalysis(analysisId, { trimEndMs: 2_800 })],
  ['a cancelled re-run', cancelRerun],
  ['a re-run that the writer rejects', rerunWithWriterFailure],
])('keeps the finished report after a kill at any step of %s', (_name, operation) =>
  checkEveryKillPoint(operation, async (app, analysisId) => {
    expect(await app.loadReport(analysisId)).not.toBeNull();
  })
);

it.each<[string, Operation]>([
  ['Delete', ({ state }, analysisId) => state.deleteAnalysis(analysisId)],
  ['Clear all', ({ state }) => state.deleteAllAnalyses()],
])('keeps all or nothing of an analysis after a kill at any step of %s', (_name, operation) =>
  checkEveryKillPoint(operation, async (app) => {
    expect([[], ['done']]).toContainEqual(app.getStatuses());
  })
);

describe('a recording', () => {
  const RECORDED_DRAFT = { status: 'draft', ...BACKHAND_SETUP };

  /** Checks the next launch after a kill at each step of the task that prepareTask returns. */
  async function checkRecordingAtEveryKillPoint(
    prepareTask: (app: HeadlessApp) => Promise<() => Promise<unknown>>,
    checkRelaunchedApp: (app: HeadlessApp) => void
  ): Promise<void> {
    for (let callCount = 0, isKilled = true; isKilled; callCount += 1) {
      const app = await launchApp();
      const startTask = await prepareTask(app);
      isKilled = await runUntilKilled(app, callCount, startTask);

      const relaunchedApp = await launchApp(app.phone);
      await expectConsistentState(relaunchedApp);
      checkRelaunchedApp(relaunchedApp);
      app.phone.database.close();
    }
  }

  async function prepareSave(app: HeadlessApp, durationMs = 3_000) {
    const { analysisId, video } = await app.recordVideo({ durationMs });
    return () => app.state.saveRecording(analysisId, video);
  }

  function expectOneDraft({ state }: HeadlessApp): void {
    expect(state.analyses).toMatchObject([RECORDED_DRAFT]);
  }

  it('becomes one draft with its setup after a kill at any step of saving it', () =>
    checkRecordingAtEveryKillPoint(prepareSave, expectOneDraft));

  it('becomes one draft after a kill at any step of the launch that recovers it', () =>
    checkRecordingAtEveryKillPoint(async (app) => {
      await app.recordVideo();
      return new HeadlessApp(app.phone).state.loadAnalyses;
    }, expectOneDraft));

  it('keeps its own setup after a kill at any step of preparing the next one', () =>
    checkRecordingAtEveryKillPoint(async (app) => {
      await app.recordVideo();
      return () => app.state.prepareRecording(FOREHAND_SETUP);
    }, expectOneDraft));

  it('that is too short leaves nothing after a kill at any step of rejecting it', () =>
    checkRecordingAtEveryKillPoint(
      async (app) => {
        const saveRecording = await prepareSave(app, 999);
        return () => expect(saveRecording()).rejects.toMatchObject({ reason: 'too_short' });
      },
      ({ state }) => expect(state.analyses).toEqual([])
    ));

  it.each<[string, Operation]>([
    ['Discard', ({ state }, analysisId) => state.deleteAnalysis(analysisId)],
    ['Clear all', ({ state }) => state.deleteAllAnalyses()],
  ])('that is unsaved is whole or absent after a kill at any step of %s', (_name, operation) =>
    checkRecordingAtEveryKillPoint(
      async (app) => {
        const { analysisId } = await app.recordVideo();
        return () => operation(app, analysisId);
      },
      (app) => expect([[], ['draft']]).toContainEqual(app.getStatuses())
    )
  );
});

it('starts after a kill at any step of the first launch', async () => {
  for (let callCount = 0, isKilled = true; isKilled; callCount += 1) {
    const app = new HeadlessApp(await createPhone());
    isKilled = await runUntilKilled(app, callCount, app.state.loadAnalyses);

    expect((await launchApp(app.phone)).state.loadStatus).toBe('ready');
  }
});
