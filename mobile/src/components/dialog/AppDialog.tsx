import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { AppText } from '~/atoms/AppText';
import { colors } from '~/theme/colors';
import { radii, spacing } from '~/theme/layout';

/** Taller content, such as large text on a small phone, scrolls. */
const MAX_HEIGHT_FRACTION = 0.8;

interface AppDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  /** Called for a press outside the dialog and for Android's back button. */
  onDismiss: () => void;
  /** The buttons. */
  children: ReactNode;
}

export function AppDialog({
  isVisible,
  title,
  message,
  onDismiss,
  children,
}: AppDialogProps): ReactElement {
  const { height } = useWindowDimensions();

  return (
    <Portal>
      <Dialog visible={isVisible} onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
          contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textMuted" style={styles.message}>
            {message}
          </AppText>
          {children}
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  // Paper's Dialog gives its first child a top margin.
  content: { gap: spacing.sm, paddingHorizontal: spacing.edge, paddingBottom: spacing.edge },
  message: { marginBottom: spacing.md },
});
