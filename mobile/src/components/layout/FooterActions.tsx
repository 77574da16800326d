import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '~/theme/layout';

/** Buttons that stay at the bottom while the content above them scrolls. */
export function FooterActions({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.edge, paddingVertical: spacing.md },
});
