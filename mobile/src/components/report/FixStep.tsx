import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { spacing } from '~/theme/layout';

interface FixStepProps {
  stepNumber: number;
  text: string;
  /** Marks the step to begin with. */
  isPrimary: boolean;
}

export function FixStep({ stepNumber, text, isPrimary }: FixStepProps): ReactElement {
  return (
    <Card accessible variant={isPrimary ? 'selected' : 'plain'} style={styles.card}>
      <AppText
        variant="displayMedium"
        color={isPrimary ? 'accent' : 'textMuted'}
        isCentered
        style={styles.number}>
        {stepNumber}
      </AppText>
      <View style={styles.text}>
        {isPrimary && (
          <AppText variant="caption" color="accent">
            Start here
          </AppText>
        )}
        <AppText variant={isPrimary ? 'bodyStrong' : 'body'}>{text}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: { minWidth: 20 },
  text: { flex: 1 },
});
