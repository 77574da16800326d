import { expectConsistentState } from '~test/app/expectConsistentState';
import {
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
    app.phone.process.killAfterCalls(callCount);
    const completion = operation(app, analysisId);
    await waitUntilIdle();
    isKilled = app.phone.process.isKilled;
    if (!isKilled) {
      await completion;
    }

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

it('starts after a kill at any step of the first launch', async () => {
  for (let callCount = 0, isKilled = true; isKilled; callCount += 1) {
    const app = new HeadlessApp(await createPhone());
    app.phone.process.killAfterCalls(callCount);
    void app.state.loadAnalyses();
    await waitUntilIdle();
    isKilled = app.phone.process.isKilled;

    expect((await launchApp(app.phone)).state.loadStatus).toBe('ready');
  }
});
