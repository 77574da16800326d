import type { StrokeSetup } from '@sideon/core/stroke/types';
import { randomUUID } from 'node:crypto';
import type { StoreApi } from 'zustand';

import type { FakePhone } from '../fakes/FakePhone';

import type { Analysis, AnalysisInputs, AnalysisStatus } from '~/services/analysis/types';
import { createAnalysisStore } from '~/stores/createAnalysisStore';
import type { AnalysisState } from '~/stores/types';

/** Drives the real analysis store on a FakePhone from a command, which has no Jest and real timers. */
export class StoreDriver {
  private readonly store: StoreApi<AnalysisState>;

  /** Kills the running app. Nothing is loaded yet. */
  constructor(readonly phone: FakePhone) {
    this.store = createAnalysisStore({
      ...phone.startProcess(),
      analyzeVideo: (job) => phone.analyzer.analyzeVideo(job),
      createId: randomUUID,
      checkIsMember: async () => true,
    });
  }

  get state(): AnalysisState {
    return this.store.getState();
  }

  async addDraft(setup: StrokeSetup, durationMs: number): Promise<string> {
    const source = this.phone.files.addSourceVideo({ durationMs });
    const draft = await this.state.createDraft(source, setup);
    return draft.id;
  }

  async runAnalysis(
    analysisId: string,
    expectedStatus: AnalysisStatus,
    changes?: Partial<AnalysisInputs>
  ): Promise<void> {
    await this.state.startAnalysis(analysisId, changes);
    const findAnalysis = (): Analysis | undefined =>
      this.state.analyses.find(({ id }) => id === analysisId);
    await this.waitForState(() =>
      [expectedStatus, 'failed'].includes(findAnalysis()?.status ?? '')
    );
    const { status, errorCode } = findAnalysis() ?? {};
    if (status !== expectedStatus) {
      throw new Error(`Analysis ${analysisId} failed with errorCode ${errorCode}.`);
    }
  }

  /** Resolves at the next change after which the predicate holds. */
  waitForState(predicate: (state: AnalysisState) => boolean): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.store.subscribe((state) => {
        if (predicate(state)) {
          unsubscribe();
          resolve();
        }
      });
    });
  }
}
