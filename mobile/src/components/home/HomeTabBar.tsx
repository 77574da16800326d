import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { colors } from '~/theme/colors';
import { spacing } from '~/theme/layout';

const HOME_TABS = [
  { id: 'history', label: 'My shots', icon: 'motion-play-outline' },
  { id: 'library', label: 'Library', icon: 'book-open-variant' },
] as const;

export type HomeTab = (typeof HOME_TABS)[number]['id'];

interface HomeTabBarProps {
  selectedTab: HomeTab;
  onSelect: (tab: HomeTab) => void;
}

export function HomeTabBar({ selectedTab, onSelect }: HomeTabBarProps): ReactElement {
  return (
    <View role="tablist" style={styles.bar}>
      {HOME_TABS.map(({ id, label, icon }) => {
        const isSelected = id === selectedTab;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={id}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(id)}
            style={styles.tab}>
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            <Icon name={icon} color={color} size={24} />
            <AppText variant={isSelected ? 'captionStrong' : 'caption'} color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  tab: { flex: 1, alignItems: 'center', paddingBottom: spacing.xs },
  indicator: { width: 48, height: 2, marginBottom: 6 },
  selectedIndicator: { backgroundColor: colors.accent },
});
