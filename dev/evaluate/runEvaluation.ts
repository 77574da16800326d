import { readFileSync } from 'node:fs';
import path from 'node:path';

import { evaluateConsistency, type VariantResult } from './evaluateConsistency';
import {
  evaluateFootage,
  getContactErrorMs,
  getReadableMetricCount,
  scoreFootage,
  type FootageScores,
} from './evaluateFootage';
import { evaluateReferenceCases, scoreCases, type CaseScores } from './evaluateReferenceCases';
import { getCachedJson, hashContent } from './jsonCache';
import { evaluateKeypoints } from './keypoints/evaluateKeypoints';
import type { KeypointScores } from './keypoints/scoreKeypoints';
import { listGeneratedCases, listMocapCases } from './mocapCases';
import type { AnalyzeClip } from './openClipAnalyzer';
import { countRatio, type Ratio } from './ratio';
import { scoreMeasurements, type MeasurementScores } from './scoreFaults';

interface ClipSummary {
  fileName: string;
  errorCode: string | null;
  contactErrorMs: number | null;
  readableMetricCount: number;
  issueFaultIds: string[];
}

export interface Evaluation {
  keypoints: KeypointScores;
  footage: FootageScores;
  consistentVariants: Ratio;
  mocap: Record<'all' | 'heldOut' | 'highPerformance' | 'regular', CaseScores>;
  generated: CaseScores;
  /** Motion capture and generated swings together. */
  measurements: MeasurementScores[];
  clips: ClipSummary[];
  variants: VariantResult[];
}

function getKeypointScores(dataDirectory: string, cacheDirectory: string): Promise<KeypointScores> {
  const labels = readFileSync(path.join(dataDirectory, 'ground-truth', 'keypoints', 'labels.json'));
  return getCachedJson(path.join(cacheDirectory, `keypoints_${hashContent(labels)}.json`), () =>
    evaluateKeypoints(dataDirectory)
  );
}

export async function runEvaluation(
  dataDirectory: string,
  cacheDirectory: string,
  analyzeClip: AnalyzeClip,
  seed: number
): Promise<Evaluation> {
  const keypoints = await getKeypointScores(dataDirectory, cacheDirectory);
  const footage = await evaluateFootage(dataDirectory, analyzeClip);
  const variants = await evaluateConsistency(footage, analyzeClip);
  const mocap = await evaluateReferenceCases(listMocapCases(dataDirectory), analyzeClip);
  const generated = await evaluateReferenceCases(listGeneratedCases(seed), analyzeClip);

  return {
    keypoints,
    footage: scoreFootage(footage),
    consistentVariants: countRatio(variants, ({ isConsistent }) => isConsistent),
    mocap: {
      all: scoreCases(mocap),
      heldOut: scoreCases(mocap.filter(({ split }) => split === 'heldOut')),
      highPerformance: scoreCases(
        mocap.filter(({ skillLevel }) => skillLevel === 'high_performance')
      ),
      regular: scoreCases(mocap.filter(({ skillLevel }) => skillLevel === 'regular')),
    },
    generated: scoreCases(generated),
    measurements: scoreMeasurements([...mocap, ...generated]),
    clips: footage.map((result) => ({
      fileName: result.clip.fileName,
      errorCode: result.errorCode,
      contactErrorMs: getContactErrorMs(result),
      readableMetricCount: getReadableMetricCount(result),
      issueFaultIds: result.issueFaultIds,
    })),
    variants,
  };
}
