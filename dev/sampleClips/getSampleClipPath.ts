import path from 'node:path';

import type { SampleClip } from './sampleClips';

export function getSampleClipPath({ fileName }: SampleClip): string {
  return path.join(__dirname, fileName);
}
