import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import * as fc from 'fast-check';

import { RETRY_INTERVAL_MS } from '~/services/analysis/ReportQueue';
import type { AnalysisInputs } from '~/services/analysis/types';
import { RecordingModel } from '~test/app/RecordingModel';
import { expectConsistentState } from '~test/app/expectConsistentState';
import {
  BACKHAND_SETUP,
  FOREHAND_SETUP,
  type HeadlessApp,
  launchApp,
  waitUntilIdle,
} from '~test/app/launchApp';
import type { FakePhone } from '~test/fakes/FakePhone';
import type { ServerReply } from '~test/fakes/FakeReportServer';

const SEED = 20_270_111;
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 100);

const analysisIndex = fc.nat(3);

const actionArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('analyze' as const) }) },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('rerun' as const),
      analysisIndex,
      changes: fc.constantFrom<Partial<AnalysisInputs>>(
        {},
        { hittingHand: 'left' },
        { trimEndMs: 2_800 }
      ),
    }),
  },
  { weight: 4, arbitrary: fc.record({ type: fc.constantFrom('cancel', 'delete'), analysisIndex }) },
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constantFrom('network', 'extractionGate', 'serverGate', 'extractionFailure'),
      isOn: fc.boolean(),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('writerFailure' as const),
      reply: fc.constantFrom<ServerReply>(
        'timeout',
        'connection_error',
        'banned_phrase',
        { status: 400 },
        { status: 503 }
      ),
    }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('restart', 'wait', 'background') }) },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('record' as const),
      setup: fc.constantFrom(FOREHAND_SETUP, BACKHAND_SETUP),
      isDecoderStalled: fc.boolean(),
    }),
  },
  { weight: 4, arbitrary: fc.record({ type: fc.constantFrom('discard', 'foreground') }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('scheduleKill'), callCount: fc.nat(40) }) },
  fc.record({ type: fc.constant('clearAll' as const) })
);

/** The next action follows after that many microtasks, in the middle of this one, or when idle. */
const stepArbitrary = fc.record({
  action: actionArbitrary,
  microtaskCount: fc.option(fc.nat(400), { freq: 2 }),
});

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

class Simulation {
  /** Analyses that had a report and that the user has not asked to delete. */
  readonly reportedIds = new Set<string>();
  readonly errors: unknown[] = [];
  readonly recordings: RecordingModel;
  private readonly deletedIds = new Set<string>();
  private clearAllCount = 0;

  constructor(public app: HeadlessApp) {
    this.recordings = new RecordingModel(app.phone);
  }

  get phone(): FakePhone {
    return this.app.phone;
  }

  async performAction(action: Action): Promise<void> {
    if (action.type === 'restart' || this.phone.process.isKilled) {
      await this.restartApp();
    } else if (action.type === 'wait') {
      await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
    }
    this.recordReports();
    this.startAction(action)?.catch((error: unknown) => this.errors.push(error));
  }

  async restartApp(): Promise<void> {
    this.clearAllCount = 0;
    this.recordings.isCapturing = false;
    this.app = await launchApp(this.phone);
  }

  private startAction(action: Action): Promise<unknown> | void {
    const { phone, state } = this.app;
    const analysisId =
      ('analysisIndex' in action && state.analyses[action.analysisIndex]?.id) || '';
    switch (action.type) {
      case 'analyze':
        return this.clearAllCount > 0
          ? undefined
          : state
              .createDraft(phone.files.addSourceVideo(), FOREHAND_SETUP)
              .then(({ id }) => state.startAnalysis(id));
      case 'rerun':
        return state.startAnalysis(analysisId, action.changes);
      case 'cancel':
        return state.cancelAnalysis(analysisId);
      case 'record':
        this.recordings.isDecoderStalled = action.isDecoderStalled;
        return this.clearAllCount > 0 || this.recordings.isCapturing
          ? undefined
          : this.recordings.recordVideo(this.app, action.setup);
      case 'delete':
        return this.deleteAnalysis(analysisId);
      case 'discard':
        return this.deleteAnalysis(this.recordings.unsavedId);
      case 'clearAll':
        return this.recordings.isCapturing ? undefined : this.deleteAllAnalyses();
      case 'foreground':
        return phone.appLifecycle.setActive(true);
      case 'network':
        return phone.network.setOnline(action.isOn);
      case 'extractionGate':
        return action.isOn ? phone.analyzer.gate.open() : phone.analyzer.gate.close();
      case 'serverGate':
        return action.isOn ? phone.server.gate.open() : phone.server.gate.close();
      case 'extractionFailure':
        phone.analyzer.error = action.isOn ? new AnalysisError('no_person', 'Nobody.') : null;
        return;
      case 'writerFailure':
        phone.server.nextReplies.push(action.reply, action.reply);
        return;
      case 'background':
        return phone.backgroundScheduler.runTask();
      case 'scheduleKill':
        return phone.process.killAfterCalls(action.callCount);
    }
  }

  private deleteAnalysis(analysisId: string): Promise<void> {
    this.deletedIds.add(analysisId);
    this.reportedIds.delete(analysisId);
    return this.recordings.trackDeletion(this.app.state.deleteAnalysis(analysisId), [analysisId]);
  }

  private async deleteAllAnalyses(): Promise<void> {
    this.reportedIds.clear();
    this.clearAllCount += 1;
    await this.recordings.trackDeletion(this.app.state.deleteAllAnalyses());
    this.clearAllCount -= 1;
  }

  private recordReports(): void {
    for (const { analysisId } of this.app.state.reportSummaries) {
      if (this.clearAllCount === 0 && !this.deletedIds.has(analysisId)) {
        this.reportedIds.add(analysisId);
      }
    }
  }

  /** Removes every obstacle and lets all retries and timers run. */
  async runToCompletion(): Promise<void> {
    this.phone.process.killAfterCalls(Infinity);
    if (this.phone.process.isKilled) {
      await this.restartApp();
    }
    this.phone.server.nextReplies = [];
    this.phone.analyzer.gate.open();
    this.phone.server.gate.open();
    this.phone.network.setOnline(true);
    this.recordings.isDecoderStalled = false;
    await waitUntilIdle();
    this.phone.appLifecycle.setActive(true);
    await jest.advanceTimersByTimeAsync(2 * RETRY_INTERVAL_MS);
  }
}

async function waitForMicrotasks(count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await Promise.resolve();
  }
}

it('keeps its guarantees under random sequences of actions, failures and restarts', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const simulation = new Simulation(await launchApp());
    for (const { action, microtaskCount } of steps) {
      await simulation.performAction(action);
      await (microtaskCount === null ? waitUntilIdle() : waitForMicrotasks(microtaskCount));
    }
    await simulation.runToCompletion();

    const { app, phone } = simulation;
    expect(simulation.errors).toEqual([]);
    expect(phone.server.maxInFlightCount).toBeLessThanOrEqual(1);
    expect(app.state.reportSummaries.map(({ analysisId }) => analysisId)).toEqual(
      expect.arrayContaining([...simulation.reportedIds])
    );
    simulation.recordings.expectRecordings(app);
    await expectConsistentState(app);
    expect((await launchApp(phone)).state.analyses).toEqual(app.state.analyses);
    phone.database.close();
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
