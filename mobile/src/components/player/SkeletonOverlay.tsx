import { Canvas, Circle, Group, Points } from '@shopify/react-native-skia';
import type { Hand } from '@sideon/core/catalog/types';
import type { MeasurementEvidence } from '@sideon/core/metrics/getMeasurementEvidence';
import { type Box, JOINT_NAMES, type Point, type PoseFrame } from '@sideon/core/pose/types';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp, type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { colors } from '~/theme/colors';
import {
  DOTTED_JOINT_INDICES,
  getBoneSegments,
  getJointPathSegments,
  getJointPoints,
  getVisiblePoints,
  groupBones,
  packJointCoordinates,
} from '~/utils/overlay/skeleton';
import { getPlayerBounds } from '~/utils/overlay/videoGeometry';
import { findFrameIndex } from '~/utils/timeline/frameTimes';

/** Bones are this fraction of the player's displayed height, so that they never cover the body. */
const BONE_WIDTH_RATIO = 0.0095;
const MIN_BONE_WIDTH = 1.75;
const MAX_BONE_WIDTH = 4;
const OUTLINE_WIDTH = 1.25;
const FOCUS_RING_RADIUS = 18;

interface OutlinedPointsProps {
  points: Point[] | DerivedValue<Point[]>;
  mode: 'lines' | 'points';
  color: string;
  width: number;
}

/** The dark outline keeps the stroke legible on any court. */
function OutlinedPoints({ points, mode, color, width }: OutlinedPointsProps): ReactElement {
  const outlineWidth = width + 2 * OUTLINE_WIDTH;
  return (
    <Group style="stroke" strokeCap="round">
      <Points points={points} mode={mode} color={colors.background} strokeWidth={outlineWidth} />
      <Points points={points} mode={mode} color={color} strokeWidth={width} />
    </Group>
  );
}

interface SkeletonOverlayProps {
  frames: PoseFrame[];
  positionMs: DerivedValue<number>;
  videoRect: Box;
  hittingHand: Hand;
  /** Joints to draw in the warning colour, with a ring around the focus joint. */
  evidence?: MeasurementEvidence;
  /** Frames through which the path of the hitting wrist is drawn. */
  wristPathFrames?: PoseFrame[];
}

/** Draws the frame at positionMs. It follows playback on the UI thread, without a React render. */
export function SkeletonOverlay({
  frames,
  positionMs,
  videoRect,
  hittingHand,
  evidence,
  wristPathFrames = [],
}: SkeletonOverlayProps): ReactElement {
  const frameTimesMs = useMemo(() => frames.map(({ tMs }) => tMs), [frames]);
  const coordinates = useMemo(() => packJointCoordinates(frames), [frames]);
  const playerHeight = useMemo(() => getPlayerBounds(frames).height, [frames]) * videoRect.height;
  const boneWidth = clamp(playerHeight * BONE_WIDTH_RATIO, MIN_BONE_WIDTH, MAX_BONE_WIDTH);
  const bones = groupBones(hittingHand, evidence?.jointNames ?? []);
  const focusIndices = evidence ? [JOINT_NAMES.indexOf(evidence.focusJointName)] : [];
  const wristPath = getJointPathSegments(wristPathFrames, `${hittingHand}_wrist`, videoRect);

  const frameIndex = useDerivedValue(() => findFrameIndex(frameTimesMs, positionMs.get()));
  const joints = useDerivedValue(() => getJointPoints(coordinates, frameIndex.get(), videoRect));
  const body = useDerivedValue(() => getBoneSegments(joints.get(), bones.body));
  const hittingArm = useDerivedValue(() => getBoneSegments(joints.get(), bones.hittingArm));
  const highlighted = useDerivedValue(() => getBoneSegments(joints.get(), bones.highlighted));
  const dots = useDerivedValue(() => getVisiblePoints(joints.get(), DOTTED_JOINT_INDICES));
  const focus = useDerivedValue(() => getVisiblePoints(joints.get(), focusIndices));
  const ringCenter = useDerivedValue(() => focus.get()[0] ?? { x: 0, y: 0 });
  const ringOpacity = useDerivedValue(() => focus.get().length);

  return (
    <View accessible role="img" aria-label="Skeleton over your video" style={styles.overlay}>
      <Canvas style={styles.canvas}>
        <OutlinedPoints points={wristPath} mode="lines" color={colors.text} width={2} />
        <OutlinedPoints points={body} mode="lines" color={colors.accent} width={boneWidth} />
        <OutlinedPoints points={hittingArm} mode="lines" color={colors.success} width={boneWidth} />
        <OutlinedPoints
          points={highlighted}
          mode="lines"
          color={colors.warning}
          width={boneWidth}
        />
        <OutlinedPoints points={dots} mode="points" color={colors.text} width={boneWidth * 1.8} />
        <Group style="stroke" opacity={ringOpacity}>
          <Circle c={ringCenter} r={FOCUS_RING_RADIUS} color={colors.background} strokeWidth={5} />
          <Circle c={ringCenter} r={FOCUS_RING_RADIUS} color={colors.warning} strokeWidth={2.5} />
        </Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
