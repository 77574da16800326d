import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '~/atoms/SectionLabel';
import { spacing } from '~/theme/layout';

interface ReportSectionProps extends ComponentProps<typeof SectionLabel> {
  children: ReactNode;
}

export function ReportSection({ children, ...labelProps }: ReportSectionProps): ReactElement {
  return (
    <View role="region" aria-label={labelProps.label} style={styles.section}>
      <SectionLabel {...labelProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm + 2 },
});
