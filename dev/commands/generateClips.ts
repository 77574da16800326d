import { createSampleScene } from '../clipGenerator/createSampleScene';
import { renderClip } from '../clipGenerator/renderClip';
import { getSampleClipPath } from '../sampleClips/getSampleClipPath';
import { SAMPLE_CLIPS, type SampleClipName } from '../sampleClips/sampleClips';

async function generateClips(): Promise<void> {
  for (const name of Object.keys(SAMPLE_CLIPS) as SampleClipName[]) {
    const clipPath = getSampleClipPath(SAMPLE_CLIPS[name]);
    await renderClip(createSampleScene(name), clipPath);
    console.log(`Wrote ${clipPath}`);
  }
}

generateClips().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
