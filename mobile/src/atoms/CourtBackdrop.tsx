import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '~/theme/colors';

/** A court in perspective: two sidelines, the net, the kitchen line and the centre line. */
const COURT_LINES = 'M110 0L-130 844M280 0L520 844M62 170H328M25 300H365M195 300V844';

export function CourtBackdrop(): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMin slice">
        <Defs>
          <RadialGradient id={gradientId} cx={195} cy={0} r={460} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.backgroundTop} />
            <Stop offset={1} stopColor={colors.background} />
          </RadialGradient>
        </Defs>
        <Rect width={390} height={844} fill={`url(#${gradientId})`} />
        <Path
          d={COURT_LINES}
          stroke={colors.accent}
          strokeOpacity={0.05}
          strokeWidth={2}
          fill="none"
        />
      </Svg>
    </View>
  );
}
