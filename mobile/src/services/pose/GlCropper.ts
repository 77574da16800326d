import { type InputFormat, LANDMARK_INPUT } from '@sideon/core/pose/inference';
import { mapCropToFrame } from '@sideon/core/pose/regions';
import type { Region } from '@sideon/core/pose/types';

import type { GlContext, GlHandle } from './GlContext';
import { CORNER_COUNT, type CropUniforms, installCropProgram } from './cropProgram';
import type { DecodedFrame } from './types';

/** The detector's smaller input uses a corner of the same framebuffer. */
const FRAMEBUFFER_SIDE_LENGTH = LANDMARK_INPUT.sideLength;
const RGBA_CHANNEL_COUNT = 4;

function writeTensor(pixels: Uint8Array, minValue: number, tensor: Float32Array): void {
  const scale = (1 - minValue) / 255;
  const { length } = tensor;
  for (let target = 0, source = 0; target < length; target += 3, source += RGBA_CHANNEL_COUNT) {
    tensor[target] = pixels[source] * scale + minValue;
    tensor[target + 1] = pixels[source + 1] * scale + minValue;
    tensor[target + 2] = pixels[source + 2] * scale + minValue;
  }
}

/**
 * Crops, rotates and scales frames into model inputs on the GPU. Only the constructor and
 * cropFrame issue GL calls. Destroying the context frees everything that they create.
 */
export class GlCropper {
  private readonly uniforms: CropUniforms;
  private readonly pixels = new Uint8Array(FRAMEBUFFER_SIDE_LENGTH ** 2 * RGBA_CHANNEL_COUNT);
  private readonly texturesByFrame = new Map<DecodedFrame, GlHandle>();
  private readonly idleTextures: GlHandle[] = [];

  constructor(private readonly gl: GlContext) {
    this.uniforms = installCropProgram(gl);
    const side = FRAMEBUFFER_SIDE_LENGTH;
    const target = this.createTexture();
    gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, side, side, 0, gl.RGBA, gl.UNSIGNED_BYTE, null);
    gl.bindFramebuffer(gl.FRAMEBUFFER, gl.createFramebuffer());
    gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, target, 0);
  }

  /** Fills tensor with the region of the frame. The frame is uploaded on its first crop only. */
  cropFrame(frame: DecodedFrame, region: Region, format: InputFormat, tensor: Float32Array): void {
    const { gl, uniforms } = this;
    const { width, height } = frame;
    const origin = mapCropToFrame({ x: 0, y: 0 }, region);
    const topRight = mapCropToFrame({ x: 1, y: 0 }, region);
    const bottomLeft = mapCropToFrame({ x: 0, y: 1 }, region);

    this.bindFrame(frame);
    gl.uniform2f(uniforms.origin, origin.x / width, origin.y / height);
    gl.uniform2f(uniforms.xAxis, (topRight.x - origin.x) / width, (topRight.y - origin.y) / height);
    gl.uniform2f(
      uniforms.yAxis,
      (bottomLeft.x - origin.x) / width,
      (bottomLeft.y - origin.y) / height
    );
    gl.uniform1f(uniforms.borderBrightness, format.hasBlackBorder ? 0 : 1);
    gl.viewport(0, 0, format.sideLength, format.sideLength);
    gl.drawArrays(gl.TRIANGLE_STRIP, 0, CORNER_COUNT);
    // Uploading and reading both start at row 0, so the tensor is top row first without a flip.
    gl.readPixels(
      0,
      0,
      format.sideLength,
      format.sideLength,
      gl.RGBA,
      gl.UNSIGNED_BYTE,
      this.pixels
    );
    writeTensor(this.pixels, format.minValue, tensor);
  }

  /** Makes the frame's texture available to another frame. */
  releaseFrame(frame: DecodedFrame): void {
    const texture = this.texturesByFrame.get(frame);
    if (texture) {
      this.texturesByFrame.delete(frame);
      this.idleTextures.push(texture);
    }
  }

  private bindFrame(frame: DecodedFrame): void {
    const { gl } = this;
    const uploadedTexture = this.texturesByFrame.get(frame);
    const texture = uploadedTexture ?? this.idleTextures.pop() ?? this.createTexture();
    gl.bindTexture(gl.TEXTURE_2D, texture);
    if (!uploadedTexture) {
      gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, frame.textureSource);
      this.texturesByFrame.set(frame, texture);
    }
  }

  private createTexture(): GlHandle {
    const { gl } = this;
    const texture = gl.createTexture();
    gl.bindTexture(gl.TEXTURE_2D, texture);
    // Frames have no mipmaps and are not a power of two in size.
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
    return texture;
  }
}
