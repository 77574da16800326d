import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { colors } from '~/theme/colors';
import { radii } from '~/theme/layout';

const BADGE_SIZE = 42;

interface RoundToggleProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A ring marks the switch as on, so that colour is not the only sign. */
export function RoundToggle({ label, icon, isOn, onChange }: RoundToggleProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.centered}>
      <View style={[styles.centered, styles.badge, isOn && styles.badgeOn]}>
        <Icon name={icon} color={isOn ? 'accent' : 'text'} size={20} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.scrim,
  },
  badgeOn: { borderWidth: 1.5, borderColor: colors.accent },
});
