import { getOppositeHand } from '@sideon/core/swing/jointRoles';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { FootageResult } from './evaluateFootage';
import type { FootageClip } from './footageClips';
import { hashContent, writeCacheFile } from './jsonCache';
import type { AnalyzeClip, Clip } from './openClipAnalyzer';
import type * as VariantPage from './variantPage';
import { openBrowserModule } from '../harness/openBrowserModule';

const VARIANT_DIRECTORY = path.join(__dirname, '../../.cache/variants');

const VARIANTS: Record<string, VariantPage.VideoVariant> = {
  mirrored: { isMirrored: true, fps: null },
  '24fps': { isMirrored: false, fps: 24 },
  '30fps': { isMirrored: false, fps: 30 },
  '60fps': { isMirrored: false, fps: 60 },
};

export interface VariantResult {
  fileName: string;
  variant: string;
  issueFaultIds: string[];
  /** True when the variant and the original are both analyzed, with the same issues. */
  isConsistent: boolean;
}

async function getVariantPath(videoPath: string, variantName: string): Promise<string> {
  const hash = hashContent(readFileSync(videoPath));
  const fileName = `${path.parse(videoPath).name}_${variantName}_${hash}.mp4`;
  const variantPath = path.join(VARIANT_DIRECTORY, fileName);
  if (!existsSync(variantPath)) {
    const { call, createFileUrl, close } = await openBrowserModule<typeof VariantPage>(
      path.join(__dirname, 'variantPage.ts')
    );
    try {
      const videoUrl = await createFileUrl(videoPath);
      const base64 = await call('encodeVariant', videoUrl, VARIANTS[variantName]);
      await writeCacheFile(variantPath, Buffer.from(base64, 'base64'));
    } finally {
      await close();
    }
  }
  return variantPath;
}

async function createVariantClip(clip: FootageClip, variantName: string): Promise<Clip> {
  const { setup, window, playerPoint } = clip;
  const videoPath = await getVariantPath(clip.videoPath, variantName);
  if (!VARIANTS[variantName].isMirrored) {
    return { videoPath, setup, window, playerPoint };
  }
  return {
    videoPath,
    setup: { ...setup, hittingHand: getOppositeHand(setup.hittingHand) },
    window,
    playerPoint: playerPoint && { ...playerPoint, x: 1 - playerPoint.x },
  };
}

/** Re-encodes each side clip mirrored and at three frame rates, and analyzes every copy afresh. */
export async function evaluateConsistency(
  footageResults: readonly FootageResult[],
  analyzeClip: AnalyzeClip
): Promise<VariantResult[]> {
  const results: VariantResult[] = [];
  for (const original of footageResults.filter(({ clip }) => clip.filmedAngle === 'side')) {
    for (const variant of Object.keys(VARIANTS)) {
      const { stroke, issueFaultIds } = await analyzeClip(
        await createVariantClip(original.clip, variant)
      );
      const isConsistent =
        stroke !== null &&
        original.stroke !== null &&
        issueFaultIds.join() === original.issueFaultIds.join();
      results.push({ fileName: original.clip.fileName, variant, issueFaultIds, isConsistent });
    }
  }
  return results;
}
