import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { AppText } from '~/atoms/AppText';
import { SnackbarContext } from '~/contexts/SnackbarContext';
import { colors } from '~/theme/colors';
import { radii, spacing } from '~/theme/layout';

/** Keeps a screen's primary button and the tab bar uncovered. */
const FOOTER_CLEARANCE = 84;

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  // The message outlives isVisible so that it stays drawn while the snackbar fades out.
  const [message, setMessage] = useState('');
  const [isVisible, setIsVisible] = useState(false);

  const showSnackbar = useCallback((nextMessage: string) => {
    setMessage(nextMessage);
    setIsVisible(true);
    // Paper marks the snackbar as a live region, which VoiceOver does not support.
    AccessibilityInfo.announceForAccessibility(nextMessage);
  }, []);
  const hideSnackbar = (): void => setIsVisible(false);

  return (
    <SnackbarContext.Provider value={showSnackbar}>
      {children}
      <Snackbar
        // A new message restarts the timer.
        key={message}
        visible={isVisible}
        onDismiss={hideSnackbar}
        action={{ label: 'OK', textColor: colors.accent }}
        style={styles.snackbar}>
        <AppText role="alert">{message}</AppText>
      </Snackbar>
    </SnackbarContext.Provider>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    marginHorizontal: spacing.edge,
    marginBottom: FOOTER_CLEARANCE,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceSelected,
  },
});
