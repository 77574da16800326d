import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

import { type ColorName, colors } from '~/theme/colors';
import { radii, spacing } from '~/theme/layout';

interface ChipProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  /** Uses the dark translucent ground that stays legible over footage. */
  isOverVideo?: boolean;
}

/** A non-interactive label. A Touchable around it makes a control with a full touch target. */
export function Chip({
  label,
  icon,
  color = 'accent',
  isOverVideo = false,
}: ChipProps): ReactElement {
  return (
    <View style={[styles.chip, isOverVideo && styles.overVideo]}>
      {icon && <Icon name={icon} color={color} size={16} />}
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSelected,
  },
  overVideo: { backgroundColor: colors.scrim },
  label: { flexShrink: 1 },
});
