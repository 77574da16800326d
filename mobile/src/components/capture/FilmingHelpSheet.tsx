import type { StrokeSetup } from '@sideon/core/stroke/types';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Icon, type IconName } from '~/atoms/Icon';
import { SectionLabel } from '~/atoms/SectionLabel';
import { PlacementDiagram } from '~/components/setup/PlacementDiagram';
import { colors } from '~/theme/colors';
import { radii, spacing } from '~/theme/layout';

const TITLE = 'Where to put the phone';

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
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        style={styles.wrapper}
        contentContainerStyle={styles.sheet}>
        <ScrollView role="dialog" aria-label={TITLE} contentContainerStyle={styles.content}>
          <SectionLabel label={TITLE} />
          <PlacementDiagram setup={setup} />
          {TIPS.map(({ icon, text }) => (
            <View key={icon} style={styles.tip}>
              <Icon name={icon} color="accent" />
              <AppText color="textMuted" style={styles.tipText}>
                {text}
              </AppText>
            </View>
          ))}
        </ScrollView>
        <View style={styles.footer}>
          <Button label="Got it" onPress={onDismiss} />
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
  tip: { flexDirection: 'row', gap: spacing.md },
  tipText: { flex: 1 },
  footer: { padding: spacing.edge, paddingTop: spacing.md },
});
