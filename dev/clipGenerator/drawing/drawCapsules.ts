import { clamp } from '@sideon/core/math/arithmetic';
import type { Box, Point3D } from '@sideon/core/pose/types';

import type { Capsule, DrawingContext } from './types';
import { projectPoint } from '../scene/camera';
import type { Camera } from '../scene/types';
import { normalizeVector } from '../vector';

/** Capsules are rasterized at this multiple of the frame's resolution, which smooths the edges. */
const SUPERSAMPLING = 2;
/** Surfaces closer in depth than this, in metres, share their shading, so joints show no crease. */
const BLEND_DEPTH = 0.02;
const MIN_DEPTH = 0.5;
/** Direction toward the light along the camera's axes: above, to the left and in front. */
const LIGHT = normalizeVector({ x: -0.45, y: -0.6, z: -0.66 });
const AMBIENT_BRIGHTNESS = 0.52;
const DIFFUSE_BRIGHTNESS = 0.56;
const FLAT_BRIGHTNESS = 0.96;

/** A capsule in supersampled pixels; z stays in metres. */
interface ProjectedCapsule extends Capsule {
  pixelsPerMeter: number;
}

interface Raster {
  box: Box;
  image: ImageData;
  depths: Float32Array;
  brightness: Float32Array;
}

/** Draws shaded capsules with a depth buffer, which a 2D canvas lacks. */
export function drawCapsules(context: DrawingContext, camera: Camera, capsules: Capsule[]): void {
  const projectedCapsules = capsules
    .map((capsule) => projectCapsule(camera, capsule))
    .filter(({ start, end }) => Math.min(start.z, end.z) > MIN_DEPTH);
  const box = getVisibleBox(projectedCapsules, camera);
  if (box.width <= 0 || box.height <= 0) {
    return;
  }

  const pixelCount = box.width * box.height;
  const raster: Raster = {
    box,
    image: new ImageData(box.width, box.height),
    depths: new Float32Array(pixelCount).fill(Infinity),
    brightness: new Float32Array(pixelCount),
  };
  for (const capsule of projectedCapsules) {
    rasterizeCapsule(raster, capsule, getVisibleBox([capsule], camera));
  }
  applyBrightness(raster);

  const layer = new OffscreenCanvas(box.width, box.height);
  getDrawingContext(layer).putImageData(raster.image, 0, 0);
  context.save();
  context.scale(1 / SUPERSAMPLING, 1 / SUPERSAMPLING);
  context.drawImage(layer, box.x, box.y);
  context.restore();
}

export function getDrawingContext(canvas: OffscreenCanvas): DrawingContext {
  // willReadFrequently selects the CPU rasterizer, which is faster than an emulated GPU.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`No 2D context for a canvas of ${canvas.width}x${canvas.height} pixels.`);
  }
  return context;
}

function projectCapsule(camera: Camera, capsule: Capsule): ProjectedCapsule {
  const [start, end] = [capsule.start, capsule.end].map((point): Point3D => {
    const { x, y, z } = projectPoint(camera, point);
    return { x: x * SUPERSAMPLING, y: y * SUPERSAMPLING, z };
  });
  const focalLength = camera.focalLengthPx * SUPERSAMPLING;
  return {
    ...capsule,
    start,
    end,
    startRadius: (capsule.startRadius * focalLength) / start.z,
    endRadius: (capsule.endRadius * focalLength) / end.z,
    pixelsPerMeter: (2 * focalLength) / (start.z + end.z),
  };
}

function getVisibleBox(capsules: ProjectedCapsule[], { frameSize }: Camera): Box {
  const getRange = (axis: 'x' | 'y', frameLength: number): [number, number] => {
    const edges = capsules.flatMap(({ start, end, startRadius, endRadius }) => [
      start[axis] - startRadius,
      start[axis] + startRadius,
      end[axis] - endRadius,
      end[axis] + endRadius,
    ]);
    const minimum = Math.max(Math.floor(Math.min(...edges)), 0);
    const maximum = Math.min(Math.ceil(Math.max(...edges)), frameLength * SUPERSAMPLING);
    return [minimum, maximum - minimum];
  };
  const [x, width] = getRange('x', frameSize.width);
  const [y, height] = getRange('y', frameSize.height);
  return { x, y, width, height };
}

function rasterizeCapsule(raster: Raster, capsule: ProjectedCapsule, box: Box): void {
  const { start, end, startRadius, endRadius, pixelsPerMeter } = capsule;
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const screenLength = Math.max(Math.hypot(deltaX, deltaY), 1e-6);
  const depthLength = (end.z - start.z) * pixelsPerMeter;
  const depthSlope = depthLength / Math.hypot(screenLength, depthLength);

  for (let y = box.y; y < box.y + box.height; y++) {
    for (let x = box.x; x < box.x + box.width; x++) {
      // Of the spheres that make up the capsule, find the one whose surface is nearest here.
      const along = ((x - start.x) * deltaX + (y - start.y) * deltaY) / screenLength;
      const across = ((x - start.x) * deltaY - (y - start.y) * deltaX) / screenLength;
      const radius = startRadius + (endRadius - startRadius) * clamp(along / screenLength, 0, 1);
      if (Math.abs(across) >= radius) {
        continue;
      }
      const halfChord = Math.sqrt(radius * radius - across * across);
      const fraction = clamp((along - halfChord * depthSlope) / screenLength, 0, 1);
      const normalX = (x - start.x - deltaX * fraction) / radius;
      const normalY = (y - start.y - deltaY * fraction) / radius;
      const squaredNormalZ = 1 - normalX * normalX - normalY * normalY;
      if (squaredNormalZ <= 0) {
        continue;
      }
      const normalZ = -Math.sqrt(squaredNormalZ);
      const depth = start.z + (end.z - start.z) * fraction + (normalZ * radius) / pixelsPerMeter;
      const incidence = normalX * LIGHT.x + normalY * LIGHT.y + normalZ * LIGHT.z;
      const pixelIndex = (y - raster.box.y) * raster.box.width + (x - raster.box.x);
      writePixel(raster, pixelIndex, capsule, depth, incidence);
    }
  }
}

function writePixel(
  { image, depths, brightness }: Raster,
  pixelIndex: number,
  { color, isFlat }: Capsule,
  depth: number,
  incidence: number
): void {
  const surfaceBrightness = isFlat
    ? FLAT_BRIGHTNESS
    : AMBIENT_BRIGHTNESS + DIFFUSE_BRIGHTNESS * (0.5 + 0.5 * incidence) ** 2;
  const weight = clamp(0.5 + (depths[pixelIndex] - depth) / (2 * BLEND_DEPTH), 0, 1);
  brightness[pixelIndex] += (surfaceBrightness - brightness[pixelIndex]) * weight;
  if (depth < depths[pixelIndex]) {
    depths[pixelIndex] = depth;
    image.data[4 * pixelIndex] = color[0];
    image.data[4 * pixelIndex + 1] = color[1];
    image.data[4 * pixelIndex + 2] = color[2];
    image.data[4 * pixelIndex + 3] = 255;
  }
}

function applyBrightness({ image, brightness }: Raster): void {
  for (let pixelIndex = 0; pixelIndex < brightness.length; pixelIndex++) {
    if (brightness[pixelIndex] > 0) {
      image.data[4 * pixelIndex] *= brightness[pixelIndex];
      image.data[4 * pixelIndex + 1] *= brightness[pixelIndex];
      image.data[4 * pixelIndex + 2] *= brightness[pixelIndex];
    }
  }
}
