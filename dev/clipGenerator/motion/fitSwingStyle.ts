import { clamp, getSum } from '@sideon/core/math/arithmetic';

import type { TrueMeasurements } from './measureSwing';
import type { BodyPose, StrokeControls, SwingStyle } from './types';

export interface MeasurementBound {
  getValue(measurements: TrueMeasurements): number;
  direction: 'below' | 'above';
  limit: number;
  /** Scale of the value, which makes degrees and torso lengths comparable. */
  unit: number;
  /** Relative importance when the bounds cannot all be met. */
  weight: number;
}

/** `step` is a small change that costs the player about the same effort for every control. */
type ControlRange = [minimum: number, maximum: number, step: number];

const POSE_RANGES: Partial<Record<keyof BodyPose, ControlRange>> = {
  wristForward: [-0.9, 0.9, 0.04],
  wristHeight: [-0.3, 1.2, 0.04],
  wristSide: [-0.8, 0.9, 0.04],
  offWristHeight: [0, 1.1, 0.04],
  elbowSwivelDeg: [0, 130, 10],
  shoulderTurnDeg: [-110, 110, 4],
  leanForwardDeg: [-25, 75, 2],
  leanSideDeg: [-55, 55, 2],
  kneeFlexionDeg: [2, 100, 5],
  hipForward: [-0.22, 0.22, 0.015],
};
const STROKE_RANGES: Partial<Record<keyof StrokeControls, ControlRange>> = {
  stanceWidth: [0.16, 0.9, 0.03],
  strideLength: [-0.8, 0.8, 0.03],
  travel: [-1.2, 2.2, 0.03],
  kneeFlexionScale: [0.05, 1.4, 0.2],
  followThroughScale: [0.3, 1.2, 0.06],
};

const MAX_ITERATIONS = 40;
/** No control moves by more than this many steps before the gradient is computed again. */
const MAX_STEPS_PER_ITERATION = 5;
/** The search aims this many units inside a bound, so that it ends on the right side of it. */
const OVERSHOOT_UNITS = 0.15;

interface StyleControl {
  group: keyof SwingStyle;
  name: string;
  range: ControlRange;
}

const STYLE_CONTROLS: StyleControl[] = [
  ...(['ready', 'backswing', 'contact', 'finish'] as const).flatMap((group) =>
    Object.entries(POSE_RANGES).map(([name, range]) => ({ group, name, range }))
  ),
  ...Object.entries(STROKE_RANGES).map(([name, range]) => ({
    group: 'stroke' as const,
    name,
    range,
  })),
];

/**
 * Changes a style as little as possible until its measurements are within the bounds, by gradient
 * descent on the squared violations. When the bounds conflict it returns the best compromise.
 */
export function fitSwingStyle(
  initialStyle: SwingStyle,
  bounds: MeasurementBound[],
  measure: (style: SwingStyle) => TrueMeasurements
): SwingStyle {
  const getViolations = (style: SwingStyle): number[] => {
    const measurements = measure(style);
    return bounds.map(({ getValue, direction, limit, unit }) => {
      const excess = (getValue(measurements) - limit) / unit;
      return direction === 'below' ? excess : -excess;
    });
  };

  let style = initialStyle;
  let best = { style, cost: Infinity };
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const violations = getViolations(style);
    const cost = getSum(violations.map((value, i) => bounds[i].weight * Math.max(value, 0) ** 2));
    if (cost < best.cost) {
      best = { style, cost };
    }
    if (cost === 0) {
      break;
    }
    const jacobian = STYLE_CONTROLS.map((control) =>
      getSlopes(style, control, violations, getViolations)
    );
    const stepCounts = solveLinearizedBounds(style, violations, jacobian, bounds);
    style = STYLE_CONTROLS.reduce(
      (next, control, i) => moveControl(next, control, stepCounts[i]),
      style
    );
  }
  return best.style;
}

/** Change of each violation per step of the control. */
function getSlopes(
  style: SwingStyle,
  control: StyleControl,
  violations: number[],
  getViolations: (style: SwingStyle) => number[]
): number[] {
  const stepCount = getStepLimits(style, control).maximum >= 1 ? 1 : -1;
  return getViolations(moveControl(style, control, stepCount)).map(
    (violation, index) => (violation - violations[index]) / stepCount
  );
}

/** Projects onto each violated bound in turn (the Kaczmarz method); returns steps per control. */
function solveLinearizedBounds(
  style: SwingStyle,
  violations: number[],
  jacobian: number[][],
  bounds: MeasurementBound[]
): number[] {
  const limits = STYLE_CONTROLS.map((control) => getStepLimits(style, control));
  let stepCounts = STYLE_CONTROLS.map(() => 0);
  for (let pass = 0; pass < 30; pass++) {
    for (const [boundIndex, bound] of bounds.entries()) {
      const gradient = jacobian.map((slopes) => slopes[boundIndex]);
      const predicted = violations[boundIndex] + getSum(gradient.map((g, i) => g * stepCounts[i]));
      const excess = Math.max(predicted + OVERSHOOT_UNITS, 0);
      const gain = (bound.weight * excess) / (getSum(gradient.map((slope) => slope ** 2)) + 0.01);
      stepCounts = stepCounts.map((count, i) =>
        clamp(count - gain * gradient[i], limits[i].minimum, limits[i].maximum)
      );
    }
  }
  return stepCounts;
}

function getStepLimits(
  style: SwingStyle,
  control: StyleControl
): { minimum: number; maximum: number } {
  const [minimum, maximum, step] = control.range;
  const value = getControlValue(style, control);
  return {
    minimum: Math.max((minimum - value) / step, -MAX_STEPS_PER_ITERATION),
    maximum: Math.min((maximum - value) / step, MAX_STEPS_PER_ITERATION),
  };
}

function getControlValue(style: SwingStyle, { group, name }: StyleControl): number {
  const values: Record<string, number> = { ...style[group] };
  return values[name];
}

function moveControl(style: SwingStyle, control: StyleControl, stepCount: number): SwingStyle {
  const value = getControlValue(style, control) + stepCount * control.range[2];
  return { ...style, [control.group]: { ...style[control.group], [control.name]: value } };
}
