import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Icon, type IconName } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { colors } from '~/theme/colors';
import { spacing } from '~/theme/layout';

interface MenuItem {
  label: string;
  icon: IconName;
  /** Shows where the item leads; an item that acts in place has none. */
  trailingIcon?: 'chevron-right' | 'open-in-new';
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function MenuList({ items }: { items: MenuItem[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {items.map(({ label, icon, trailingIcon, isDestructive, isBusy, onPress }, index) => (
        <Touchable
          key={label}
          aria-label={label}
          aria-busy={isBusy}
          onPress={onPress}
          style={[styles.item, index > 0 && styles.separated]}>
          <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />
          <AppText color={isDestructive ? 'danger' : 'text'} style={styles.label}>
            {label}
          </AppText>
          {isBusy && <ActivityIndicator color={colors.accent} />}
          {!isBusy && trailingIcon && <Icon name={trailingIcon} color="textMuted" size={20} />}
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
  label: { flex: 1 },
});
