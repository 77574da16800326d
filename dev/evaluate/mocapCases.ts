import { getFault } from '@sideon/core/catalog/catalog';
import { FAULT_RULES } from '@sideon/core/catalog/faultRules';
import { ANGLES, type Angle, type Hand, type ShotTypeId } from '@sideon/core/catalog/types';
import { findMaximum } from '@sideon/core/math/statistics';
import type { Measurements } from '@sideon/core/metrics/types';
import type { PoseTrack, TimeRange } from '@sideon/core/pose/types';
import type { StrokeSetup } from '@sideon/core/stroke/types';
import { getOppositeHand } from '@sideon/core/swing/jointRoles';
import type { Swing } from '@sideon/core/swing/types';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { readMocapRecording, type MocapRecording } from './mocapRecording';
import { REFERENCE_MARGINS } from './referenceMargins';
import { createPoseTrack } from '../clipGenerator/createPoseTrack';
import { createRandom } from '../clipGenerator/createRandom';
import { measureSwing } from '../clipGenerator/motion/measureSwing';
import { getHipCenter, mirrorMotion, transformMotion } from '../clipGenerator/motion/skeleton';
import { SWING_STYLES } from '../clipGenerator/motion/swingStyles';
import type { Motion } from '../clipGenerator/motion/types';
import { getCachedClip } from '../clipGenerator/renderClip';
import type { CameraOptions } from '../clipGenerator/scene/camera';
import {
  createStrokeScene,
  type StrokeSceneOptions,
} from '../clipGenerator/scene/createStrokeScene';
import { getPlayerMotion } from '../clipGenerator/scene/sceneEffects';
import type { OutfitName } from '../clipGenerator/scene/types';

const CONTACT_MS = 1200;
const CLIP_DURATION_MS = 2000;
/** The recordings' frames within 0.4 s of a swing. */
const OVERHEAD_SEARCH_OFFSETS_MS = Array.from({ length: 41 }, (_, index) => 20 * index - 400);
/** Swings taken from each recording. Most faults are read from the side. */
const SWING_COUNTS: Record<Angle, number> = { side: 2, front: 1, behind: 1 };
const OUTFITS: OutfitName[] = ['coral', 'lime', 'white'];
/** Every fourth recording or fault is mirrored into a left-handed stroke. */
const LEFT_HANDED_INTERVAL = 4;
/** Every third player, in alphabetical order, is held out. */
const HELD_OUT_INTERVAL = 3;

/** A tennis serve is hit overhead, unlike a pickleball serve. */
const SHOT_TYPES_BY_STROKE: Record<MocapRecording['stroke'], ShotTypeId> = {
  forehand: 'forehand_drive',
  backhand: 'backhand_drive',
  forehand_volley: 'volley',
  backhand_volley: 'volley',
  serve: 'overhead',
  smash: 'overhead',
};

/** One swing from one camera, with its true 3D values. */
export interface MocapCase {
  id: string;
  skillLevel: MocapRecording['skillLevel'] | 'generated';
  /** Constants may be chosen on the development split only. */
  split: 'development' | 'heldOut';
  setup: StrokeSetup;
  window: TimeRange;
  trueSwing: Swing;
  trueMeasurements: Measurements;
  /** Returns the path of the drawn clip, which is cached. */
  renderClip(): Promise<string>;
  /** Returns the track of a perfect pose model. */
  projectTrack(): PoseTrack;
}

type CaseLabels = Pick<MocapCase, 'id' | 'skillLevel' | 'split'>;

/** Swings of the recordings in ground-truth/mocap, side views first. */
export function listMocapCases(dataDirectory: string): MocapCase[] {
  const mocapDirectory = path.join(dataDirectory, 'ground-truth', 'mocap');
  const recordings = readdirSync(mocapDirectory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => readMocapRecording(path.join(mocapDirectory, fileName)));
  const players = [...new Set(recordings.map(({ player }) => player))].sort();

  return ANGLES.flatMap((angle) =>
    recordings.flatMap((recording, recordingIndex) => {
      const { stroke, player, skillLevel } = recording;
      const hittingHand = getHittingHand(recordingIndex);
      const split = getSplit(players.indexOf(player));
      return listContactTimes(recording)
        .slice(0, SWING_COUNTS[angle])
        .map((contactMs, swingIndex) =>
          createCase(
            { id: `${stroke}_${player}_${swingIndex}_${angle}`, skillLevel, split },
            {
              shotTypeId: SHOT_TYPES_BY_STROKE[stroke],
              angle,
              hittingHand,
              isTwoHanded: stroke === 'backhand',
              motion: extractSwing(recording.motion, contactMs, hittingHand),
              camera: {
                side: stroke.startsWith('backhand') ? getOppositeHand(hittingHand) : hittingHand,
              },
            },
            SWING_STYLES[SHOT_TYPES_BY_STROKE[stroke]].stroke.paddleLagMs
          )
        );
    })
  );
}

