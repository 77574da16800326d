import type { StrokeSetup } from '@sideon/core/stroke/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon, type IconName } from '~/atoms/Icon';
import { BottomSheet } from '~/components/dialog/BottomSheet';
import { PlacementDiagram } from '~/components/setup/PlacementDiagram';
import { spacing } from '~/theme/layout';

const TIPS: { icon: IconName; text: string }[] = [
  { icon: 'crop-free', text: 'Keep your head, feet and paddle in view for the whole swing.' },
  { icon: 'timer-outline', text: 'Filming alone? Set the timer, walk in and wait for the beep.' },
  { icon: 'content-cut', text: 'Hit as many balls as you like. You pick one shot next.' },
];

interface FilmingHelpSheetProps {
  setup: StrokeSetup;
  isVisible: boolean;
  onDismiss: () => void;
}

export function FilmingHelpSheet({
  setup,
  isVisible,
  onDismiss,
}: FilmingHelpSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Where to put the phone"
      dismissLabel="Got it"
      onDismiss={onDismiss}>
      <PlacementDiagram setup={setup} />
      {TIPS.map(({ icon, text }) => (
        <View key={icon} style={styles.tip}>
          <Icon name={icon} color="accent" />
          <AppText color="textMuted" style={styles.tipText}>
            {text}
          </AppText>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', gap: spacing.md },
  tipText: { flex: 1 },
});
