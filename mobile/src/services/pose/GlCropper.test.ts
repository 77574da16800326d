import { DETECTOR_INPUT, type InputFormat, LANDMARK_INPUT } from '@sideon/core/pose/inference';

import { GlCropper } from './GlCropper';
import type { DecodedFrame } from './types';

import { createFakeGlContext } from '~test/pose/FakePoseServices';

const REGION = { centerX: 500, centerY: 250, sideLength: 200, rotationRad: 0 };

function createFrame(): DecodedFrame {
  return {
    width: 1000,
    height: 500,
    textureSource: { localUri: 'file:///frame.jpg' },
    release: jest.fn(),
  };
}

function runCrop(
  cropper: GlCropper,
  frame: DecodedFrame,
  format: InputFormat = LANDMARK_INPUT
): Float32Array {
  const tensor = new Float32Array(format.sideLength ** 2 * 3);
  cropper.cropFrame(frame, REGION, format, tensor);
  return tensor;
}

it.each([
  ['landmark', LANDMARK_INPUT, [1, 0, 0.2]],
  ['detector', DETECTOR_INPUT, [1, -1, -0.6]],
])('scales RGB to the range of the %s input and drops alpha', (_, format, expected) => {
  const cropper = new GlCropper(createFakeGlContext([255, 0, 51, 255]));

  expect(runCrop(cropper, createFrame(), format).slice(-3)).toEqual(Float32Array.from(expected));
});

it('passes the origin and the axes of the crop in fractions of the frame', () => {
  const gl = createFakeGlContext();

  runCrop(new GlCropper(gl), createFrame());

  expect(gl.uniform2f.mock.calls.map(([, x, y]) => [x, y])).toEqual([
    [0.4, 0.3],
    [0.2, 0],
    [0, 0.4],
  ]);
});

it('uploads a frame once for several crops', () => {
  const gl = createFakeGlContext();
  const cropper = new GlCropper(gl);
  const frame = createFrame();
  gl.texImage2D.mockClear();

  runCrop(cropper, frame);
  runCrop(cropper, frame);

  expect(gl.texImage2D).toHaveBeenCalledTimes(1);
});

it('reuses the texture of a released frame', () => {
  const gl = createFakeGlContext();
  const cropper = new GlCropper(gl);
  const frame = createFrame();
  runCrop(cropper, frame);
  cropper.releaseFrame(frame);
  gl.createTexture.mockClear();

  runCrop(cropper, createFrame());

  expect(gl.createTexture).not.toHaveBeenCalled();
});

it('throws with the log when the program does not link', () => {
  const gl = createFakeGlContext();
  gl.getProgramParameter.mockReturnValue(false);
  gl.getProgramInfoLog.mockReturnValue('highp is not supported');

  expect(() => new GlCropper(gl)).toThrow('highp is not supported');
});
