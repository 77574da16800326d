import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { FigureBody } from './FigureBody';

import { colors } from '~/theme/colors';
import { createArrowPath, createPolylinePath } from '~/utils/figure/svgPaths';
import type { FigureScene } from '~/utils/figure/types';

/** Sizes in torso lengths. */
const FOCUS_RADIUS = 0.29;
const ARROWHEAD_LENGTH = 0.18;
const SHADOW_OVERHANG = 0.4;

interface LineFigureProps {
  scene: FigureScene;
  height: number;
  color?: 'accent' | 'warning';
}

/** Draws a scene centred in its parent's width. It is decorative; the parent supplies a label. */
export function LineFigure({ scene, height, color = 'accent' }: LineFigureProps): ReactElement {
  const { skeleton, viewBox, earlierSkeleton, arrow, guide, focusPoints = [] } = scene;
  const { leadLeg, trailLeg } = skeleton;

  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}>
      <Ellipse
        cx={(leadLeg.end.x + trailLeg.end.x) / 2}
        cy={0.04}
        rx={Math.abs(leadLeg.end.x - trailLeg.end.x) / 2 + SHADOW_OVERHANG}
        ry={0.13}
        fill={colors[color]}
        fillOpacity={0.1}
      />
      {guide && (
        <Path
          d={createPolylinePath(guide.from, guide.to)}
          stroke={colors.textMuted}
          strokeWidth={0.025}
          strokeDasharray={[0.1, 0.1]}
        />
      )}
      {earlierSkeleton && (
        <G opacity={0.2}>
          <FigureBody
            skeleton={earlierSkeleton}
            bodyColor={colors.textMuted}
            armColor={colors.textMuted}
          />
        </G>
      )}
      <FigureBody skeleton={skeleton} bodyColor={colors[color]} armColor={colors.success} />
      <G fill="none" stroke={colors.text} strokeLinecap="round" strokeLinejoin="round">
        {focusPoints.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={FOCUS_RADIUS} strokeWidth={0.03} />
        ))}
        {arrow && <Path d={createArrowPath(arrow, ARROWHEAD_LENGTH)} strokeWidth={0.055} />}
      </G>
    </Svg>
  );
}
