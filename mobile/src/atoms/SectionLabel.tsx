import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

import type { ColorName } from '~/theme/colors';
import { spacing } from '~/theme/layout';

interface SectionLabelProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function SectionLabel({ label, icon, color = 'accent' }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={color} size={18} />}
      <AppText role="heading" variant="displayLabel" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
