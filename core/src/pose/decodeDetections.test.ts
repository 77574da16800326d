import { decodeDetections } from './decodeDetections';

const ANCHOR_COUNT = 2254;
/** With this crop one unit of the model's output is one pixel of the frame. */
const CROP = { centerX: 112, centerY: 112, sideLength: 224, rotationRad: 0 };

interface Row {
  anchorIndex: number;
  logit?: number;
  hipOffsetX?: number;
}

function createOutputs(...rows: Row[]): Float32Array[] {
  const values = new Float32Array(ANCHOR_COUNT * 12);
  const logits = new Float32Array(ANCHOR_COUNT).fill(-10);
  for (const { anchorIndex, logit = 3, hipOffsetX = 0 } of rows) {
    values.set([0, 0, 20, 20, hipOffsetX, 0, hipOffsetX, -40], anchorIndex * 12);
    logits[anchorIndex] = logit;
  }
  return [values, logits];
}

it.each([
  { anchorIndex: 0, x: 4, y: 4 },
  { anchorIndex: 58, x: 12, y: 12 },
  { anchorIndex: 1568, x: 8, y: 8 },
  { anchorIndex: 1966, x: 48, y: 16 },
  { anchorIndex: 2253, x: 208, y: 208 },
])('places anchor $anchorIndex at $x, $y', ({ anchorIndex, x, y }) => {
  const [{ region }] = decodeDetections(createOutputs({ anchorIndex }), CROP);

  expect(region).toMatchObject({ centerX: expect.closeTo(x), centerY: expect.closeTo(y) });
});

it('ignores a row with a low score', () => {
  expect(decodeDetections(createOutputs({ anchorIndex: 0, logit: -2 }), CROP)).toEqual([]);
});

it('averages rows whose face boxes overlap', () => {
  const outputs = createOutputs({ anchorIndex: 0 }, { anchorIndex: 1, hipOffsetX: 10 });

  expect(decodeDetections(outputs, CROP)).toMatchObject([
    { region: { centerX: expect.closeTo(9) } },
  ]);
});

it('keeps rows whose face boxes are apart as separate people', () => {
  const outputs = createOutputs({ anchorIndex: 0 }, { anchorIndex: 40 });

  expect(decodeDetections(outputs, CROP)).toHaveLength(2);
});
