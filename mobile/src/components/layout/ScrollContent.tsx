import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '~/theme/layout';

/** Pads and scrolls one state of a Screen whose layout is 'fill'. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.edge, paddingBottom: spacing.lg },
});
