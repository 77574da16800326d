import { toDegrees } from '@sideon/core/math/geometry';
import type { StrokeSetup } from '@sideon/core/stroke/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { colors } from '~/theme/colors';
import { fontFamilies } from '~/theme/typography';
import { describePlacement, getPlacement } from '~/utils/figure/placement';
import { createArrowPath } from '~/utils/figure/svgPaths';
import type { Point } from '~/utils/figure/types';

/** Drawing units. The court is 44 by 20 feet, with a kitchen line 7 feet from the net. */
const UNITS_PER_FOOT = 7;
const BASELINE_X = -154;
const VIEW_BOX = { right: 56, height: 212, farMargin: 84, leftMargin: 6, aspectRatio: 1.4 };
const COURT_OUTLINE = `M0 -70H${BASELINE_X}V70H0`;
const COURT_LINES = `M-49 -70V70M${BASELINE_X} 0H-49`;
const FAR_KITCHEN = 'M0 -70H49V70H0';
const FIELD_OF_VIEW_HALF_WIDTH = 50;
const FIELD_OF_VIEW = `M0 0L118 ${-FIELD_OF_VIEW_HALF_WIDTH}V${FIELD_OF_VIEW_HALF_WIDTH}Z`;
const PHONE_LABEL_HALF_WIDTH = 22;
const SHOT_ARROW_LENGTH = 72;

function convertToDrawingUnits({ x, y }: Point): Point {
  return { x: x * UNITS_PER_FOOT, y: y * UNITS_PER_FOOT };
}

/** The court from above, with the player, the direction of the shot and the phone's view. */
export function CourtMap({ setup }: { setup: StrokeSetup }): ReactElement {
  const placement = getPlacement(setup);
  const player = convertToDrawingUnits(placement.player);
  const phone = convertToDrawingUnits(placement.phone);
  const cameraBearingDeg = toDegrees(Math.atan2(player.y - phone.y, player.x - phone.x));
  const isBallSideBelow = player.y > 0;
  const top = isBallSideBelow ? -VIEW_BOX.farMargin : VIEW_BOX.farMargin - VIEW_BOX.height;
  const left =
    Math.min(BASELINE_X, player.x - FIELD_OF_VIEW_HALF_WIDTH, phone.x - PHONE_LABEL_HALF_WIDTH) -
    VIEW_BOX.leftMargin;
  const viewBox = `${left} ${top} ${VIEW_BOX.right - left} ${VIEW_BOX.height}`;
  const shotArrow = {
    from: { x: player.x + 18, y: player.y },
    to: { x: player.x + SHOT_ARROW_LENGTH, y: player.y },
  };
  const phoneLabel =
    setup.angle === 'side'
      ? { x: phone.x + 48, y: phone.y + (isBallSideBelow ? 10 : -1) }
      : { x: phone.x, y: phone.y + (isBallSideBelow ? 37 : -27) };

  return (
    <View accessible role="img" aria-label={describePlacement(setup)} style={styles.map}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <G stroke={colors.accent} strokeOpacity={0.6} strokeWidth={1.5} strokeLinejoin="round">
          <Path d={FAR_KITCHEN} fill={colors.surfaceSelected} opacity={0.4} />
          <Path d={COURT_OUTLINE} fill={colors.surfaceSelected} />
          <Path d={COURT_LINES} />
        </G>
        <Path d="M0 -79V79" stroke={colors.text} strokeWidth={3} strokeDasharray={[3, 3]} />
        <G transform={`translate(${phone.x} ${phone.y}) rotate(${cameraBearingDeg})`}>
          <Path
            d={FIELD_OF_VIEW}
            fill={colors.accent}
            fillOpacity={0.14}
            stroke={colors.accent}
            strokeDasharray={[4, 4]}
          />
          <Rect x={-11} y={-18} width={11} height={36} rx={3.5} fill={colors.accent} />
        </G>
        <Path
          d={createArrowPath(shotArrow, 10)}
          fill="none"
          stroke={colors.success}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={player.x} cy={player.y} r={15} fill={colors.success} fillOpacity={0.2} />
        <Circle cx={player.x} cy={player.y} r={10} fill={colors.success} />
        <MapLabel
          text="You"
          x={player.x}
          y={player.y + (isBallSideBelow ? -18 : 27)}
          color={colors.success}
        />
        <MapLabel text="Phone" {...phoneLabel} color={colors.accent} />
        <MapLabel text="Net" x={24} y={isBallSideBelow ? -30 : 40} color={colors.textMuted} />
      </Svg>
    </View>
  );
}

function MapLabel({ text, x, y, color }: Point & { text: string; color: string }): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      fill={color}
      fontFamily={fontFamilies.bodyStrong}
      fontSize={13}
      textAnchor="middle">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', aspectRatio: VIEW_BOX.aspectRatio },
});