/**
 * One generated swing for each fault, filmed from the angle that reveals it. Each seed gives other
 * camera positions, outfits and hands; 0 gives the clips on which the analysis was developed.
 */
export function listGeneratedCases(seed: number): MocapCase[] {
  return FAULT_RULES.map(({ faultId, shotTypeId }, faultIndex) =>
    createCase(
      {
        id: seed === 0 ? faultId : `${seed}_${faultId}`,
        skillLevel: 'generated',
        split: getSplit(faultIndex),
      },
      {
        shotTypeId,
        angle: getFault(faultId).revealingAngle,
        hittingHand: getHittingHand(faultIndex + seed),
        faultIds: [faultId],
        margins: REFERENCE_MARGINS,
      }
    )
  );
}

function getHittingHand(index: number): Hand {
  return (index + 1) % LEFT_HANDED_INTERVAL === 0 ? 'left' : 'right';
}

function getSplit(index: number): MocapCase['split'] {
  return (index + 1) % HELD_OUT_INTERVAL === 0 ? 'heldOut' : 'development';
}

/** The recordings have no ball: a swing is timed by its wrist's top speed or, overhead, height. */
function listContactTimes({ stroke, swingTimesMs, durationMs, motion }: MocapRecording): number[] {
  const findHighestWrist = (swingMs: number): number =>
    findMaximum(
      OVERHEAD_SEARCH_OFFSETS_MS.map((offsetMs) => swingMs + offsetMs),
      (tMs) => motion(tMs).right_wrist.y
    );
  return swingTimesMs
    .map((tMs) => (SHOT_TYPES_BY_STROKE[stroke] === 'overhead' ? findHighestWrist(tMs) : tMs))
    .filter((tMs) => tMs >= CONTACT_MS && tMs - CONTACT_MS + CLIP_DURATION_MS <= durationMs);
}

/** Moves a swing so that contact happens at CONTACT_MS with the hips above the origin. */
function extractSwing(motion: Motion, contactMs: number, hittingHand: Hand): Motion {
  const { x, z } = getHipCenter(motion(contactMs));
  const swing = transformMotion((tMs) => motion(tMs - CONTACT_MS + contactMs), { x: -x, z: -z });
  return hittingHand === 'right' ? swing : mirrorMotion(swing);
}

/** The true contact is `contactLagMs` after CONTACT_MS. */
function createCase(labels: CaseLabels, options: StrokeSceneOptions, contactLagMs = 0): MocapCase {
  const random = createRandom(labels.id);
  // A player who props a phone up by eye gets it only roughly square and level.
  const camera: CameraOptions = {
    distance: random.getUniform(3.5, 5) + (options.shotTypeId === 'overhead' ? 0.8 : 0),
    height: random.getUniform(0.8, 1.4),
    yawDeg: random.getUniform(-10, 10),
    panDeg: random.getUniform(-5, 5),
    rollDeg: random.getUniform(-1.5, 1.5),
  };
  const scene = createStrokeScene({
    ...options,
    contactTimesMs: [CONTACT_MS],
    durationMs: CLIP_DURATION_MS,
    camera: { ...camera, ...options.camera },
    outfit: OUTFITS[Math.floor(random.getUniform(0, OUTFITS.length))],
  });
  const truth = measureSwing(getPlayerMotion(scene), scene.setup, CONTACT_MS + contactLagMs);
  return {
    ...labels,
    setup: scene.setup,
    window: { startMs: 0, endMs: CLIP_DURATION_MS },
    trueSwing: truth.swing,
    trueMeasurements: truth.measurements,
    renderClip: () => getCachedClip(labels.id, scene),
    projectTrack: () => createPoseTrack(scene),
  };
}
