import { decodeLandmarks } from './decodeLandmarks';

const LEFT_WRIST_INDEX = 15;

interface Options {
  score?: number;
  /** In pixels of the 256 pixel crop. */
  wristX?: number;
  heatmapCell?: { column: number; row: number; logit: number };
}

function createOutputs({ score = 1, wristX = 128, heatmapCell }: Options = {}): Float32Array[] {
  const positions = new Float32Array(195);
  positions.set([wristX, 64, 0, 0], LEFT_WRIST_INDEX * 5);
  const heatmap = new Float32Array(64 * 64 * 39).fill(-30);
  if (heatmapCell) {
    const { column, row, logit } = heatmapCell;
    heatmap[(row * 64 + column) * 39 + LEFT_WRIST_INDEX] = logit;
  }
  const worldPositions = new Float32Array(117);
  worldPositions.set([0.25, -0.5, 0.75], LEFT_WRIST_INDEX * 3);
  return [positions, Float32Array.of(score), new Float32Array(), heatmap, worldPositions];
}

function decodeWrist(options?: Options) {
  return decodeLandmarks(createOutputs(options))?.joints.left_wrist;
}

it('returns null when the pose score is under 0.5', () => {
  expect(decodeLandmarks(createOutputs({ score: 0.49 }))).toBeNull();
});

it('reads the position, the confidence and the world position of a joint', () => {
  expect(decodeWrist()).toMatchObject({
    x: 0.5,
    y: 0.25,
    confidence: 0.5,
    world: { x: 0.25, y: -0.5, z: 0.75 },
  });
});

it('moves a joint onto a nearby heatmap peak', () => {
  expect(decodeWrist({ heatmapCell: { column: 34, row: 15, logit: 4 } })).toMatchObject({
    x: expect.closeTo(34 / 64, 5),
    y: expect.closeTo(15 / 64, 5),
  });
});

it('keeps the regressed position when the peak is under 0.5', () => {
  expect(decodeWrist({ heatmapCell: { column: 34, row: 15, logit: -1 } })).toMatchObject({
    x: 0.5,
    heatmapPeak: expect.closeTo(0.27),
  });
});

it('raises the confidence to a decisive heatmap peak', () => {
  const wrist = decodeWrist({ heatmapCell: { column: 32, row: 16, logit: 2 } });

  expect(wrist?.confidence).toBeCloseTo(0.88);
});

it('keeps the visibility as the confidence when the peak is moderate', () => {
  const wrist = decodeWrist({ heatmapCell: { column: 32, row: 16, logit: 0.5 } });

  expect(wrist?.confidence).toBe(0.5);
});

it('ignores a peak more than three cells away', () => {
  expect(decodeWrist({ heatmapCell: { column: 36, row: 16, logit: 4 } })?.x).toBe(0.5);
});

it('gives a joint outside the crop a heatmap peak of 0', () => {
  expect(decodeWrist({ wristX: 300 })?.heatmapPeak).toBe(0);
});
