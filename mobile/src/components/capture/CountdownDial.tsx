import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { colors } from '~/theme/colors';
import { GLOW_SHADOW, radii } from '~/theme/layout';

const DIAL_SIZE = 168;

/** Large enough to read from the court, and therefore not scaled with the system font. */
export function CountdownDial({ remainingSeconds }: { remainingSeconds: number }): ReactElement {
  return (
    <View
      accessible
      role="timer"
      aria-live="assertive"
      aria-label={`Recording starts in ${remainingSeconds}`}
      style={styles.dial}>
      <AppText variant="displayLarge" color="accent" allowFontScaling={false} style={styles.digits}>
        {remainingSeconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.scrim,
    boxShadow: GLOW_SHADOW,
  },
  digits: { fontSize: 84, lineHeight: 104, letterSpacing: 0 },
});
