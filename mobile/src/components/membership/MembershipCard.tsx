import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { Icon } from '~/atoms/Icon';
import type { Entitlement } from '~/services/billing/types';
import { spacing } from '~/theme/layout';
import { describeMembership } from '~/utils/text/membershipText';

interface MembershipCardProps {
  entitlement: Entitlement | null;
  onJoin: () => void;
}

export function MembershipCard({ entitlement, onJoin }: MembershipCardProps): ReactElement {
  const { title, detail } = describeMembership(entitlement);
  const isMember = entitlement?.active ?? false;

  return (
    <Card variant={isMember ? 'selected' : 'plain'} style={styles.card}>
      <View style={styles.status}>
        <Icon
          name={isMember ? 'check-decagram' : 'lock-outline'}
          color={isMember ? 'success' : 'textMuted'}
          size={26}
        />
        <View style={styles.text}>
          <AppText variant="title">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        </View>
      </View>
      {!isMember && <Button label="See the plan" onPress={onJoin} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  status: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
