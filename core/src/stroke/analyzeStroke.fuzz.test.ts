import * as fc from 'fast-check';

import { AnalysisError } from './AnalysisError';
import type { StrokeReading } from './types';
import { ANGLES, HANDS, SHOT_TYPE_IDS } from '../catalog/types';

import { createStrokeScene } from '~dev/clipGenerator/scene/createStrokeScene';
import { analyzeTrack, createNoisyTrack } from '~test/analysis/analyzeTrack';
import { editJoints, removePlayer } from '~test/analysis/editTrack';

const timeMs = fc.integer({ min: 0, max: 3000 });
const range = fc
  .tuple(timeMs, fc.integer({ min: 0, max: 1500 }))
  .map(([startMs, durationMs]) => ({ startMs, endMs: startMs + durationMs }));

const damagedClip = fc.record({
  filmed: fc.record({
    shotTypeId: fc.constantFrom(...SHOT_TYPE_IDS),
    angle: fc.constantFrom(...ANGLES),
  }),
  declared: fc.record({
    shotTypeId: fc.constantFrom(...SHOT_TYPE_IDS),
    angle: fc.constantFrom(...ANGLES),
    hittingHand: fc.constantFrom(...HANDS),
    isTwoHanded: fc.boolean(),
  }),
  fps: fc.constantFrom(2, 10, 30),
  noiseMeters: fc.constantFrom(0, 0.03, 0.3),
  missingRange: range,
  hiddenRange: range,
  hiddenPattern: fc.constantFrom(/wrist/, /ankle|knee/, /./),
  selection: fc.option(
    fc.record({ kind: fc.constantFrom('swing' as const, 'frame' as const), tMs: timeMs })
  ),
});

function expectWellFormed({ swing, detectedSwings, measurements, readings }: StrokeReading): void {
  const phasesMs = [swing.readyMs, swing.backswingMs, swing.contactMs, swing.finishMs];
  expect(phasesMs).toEqual([...phasesMs].sort((first, second) => first - second));
  expect(detectedSwings).toContainEqual(swing);
  expect(Object.values(measurements).filter((value) => !Number.isFinite(value ?? 0))).toEqual([]);
  expect(readings.filter(({ visible, value }) => visible === (value === null))).toEqual([]);
}

it('gives a well-formed reading or an AnalysisError for any damaged clip', async () => {
  const property = fc.asyncProperty(damagedClip, async (clip) => {
    const track = createNoisyTrack(createStrokeScene(clip.filmed), clip);
    const hiddenTrack = editJoints(track, clip.hiddenPattern, { confidence: 0 }, clip.hiddenRange);

    await analyzeTrack(
      removePlayer(hiddenTrack, clip.missingRange),
      clip.declared,
      clip.selection
    ).then(expectWellFormed, (error: unknown) => expect(error).toBeInstanceOf(AnalysisError));
  });

  await fc.assert(property, { seed: 1, numRuns: 200 });
});
