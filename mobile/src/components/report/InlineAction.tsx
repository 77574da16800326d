import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon, type IconName } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { spacing } from '~/theme/layout';

interface InlineActionProps {
  label: string;
  icon: IconName;
  /** Added to the accessible name where several actions on a screen share a label. */
  subject?: string;
  onPress: () => void;
}

/** A text button that lines up with the left edge of a card's text. */
export function InlineAction({ label, icon, subject, onPress }: InlineActionProps): ReactElement {
  return (
    <Touchable
      aria-label={subject ? `${label}: ${subject}` : label}
      onPress={onPress}
      style={styles.action}>
      <Icon name={icon} color="accent" size={20} />
      <AppText variant="bodyStrong" color="accent" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
