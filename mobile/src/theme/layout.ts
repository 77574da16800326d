import { colors } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 } as const;

export const radii = { button: 10, card: 14, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const PRESSED_OPACITY = 0.65;

export const DISABLED_OPACITY = 0.4;

export const GLOW_SHADOW = `0 0 16px ${colors.accentGlow}`;

export const HEADER_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.xs;

/** contentContainerStyle of a list that fills a screen. */
export const listContentStyle = {
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: spacing.edge,
  paddingTop: spacing.sm,
  paddingBottom: spacing.lg,
} as const;
