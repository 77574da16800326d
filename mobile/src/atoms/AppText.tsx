import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, colors } from '~/theme/colors';
import { MAX_FONT_SCALE, textStyles, type TextVariant } from '~/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  isGlowing?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isGlowing = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isGlowing && styles.glowing,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // iOS draws no text shadow without an offset.
  glowing: {
    textShadowColor: colors.accentGlow,
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 12,
  },
});
