import type { HiddenCause } from './types';
import type { Angle, Metric } from '../catalog/types';

const FILM_FROM_THE_SIDE = 'Put the phone at your side, on the side where you meet the ball.';

const ANGLE_REASONS: Record<Angle, Partial<Record<Metric, string>>> = {
  side: {},
  front: {
    weight_transfer: 'From the front, a move toward the net comes straight at the camera.',
  },
  behind: {
    shoulder_turn: 'From behind, the camera cannot tell how far your shoulders turned.',
    weight_transfer: 'From behind, a move toward the net goes straight away from the camera.',
    contact_point: 'From behind, the camera cannot see how far in front you met the ball.',
  },
};

const REASONS: Record<Exclude<HiddenCause, 'angle'>, string> = {
  wrong_hand:
    'The swing looks like it came from your other hand. Correct the paddle hand to have this read.',
  wrong_grip:
    'The swing looks two-handed, and you chose one hand. Correct the hands on the paddle to have this read.',
  wrong_angle:
    'The clip looks filmed from a different angle than the one you chose. Correct the angle, or film again from the one you meant.',
  oblique_view:
    'The phone stood at a diagonal, which mixes forward and sideways movement. Line it up square with you: straight from the side shows the most.',
  camera_motion:
    'The camera seemed to move, or both your feet did, so your movement could not be measured against the court. Rest the phone on a fence or a tripod.',
  clip_starts_late:
    'The clip starts or cuts partway through the swing. Leave a full second before you hit the ball.',
  clip_ends_early:
    'The clip ends or cuts before the swing does. Leave a full second after you hit the ball.',
  legs_out_of_frame:
    'Your legs were out of the frame. Move the phone back until it shows you from head to feet.',
  legs_covered:
    'Your legs were blocked from view or hard to make out. Put the phone where nothing stands between it and your feet.',
  arm_out_of_frame:
    'Your paddle arm left the frame. Move the phone back so that the whole swing fits.',
  arm_covered: `Your paddle arm was behind your body or blurred for too much of the clip. ${FILM_FROM_THE_SIDE} Trimming close to the swing also helps.`,
  upper_body_hidden:
    'Your head or shoulders were out of view. Move the phone back until it shows you from head to feet.',
  ambiguous:
    'This clip could be read either way. Stand the phone level and still, 3 to 4 metres from your side.',
};

/** Returns user-facing text that says what was hidden and where to put the phone next time. */
export function getHiddenReason(metric: Metric, cause: HiddenCause, angle: Angle): string {
  return cause === 'angle'
    ? `${ANGLE_REASONS[angle][metric]} ${FILM_FROM_THE_SIDE}`
    : REASONS[cause];
}
