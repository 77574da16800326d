import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { IconButton } from '~/atoms/IconButton';
import { spacing } from '~/theme/layout';

interface ScreenHeaderProps {
  title: string;
  onBack: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={onBack} />
      <AppText role="heading" variant="displaySmall" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1 },
});
