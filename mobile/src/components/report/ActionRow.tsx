import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Icon, type IconName } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { spacing } from '~/theme/layout';

interface ActionRowProps {
  label: string;
  description: string;
  icon: IconName;
  onPress: () => void;
}

export function ActionRow({ label, description, icon, onPress }: ActionRowProps): ReactElement {
  return (
    <Touchable aria-label={label} accessibilityHint={description} onPress={onPress}>
      <Card style={styles.row}>
        <Icon name={icon} color="accent" size={24} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
