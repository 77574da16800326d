import { getPlayerBounds, getVideoRect, WHOLE_FRAME } from './videoGeometry';

import { createPoseFrame } from '~test/pose/createPoseFrame';

const VIEW = { width: 400, height: 400 };
const LANDSCAPE = { width: 1600, height: 800 };
const PORTRAIT = { width: 800, height: 1600 };

test.each([
  ['landscape', LANDSCAPE, { x: 0, y: 100, width: 400, height: 200 }],
  ['portrait', PORTRAIT, { x: 100, y: 0, width: 200, height: 400 }],
])('a whole %s frame is centred in the view', (_name, videoSize, expected) => {
  expect(getVideoRect(VIEW, videoSize, WHOLE_FRAME)).toEqual(expected);
});

test('a zoom makes the focus box fill the view', () => {
  const focusBox = { x: 0.375, y: 0.25, width: 0.25, height: 0.5 };

  expect(getVideoRect(VIEW, LANDSCAPE, focusBox)).toEqual({
    x: -600,
    y: -200,
    width: 1600,
    height: 800,
  });
});

test('a zoom on the corner of the frame leaves no gap', () => {
  const focusBox = { x: -0.05, y: -0.05, width: 0.1, height: 0.5 };

  expect(getVideoRect(VIEW, LANDSCAPE, focusBox)).toMatchObject({ x: 0, y: 0 });
});

test('a zoom on a single point is limited', () => {
  const focusBox = { x: 0.5, y: 0.5, width: 0, height: 0 };

  expect(getVideoRect(VIEW, LANDSCAPE, focusBox).width).toBe(2000);
});

test('the player bounds cover every frame and ignore unreliable joints', () => {
  const bounds = getPlayerBounds([
    createPoseFrame({ nose: { x: 0.4, y: 0.2 }, left_toe: { x: 1, y: 1, confidence: 0.49 } }),
    createPoseFrame({ nose: { x: 0.6, y: 0.6 } }),
  ]);

  expect(bounds.x + bounds.width / 2).toBeCloseTo(0.5);
  expect(bounds.y + bounds.height / 2).toBeCloseTo(0.4);
});

test('the player bounds are the whole frame when no joint is visible', () => {
  expect(getPlayerBounds([createPoseFrame({})])).toEqual(WHOLE_FRAME);
});

test('the player bounds stay inside the frame', () => {
  const frame = createPoseFrame({ nose: { x: 0, y: 0 }, left_toe: { x: 1, y: 1 } });

  expect(getPlayerBounds([frame])).toEqual(WHOLE_FRAME);
});
