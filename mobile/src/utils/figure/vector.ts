/** Torso lengths toward the net, upward, and toward the side on which the ball is met. */
export type Vector = readonly [forward: number, up: number, side: number];

export function addVectors(a: Vector, b: Vector): Vector {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return addVectors(a, scaleVector(b, -1));
}

export function getLength(vector: Vector): number {
  return Math.hypot(...vector);
}

export function setLength(vector: Vector, length: number): Vector {
  return scaleVector(vector, length / getLength(vector));
}

/** Returns the component of vector that is perpendicular to axis. */
export function getPerpendicularComponent(vector: Vector, axis: Vector): Vector {
  const unitAxis = setLength(axis, 1);
  const parallelLength =
    vector[0] * unitAxis[0] + vector[1] * unitAxis[1] + vector[2] * unitAxis[2];
  return subtractVectors(vector, scaleVector(unitAxis, parallelLength));
}
