import { toDegrees } from '@sideon/core/math/geometry';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '~/theme/colors';
import { createPolylinePath } from '~/utils/figure/svgPaths';
import type { Point, Skeleton } from '~/utils/figure/types';

/** Sizes in torso lengths. */
const LINE_WIDTH = 0.105;
const HEAD_RADIUS = 0.2;
const PADDLE = { handleLength: 0.2, length: 0.48, width: 0.37, cornerRadius: 0.13 };

/** Wider translucent strokes make the glow; an SVG blur filter is rasterized on the CPU. */
const GLOW_LAYERS = [
  { strokeWidth: LINE_WIDTH * 3.2, strokeOpacity: 0.05 },
  { strokeWidth: LINE_WIDTH * 2, strokeOpacity: 0.1 },
];
const FAR_LIMB_OPACITY = 0.5;

interface FigureBodyProps {
  skeleton: Skeleton<Point>;
  bodyColor: string;
  armColor: string;
}

export function FigureBody({ skeleton, bodyColor, armColor }: FigureBodyProps): ReactElement {
  const { head, neck, pelvis, hittingArm, offArm, leadLeg, trailLeg, paddle } = skeleton;
  const wrist = hittingArm.end;
  const paddleAngleDeg = toDegrees(Math.atan2(paddle.y - wrist.y, paddle.x - wrist.x));

  const farLimbsPath =
    createPolylinePath(offArm.root, offArm.middle, offArm.end) +
    createPolylinePath(trailLeg.root, trailLeg.middle, trailLeg.end, skeleton.trailToe);
  const leadLegPath = createPolylinePath(
    leadLeg.root,
    leadLeg.middle,
    leadLeg.end,
    skeleton.leadToe
  );
  const armPath = createPolylinePath(hittingArm.root, hittingArm.middle, wrist);
  // Each shoulder is joined to the hip on its own side, so that the outline does not cross itself.
  const areSidesAligned = (hittingArm.root.x - neck.x) * (trailLeg.root.x - pelvis.x) >= 0;
  const hips = areSidesAligned ? [leadLeg.root, trailLeg.root] : [trailLeg.root, leadLeg.root];
  const trunkPath = `${createPolylinePath(hittingArm.root, offArm.root, ...hips)}Z`;

  return (
    <G fill="none" strokeWidth={LINE_WIDTH} strokeLinecap="round" strokeLinejoin="round">
      {GLOW_LAYERS.map((layer) => (
        <G key={layer.strokeWidth} stroke={bodyColor} {...layer}>
          <Path d={trunkPath + leadLegPath} />
          <Circle cx={head.x} cy={head.y} r={HEAD_RADIUS} />
          <Path d={armPath} stroke={armColor} />
        </G>
      ))}
      <Path d={farLimbsPath} stroke={bodyColor} strokeOpacity={FAR_LIMB_OPACITY} />
      <Path d={trunkPath} fill={bodyColor} fillOpacity={0.2} stroke={bodyColor} />
      <Path d={leadLegPath} stroke={bodyColor} />
      <Circle cx={head.x} cy={head.y} r={HEAD_RADIUS} fill={colors.surface} stroke={bodyColor} />
      {/* The dark outline separates the arm from the trunk where they overlap. */}
      <Path d={armPath} stroke={colors.surface} strokeWidth={LINE_WIDTH * 1.6} />
      <Path d={armPath} stroke={armColor} />
      <G transform={`translate(${wrist.x} ${wrist.y}) rotate(${paddleAngleDeg})`} stroke={armColor}>
        <Path d={`M0 0H${PADDLE.handleLength}`} strokeWidth={LINE_WIDTH * 0.75} />
        <Rect
          x={PADDLE.handleLength}
          y={-PADDLE.width / 2}
          width={PADDLE.length}
          height={PADDLE.width}
          rx={PADDLE.cornerRadius}
          fill={armColor}
          fillOpacity={0.28}
          strokeWidth={LINE_WIDTH * 0.6}
        />
      </G>
    </G>
  );
}
