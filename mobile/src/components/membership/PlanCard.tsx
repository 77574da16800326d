import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Icon } from '~/atoms/Icon';
import type { AsyncValue } from '~/hooks/useAsyncValue';
import type { Offer } from '~/services/billing/types';
import { colors } from '~/theme/colors';
import { spacing } from '~/theme/layout';
import { describePrice } from '~/utils/text/membershipText';

const STATUS_TEXT = {
  loading: 'Getting the price',
  failed: "We couldn't reach the store. Check your connection.",
};

export function PlanCard({ offer }: { offer: AsyncValue<Offer> }): ReactElement {
  return (
    <Card
      aria-live="polite"
      variant={offer.status === 'ready' ? 'selected' : 'plain'}
      style={styles.card}>
      <View style={styles.text}>
        <AppText variant="title">Yearly</AppText>
        <AppText color={offer.status === 'failed' ? 'warning' : 'text'}>
          {offer.status === 'ready' ? describePrice(offer.value) : STATUS_TEXT[offer.status]}
        </AppText>
      </View>
      {offer.status === 'loading' && <ActivityIndicator aria-hidden color={colors.accent} />}
      {offer.status === 'failed' && <Icon name="cloud-off-outline" color="warning" size={26} />}
      {offer.status === 'ready' && <Icon name="check-circle" color="accent" size={26} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
