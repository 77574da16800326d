import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '~/theme/colors';

/** Darkens the top and the bottom of the preview, so that controls read against a bright sky. */
export function EdgeShade(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0.85} />
            <Stop offset={0.11} stopColor={colors.background} stopOpacity={0.65} />
            <Stop offset={0.24} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.76} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0.8} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
