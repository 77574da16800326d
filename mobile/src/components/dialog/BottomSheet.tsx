import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { Button } from '~/atoms/Button';
import { SectionLabel } from '~/atoms/SectionLabel';
import { colors } from '~/theme/colors';
import { radii, spacing } from '~/theme/layout';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  dismissLabel: string;
  /** Called for the button, for a press outside the sheet and for Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  dismissLabel,
  onDismiss,
  children,
}: BottomSheetProps): ReactElement {
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        style={styles.wrapper}
        contentContainerStyle={styles.sheet}>
        <ScrollView role="dialog" aria-label={title} contentContainerStyle={styles.content}>
          <SectionLabel label={title} />
          {children}
        </ScrollView>
        <View style={styles.footer}>
          <Button label={dismissLabel} onPress={onDismiss} />
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', padding: spacing.sm },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    maxHeight: '100%',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.edge, paddingBottom: spacing.xs },
  footer: { padding: spacing.edge, paddingTop: spacing.md },
});
