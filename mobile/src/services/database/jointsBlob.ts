import { JOINT_NAMES, type TrackedJoint } from '@sideon/core/pose/types';

/** x, y, confidence, heatmapPeak, world.x, world.y, world.z. */
const VALUES_PER_JOINT = 7;

/**
 * Packs the joints in JOINT_NAMES order as 64-bit floats, little-endian as on every phone. The
 * width is lossless, so a re-run from stored frames measures exactly what the first run measured.
 */
export function encodeJoints(joints: TrackedJoint[]): Uint8Array | null {
  if (joints.length === 0) {
    return null;
  }
  const values = new Float64Array(joints.length * VALUES_PER_JOINT);
  joints.forEach(({ x, y, confidence, heatmapPeak, world }, jointIndex) => {
    values.set(
      [x, y, confidence, heatmapPeak, world.x, world.y, world.z],
      jointIndex * VALUES_PER_JOINT
    );
  });
  return new Uint8Array(values.buffer);
}

export function decodeJoints(blob: Uint8Array | null): TrackedJoint[] {
  if (blob === null) {
    return [];
  }
  // The copy starts at offset 0 of its own buffer, as Float64Array's alignment requires.
  const values = new Float64Array(new Uint8Array(blob).buffer);
  return JOINT_NAMES.map((name, jointIndex) => {
    const offset = jointIndex * VALUES_PER_JOINT;
    return {
      name,
      x: values[offset],
      y: values[offset + 1],
      confidence: values[offset + 2],
      heatmapPeak: values[offset + 3],
      world: { x: values[offset + 4], y: values[offset + 5], z: values[offset + 6] },
    };
  });
}
