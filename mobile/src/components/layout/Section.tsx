import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '~/atoms/SectionLabel';
import { spacing } from '~/theme/layout';

interface SectionProps extends ComponentProps<typeof SectionLabel> {
  children: ReactNode;
}

export function Section({ children, ...labelProps }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel {...labelProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: spacing.xs },
});
