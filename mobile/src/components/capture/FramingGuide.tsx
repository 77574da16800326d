import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, colors } from '~/theme/colors';

const CORNER_SIZE = 48;
const CORNER_PATH = 'M5 43V5H43';

const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

interface FramingGuideProps {
  color: ColorName;
  /** Drawn between the upper corners, where it covers least of the player. */
  children?: ReactNode;
}

/** Four corners that fill the parent. Each has a dark outline, so that it reads on any court. */
export function FramingGuide({ color, children }: FramingGuideProps): ReactElement {
  return (
    <View style={styles.guide}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} aria-hidden style={[styles.corner, cornerStyle]}>
          <Svg
            width={CORNER_SIZE}
            height={CORNER_SIZE}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round">
            <Path d={CORNER_PATH} stroke={colors[color]} strokeOpacity={0.2} strokeWidth={10} />
            <Path d={CORNER_PATH} stroke={colors.scrim} strokeWidth={5.5} />
            <Path d={CORNER_PATH} stroke={colors[color]} strokeWidth={3.5} />
          </Svg>
        </View>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flex: 1, alignItems: 'center' },
  corner: { position: 'absolute' },
});
