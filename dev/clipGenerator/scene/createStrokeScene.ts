import type { ShotTypeId } from '@sideon/core/catalog/types';
import type { Point3D } from '@sideon/core/pose/types';
import type { StrokeSetup } from '@sideon/core/stroke/types';
import { getOppositeHand } from '@sideon/core/swing/jointRoles';

import { createCamera, type CameraOptions } from './camera';
import { getPaddlePose } from './getPaddlePose';
import { BALL_RADIUS, type OutfitName, type Scene } from './types';
import { findNearestTime } from '../motion/animateSwing';
import { createSwingMotion, type SwingOptions } from '../motion/createSwingMotion';
import { measureSwing, type MeasuredSwing } from '../motion/measureSwing';
import type { Motion } from '../motion/types';

const GRAVITY = 9.81;
/** The player stands in the right-hand service court. */
const CENTER_LINE_OFFSET = 1.2;
/** The ball is shown for this long before and after contact. */
const BALL_FLIGHT_MS = 900;

/** Ball velocity at contact in metres per second. */
type BallVelocity = [forward: number, up: number];

const SHOT_SETTINGS: Record<
  ShotTypeId,
  { netDistance: number; incoming: BallVelocity; outgoing: BallVelocity }
> = {
  serve: { netDistance: 7.2, incoming: [0, -1.5], outgoing: [14, 4] },
  return: { netDistance: 7.2, incoming: [-6, -0.5], outgoing: [13, 3.8] },
  forehand_drive: { netDistance: 6.2, incoming: [-6, -0.5], outgoing: [17, 2.4] },
  backhand_drive: { netDistance: 6.2, incoming: [-6, -0.5], outgoing: [16, 2.4] },
  third_shot_drop: { netDistance: 6.2, incoming: [-5, -1.5], outgoing: [8, 5] },
  dink: { netDistance: 2.6, incoming: [-2.5, -1], outgoing: [3.8, 4] },
  volley: { netDistance: 2.6, incoming: [-11, -2], outgoing: [11, 1] },
  overhead: { netDistance: 4, incoming: [-3, -7], outgoing: [18, -4] },
};

export interface StrokeSceneOptions extends Partial<StrokeSetup> {
  faultIds?: readonly string[];
  /** Distance of each fault past its threshold, in margins. The default is 2. */
  faultSeverity?: number;
  margins?: SwingOptions['margins'];
  /** At least 2.8 s apart. */
  contactTimesMs?: readonly number[];
  durationMs?: number;
  /** A side camera stands on the side where the ball is met, unless `camera.side` is given. */
  camera?: CameraOptions;
  outfit?: OutfitName;
  /** Replaces the generated swing, for example with motion capture. */
  motion?: Motion;
}

/** `swing` and `measurements` are the true 3D values of the first swing. */
export interface StrokeScene extends Scene, MeasuredSwing {
  setup: StrokeSetup;
}

/** By default a sound right-handed forehand drive from the side: 3 s, with contact at 1.6 s. */
export function createStrokeScene(options: StrokeSceneOptions = {}): StrokeScene {
  const { shotTypeId = 'forehand_drive', angle = 'side', hittingHand = 'right' } = options;
  const { isTwoHanded = false, faultIds = [], faultSeverity = 2, outfit = 'coral' } = options;
  const { contactTimesMs = [1600], durationMs = 3000, margins } = options;
  const setup = { shotTypeId, angle, hittingHand, isTwoHanded };
  const motion =
    options.motion ??
    createSwingMotion({ ...setup, faultIds, faultSeverity, margins, contactTimesMs });
  const ballSide = shotTypeId === 'backhand_drive' ? getOppositeHand(hittingHand) : hittingHand;
  const camera = createCamera(angle, {
    side: ballSide,
    ...(shotTypeId === 'overhead' && { distance: 4.6, target: { x: 0, y: 1.25, z: 0.15 } }),
    ...options.camera,
  });
  // The net is drawn behind the player, so it must never stand between them and the camera.
  const netDistance = Math.max(
    SHOT_SETTINGS[shotTypeId].netDistance,
    angle === 'front' ? camera.position.z + 1 : 0
  );

  return {
    setup,
    durationMs,
    ...measureSwing(motion, setup, contactTimesMs[0]),
    getFrame: (tMs) => ({
      camera,
      figures: [{ skeleton: motion(tMs), outfit, paddleHand: hittingHand }],
      ball: getBallPosition(motion, setup, findNearestTime(contactTimesMs, tMs), tMs),
      netPosition: { x: CENTER_LINE_OFFSET, y: 0, z: netDistance },
    }),
  };
}

function getBallPosition(
  motion: Motion,
  { shotTypeId, hittingHand }: StrokeSetup,
  contactMs: number,
  tMs: number
): Point3D | null {
  const offsetMs = tMs - contactMs;
  // A served ball is dropped from the hand, so it has no incoming flight.
  const earliestOffsetMs = shotTypeId === 'serve' ? -150 : -BALL_FLIGHT_MS;
  if (offsetMs < earliestOffsetMs || offsetMs > BALL_FLIGHT_MS) {
    return null;
  }
  const { incoming, outgoing } = SHOT_SETTINGS[shotTypeId];
  const [forwardSpeed, upwardSpeed] = offsetMs < 0 ? incoming : outgoing;
  const { faceCenter } = getPaddlePose(motion(contactMs), hittingHand);
  const seconds = offsetMs / 1000;
  const height = faceCenter.y + upwardSpeed * seconds - (GRAVITY * seconds ** 2) / 2;
  return {
    x: faceCenter.x,
    // Reflecting the parabola at the floor approximates a bounce.
    y: BALL_RADIUS + (height > 0 ? height : 1.6 * Math.tanh(-height / 1.6)),
    z: faceCenter.z + BALL_RADIUS + forwardSpeed * seconds,
  };
}
