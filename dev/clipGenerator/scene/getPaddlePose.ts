import type { Hand } from '@sideon/core/catalog/types';
import { subtractPoints } from '@sideon/core/math/geometry';
import type { Point3D } from '@sideon/core/pose/types';

import { getHipCenter } from '../motion/skeleton';
import type { Skeleton } from '../motion/types';
import { addScaled, getDirection, normalizeVector, UP } from '../vector';

const WRIST_TO_FACE_CENTER = 0.3;

interface PaddlePose {
  /** Unit vector from the wrist along the handle. */
  axis: Point3D;
  faceCenter: Point3D;
}

/** The paddle extends the forearm, tilted up for a high hand and outward for a wide one. */
export function getPaddlePose(skeleton: Skeleton, hand: Hand): PaddlePose {
  const wrist = skeleton[`${hand}_wrist`];
  const offset = subtractPoints(wrist, getHipCenter(skeleton));
  const axis = normalizeVector(
    addScaled(
      getDirection(skeleton[`${hand}_elbow`], wrist),
      [UP, 2.2 * offset.y],
      [{ x: 1, y: 0, z: 0 }, 1.2 * offset.x]
    )
  );
  return { axis, faceCenter: addScaled(wrist, [axis, WRIST_TO_FACE_CENTER]) };
}
