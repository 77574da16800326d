import type { Point } from '@sideon/core/pose/types';
import type { StrokeSetup } from '@sideon/core/stroke/types';

export interface SampleClip {
  /** Name of the file in this directory. */
  fileName: string;
  durationMs: number;
  setup: StrokeSetup;
  /** Null when the clip shows no swing. */
  contactMs: number | null;
  /** The faults that the swing was generated with. */
  faultIds: string[];
  /** A point on the player in fractions of the frame, where the clip shows two people. */
  playerPoint?: Point;
}

const FOREHAND_DRIVE: StrokeSetup = {
  shotTypeId: 'forehand_drive',
  angle: 'side',
  hittingHand: 'right',
  isTwoHanded: false,
};
const LEFT_HANDED_DINK: StrokeSetup = {
  ...FOREHAND_DRIVE,
  shotTypeId: 'dink',
  hittingHand: 'left',
};

const SHORT_SWING = { durationMs: 3000, setup: FOREHAND_DRIVE, contactMs: 1600, faultIds: [] };
const NO_SWING = { ...SHORT_SWING, contactMs: null };

/** `npm run generate:clips` renders the files from these entries. */
export const SAMPLE_CLIPS = {
  forehandDriveSide: {
    fileName: 'forehand_drive_side.mp4',
    durationMs: 10_000,
    setup: FOREHAND_DRIVE,
    contactMs: 5000,
    faultIds: ['forehand_drive_rear_weight', 'forehand_drive_long_backswing'],
  },
  dinkSideBefore: {
    ...SHORT_SWING,
    fileName: 'dink_side_before.mp4',
    setup: LEFT_HANDED_DINK,
    faultIds: ['dink_low_knee_flexion', 'dink_long_backswing'],
  },
  dinkSideAfter: { ...SHORT_SWING, fileName: 'dink_side_after.mp4', setup: LEFT_HANDED_DINK },
  serveBehind: {
    ...SHORT_SWING,
    fileName: 'serve_behind.mp4',
    setup: { ...FOREHAND_DRIVE, shotTypeId: 'serve', angle: 'behind' },
  },
  twoPlayers: { ...SHORT_SWING, fileName: 'two_players.mp4', playerPoint: { x: 0.32, y: 0.47 } },
  noSwing: { ...NO_SWING, fileName: 'no_swing.mp4' },
  emptyCourt: { ...NO_SWING, fileName: 'empty_court.mp4' },
  tooShort: { ...NO_SWING, fileName: 'too_short.mp4', durationMs: 500 },
} satisfies Record<string, SampleClip>;

export type SampleClipName = keyof typeof SAMPLE_CLIPS;
