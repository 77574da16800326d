import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { colors } from '~/theme/colors';
import { spacing } from '~/theme/layout';

export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <View aria-live="polite" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText color="textMuted" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.edge },
});
