import type { Hand, ShotTypeId } from '@sideon/core/catalog/types';
import type { StrokeSetup } from '@sideon/core/stroke/types';
import { getOppositeHand } from '@sideon/core/swing/jointRoles';

import type { Point } from './types';

/** Four to five steps. */
const PHONE_DISTANCE_FEET = 11;
/** A phone in front stands clear of the ball's path. */
const FRONT_CLEARANCE_FEET = 3.5;
/** The middle of a service court. */
const PLAYER_OFFSET_FEET = 4.5;

const FEET_FROM_NET: Record<ShotTypeId, number> = {
  serve: 23.5,
  return: 23.5,
  forehand_drive: 20,
  backhand_drive: 20,
  third_shot_drop: 20,
  dink: 8.5,
  volley: 8.5,
  overhead: 14,
};

/** Returns the side of the player's body on which the ball is met. */
function getBallSide({ shotTypeId, hittingHand }: StrokeSetup): Hand {
  return shotTypeId === 'backhand_drive' ? getOppositeHand(hittingHand) : hittingHand;
}

/**
 * Returns positions in feet from the middle of the net, seen from above. The player hits toward
 * positive x, which puts positive y on their right.
 */
export function getPlacement(setup: StrokeSetup): { player: Point; phone: Point } {
  const sideSign = getBallSide(setup) === 'right' ? 1 : -1;
  const player = { x: -FEET_FROM_NET[setup.shotTypeId], y: sideSign * PLAYER_OFFSET_FEET };
  const phoneByAngle = {
    side: { x: player.x, y: player.y + sideSign * PHONE_DISTANCE_FEET },
    front: { x: player.x + PHONE_DISTANCE_FEET, y: player.y + sideSign * FRONT_CLEARANCE_FEET },
    behind: { x: player.x - PHONE_DISTANCE_FEET, y: player.y },
  };
  return { player, phone: phoneByAngle[setup.angle] };
}

export function describePlacement(setup: StrokeSetup): string {
  const directionByAngle = {
    side: `to your ${getBallSide(setup)}, the side where you meet the ball`,
    front: "in front of you, just clear of the ball's path",
    behind: 'straight behind you',
  };
  return `Prop the phone at hip height, 4 to 5 steps ${directionByAngle[setup.angle]}.`;
}
