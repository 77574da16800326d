import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon, type IconName } from '~/atoms/Icon';
import type { ColorName } from '~/theme/colors';
import { spacing } from '~/theme/layout';

interface NoticeProps {
  icon: IconName;
  color: ColorName;
  message: string;
}

/** A short remark beside the control that it concerns. */
export function Notice({ icon, color, message }: NoticeProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.row}>
      <Icon name={icon} color={color} size={18} />
      <AppText variant="caption" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
