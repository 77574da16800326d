import { getMean } from '@sideon/core/math/statistics';

import type { MocapCase } from './mocapCases';
import type { AnalyzeClip, ClipOutcome } from './openClipAnalyzer';
import { countRatio, type Ratio } from './ratio';
import { scoreFaults, type FaultScores } from './scoreFaults';

export type CaseResult = MocapCase & ClipOutcome;

export interface CaseScores extends FaultScores {
  failedClips: Ratio;
  /** Clips with a setup mismatch. All are declared correctly. */
  falseMismatches: Ratio;
  /** Null when there are no clips. */
  meanIssueCount: number | null;
}

export function scoreCases(results: readonly CaseResult[]): CaseScores {
  const issueCounts = results.map(({ issueFaultIds }) => issueFaultIds.length);
  return {
    ...scoreFaults(results),
    failedClips: countRatio(results, ({ stroke }) => !stroke),
    falseMismatches: countRatio(results, ({ stroke }) => Boolean(stroke?.setupMismatch)),
    meanIssueCount: results.length > 0 ? getMean(issueCounts) : null,
  };
}

/** Draws each case as a clip and runs it through the whole pipeline. */
export async function evaluateReferenceCases(
  cases: readonly MocapCase[],
  analyzeClip: AnalyzeClip
): Promise<CaseResult[]> {
  const results: CaseResult[] = [];
  for (const referenceCase of cases) {
    const { setup, window } = referenceCase;
    const videoPath = await referenceCase.renderClip();
    const outcome = await analyzeClip({ videoPath, setup, window, playerPoint: null });
    results.push({ ...referenceCase, ...outcome });
  }
  return results;
}
