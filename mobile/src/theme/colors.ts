export const colors = {
  background: '#070F14',
  backgroundTop: '#0E2733',
  surface: '#0F1C24',
  surfaceSelected: '#12303D',
  border: '#22404F',
  text: '#EAF7FA',
  textMuted: '#9DB7C2',
  accent: '#7DF3FF',
  success: '#D9F24B',
  warning: '#FFB454',
  danger: '#FF5C6A',
  /** Ground of a control that is drawn over video. */
  scrim: 'rgba(7, 15, 20, 0.78)',
  accentGlow: 'rgba(125, 243, 255, 0.35)',
} as const;

export type ColorName = keyof typeof colors;
