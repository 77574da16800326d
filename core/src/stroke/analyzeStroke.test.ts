import { analyzeStroke } from './analyzeStroke';
import { ANGLES, HANDS, SHOT_TYPE_IDS } from '../catalog/types';
import { getMetricsHiddenByAngle } from '../metrics/getMetricsHiddenByAngle';
import { MEASUREMENT_DEFINITIONS } from '../metrics/measurementDefinitions';
import { MEASUREMENT_NAMES } from '../metrics/types';

import { createStrokeScene } from '~dev/clipGenerator/scene/createStrokeScene';
import {
  analyzeScene,
  createNoisyTrack,
  createRequest,
  createTrackExtractor,
  getHiddenMetrics,
  getIssueFaultIds,
} from '~test/analysis/analyzeTrack';
import { swapJoints } from '~test/analysis/editTrack';

const setups = SHOT_TYPE_IDS.flatMap((shotTypeId) =>
  HANDS.flatMap((hittingHand) => ANGLES.map((angle) => ({ shotTypeId, hittingHand, angle })))
);

describe.each(setups)('a sound $hittingHand-handed $shotTypeId from the $angle angle', (setup) => {
  const scene = createStrokeScene(setup);

  it('has contact within 70 ms', async () => {
    const { swing } = await analyzeScene(scene);

    expect(Math.abs(swing.contactMs - scene.swing.contactMs)).toBeLessThanOrEqual(70);
  });

  it('has no issue and no setup mismatch', async () => {
    const stroke = await analyzeScene(scene);

    expect(getIssueFaultIds(stroke, scene.setup)).toEqual([]);
    expect(stroke.setupMismatch).toBeNull();
  });

  it('hides only what the angle hides', async () => {
    expect(getHiddenMetrics(await analyzeScene(scene))).toEqual(
      getMetricsHiddenByAngle(setup.angle)
    );
  });
});

describe.each(SHOT_TYPE_IDS)('a %s', (shotTypeId) => {
  it.each([
    ['right', 'right', 'right'],
    ['right', 'left', 'left'],
    ['left', 'right', 'right'],
    ['left', 'left', 'left'],
  ] as const)(
    'of a %s-hander filmed from their %s goes to the %s',
    async (hittingHand, side, expected) => {
      const scene = createStrokeScene({ shotTypeId, hittingHand, camera: { side } });

      expect((await analyzeScene(scene)).netDirection).toBe(expected);
    }
  );
});

describe('analyzeStroke', () => {
  const scene = createStrokeScene();
  const track = createNoisyTrack(scene);
  const request = createRequest(track, scene.setup);

  it('measures within two margins of the 3D values', async () => {
    const { measurements } = await analyzeScene(scene);

    const inaccurateNames = MEASUREMENT_NAMES.filter((name) => {
      const error = (measurements[name] ?? NaN) - scene.measurements[name];
      return Math.abs(error) > 2 * MEASUREMENT_DEFINITIONS[name].margin;
    });
    expect(inaccurateNames).toEqual([]);
  });

  it('places the phases in order on frames of the track', async () => {
    const { readyMs, backswingMs, contactMs, finishMs } = (await analyzeScene(scene)).swing;

    const phasesMs = [readyMs, backswingMs, contactMs, finishMs];
    expect(track.frames.map(({ tMs }) => tMs).filter((tMs) => phasesMs.includes(tMs))).toEqual(
      phasesMs
    );
  });

  it('refines one range of at most 1.5 s that contains backswing and finish', async () => {
    const extractor = createTrackExtractor(track);

    const { stroke } = await analyzeStroke(extractor, request, null);

    expect(extractor.refinePoseFrames).toHaveBeenCalledTimes(1);
    const [, { startMs, endMs }] = extractor.refinePoseFrames.mock.calls[0];
    expect(endMs - startMs).toBeLessThanOrEqual(1500);
    expect(startMs).toBeLessThanOrEqual(stroke.swing.backswingMs);
    expect(endMs).toBeGreaterThanOrEqual(stroke.swing.finishMs);
  });

  it('does not extract again when it has a stored track', async () => {
    const extractor = createTrackExtractor(track);

    await analyzeStroke(extractor, request, track);

    expect(extractor.extractPoseFrames).not.toHaveBeenCalled();
  });

  it('returns the track with its swapped sides repaired', async () => {
    const swappedTrack = swapJoints(track, /./, { startMs: 1500, endMs: 1650 });

    const analysis = await analyzeStroke(createTrackExtractor(swappedTrack), request, null);

    expect(analysis.track).toEqual(track);
  });

  it('returns a reading that survives JSON serialization', async () => {
    const stroke = await analyzeScene(scene);

    expect(JSON.parse(JSON.stringify(stroke))).toEqual(stroke);
  });
});
