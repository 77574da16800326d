import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

import { colors } from '~/theme/colors';
import { GLOW_SHADOW, radii, spacing } from '~/theme/layout';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  color?: 'accent' | 'danger';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  color = 'accent',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const isFilled = variant === 'filled';
  const contentColor = isFilled ? 'background' : color;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        variant !== 'text' && [styles.framed, { borderColor: colors[color] }],
        isFilled && { backgroundColor: colors[color] },
        isFilled && color === 'accent' && styles.glowing,
      ]}>
      {isBusy && <ActivityIndicator color={colors[contentColor]} />}
      {!isBusy && icon && <Icon name={icon} color={contentColor} size={20} />}
      <AppText
        variant={variant === 'text' ? 'bodyStrong' : 'displaySmall'}
        color={contentColor}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  framed: { minHeight: 54, borderWidth: 2, borderRadius: radii.button },
  glowing: { boxShadow: GLOW_SHADOW },
  label: { flexShrink: 1 },
});
