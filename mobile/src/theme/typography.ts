import type { TextStyle } from 'react-native';

export const fontFamilies = {
  display: 'Orbitron_600SemiBold',
  body: 'Poppins_400Regular',
  bodyStrong: 'Poppins_600SemiBold',
} as const;

/** The largest system font scale that the layouts are designed for. */
export const MAX_FONT_SCALE = 1.6;

const DISPLAY_TRACKING_EM = 0.08;

function createDisplayStyle(fontSize: number, lineHeight: number): TextStyle {
  return {
    fontFamily: fontFamilies.display,
    fontSize,
    lineHeight,
    letterSpacing: fontSize * DISPLAY_TRACKING_EM,
    textTransform: 'uppercase',
  };
}

export const textStyles = {
  displayLarge: createDisplayStyle(26, 33),
  displayMedium: createDisplayStyle(20, 26),
  displaySmall: createDisplayStyle(14, 20),
  displayLabel: createDisplayStyle(12, 16),
  headline: { fontFamily: fontFamilies.bodyStrong, fontSize: 25, lineHeight: 33 },
  subheading: { fontFamily: fontFamilies.bodyStrong, fontSize: 20, lineHeight: 27 },
  title: { fontFamily: fontFamilies.bodyStrong, fontSize: 17, lineHeight: 24 },
  bodyLarge: { fontFamily: fontFamilies.body, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: fontFamilies.body, fontSize: 15, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamilies.bodyStrong, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.body, fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: fontFamilies.bodyStrong, fontSize: 13, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
