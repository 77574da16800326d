import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { useIsCompactHeight } from '~/hooks/useIsCompactHeight';
import { spacing } from '~/theme/layout';

interface OnboardingPanelProps {
  illustration: ReactNode;
  title: string;
  message: string;
  width: number;
  isCurrent: boolean;
}

export function OnboardingPanel({
  illustration,
  title,
  message,
  width,
  isCurrent,
}: OnboardingPanelProps): ReactElement {
  const isCompact = useIsCompactHeight();

  return (
    <ScrollView aria-hidden={!isCurrent} style={{ width }} contentContainerStyle={styles.content}>
      <AppText
        role="heading"
        variant={isCompact ? 'displayMedium' : 'displayLarge'}
        color="accent"
        isGlowing>
        {title}
      </AppText>
      <AppText variant={isCompact ? 'body' : 'bodyLarge'} color="textMuted">
        {message}
      </AppText>
      <View style={styles.illustration}>{illustration}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.xs,
  },
  illustration: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
