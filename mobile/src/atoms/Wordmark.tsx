import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from './AppText';

import { colors } from '~/theme/colors';

export function Wordmark(): ReactElement {
  return (
    <AppText role="heading" variant="displayMedium" color="accent" isGlowing>
      Side<Text style={styles.suffix}>On</Text>
    </AppText>
  );
}

const styles = StyleSheet.create({
  suffix: { color: colors.success },
});
