import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Wordmark } from '~/atoms/Wordmark';
import { HEADER_HEIGHT, spacing } from '~/theme/layout';

/** The header of a screen with no way back; children are controls at the trailing edge. */
export function WordmarkHeader({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <Wordmark />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: HEADER_HEIGHT,
    paddingLeft: spacing.edge,
    paddingRight: spacing.sm,
  },
});
