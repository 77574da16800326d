import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '~/theme/colors';
import { GLOW_SHADOW, radii, spacing } from '~/theme/layout';

interface CardProps extends ViewProps {
  variant?: 'plain' | 'selected' | 'dashed';
}

export function Card({ variant = 'plain', style, ...viewProps }: CardProps): ReactElement {
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  plain: { backgroundColor: colors.surface },
  selected: {
    backgroundColor: colors.surfaceSelected,
    borderColor: colors.accent,
    boxShadow: GLOW_SHADOW,
  },
  dashed: { borderStyle: 'dashed' },
});
