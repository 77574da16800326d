import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { IconButton } from '~/atoms/IconButton';
import { Notice } from '~/components/feedback/Notice';
import { SwingSequence } from '~/components/figure/SwingSequence';
import { Screen } from '~/components/layout/Screen';
import { WordmarkHeader } from '~/components/layout/WordmarkHeader';
import { Checklist } from '~/components/list/Checklist';
import { PlanCard } from '~/components/membership/PlanCard';
import { useIsCompactHeight } from '~/hooks/useIsCompactHeight';
import { usePaywall } from '~/hooks/usePaywall';
import type { ScreenProps } from '~/navigation/types';
import { spacing } from '~/theme/layout';
import { LEGAL_DOCUMENTS } from '~/utils/text/legalDocuments';
import {
  describeRenewal,
  getPurchaseLabel,
  STORE_OUTCOME_MESSAGES,
} from '~/utils/text/membershipText';

const MEMBERSHIP_BENEFITS = [
  'Analyze every shot you film',
  'One fix first, with a drill for it',
  'Video stays on your phone',
];

const LINKED_DOCUMENT_IDS = ['terms', 'privacy'] as const;

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { offer, outcome, purchase, restore } = usePaywall();
  const isCompact = useIsCompactHeight();
  const loadedOffer = offer.status === 'ready' ? offer.value : null;

  const footer = (
    <>
      {outcome && (
        <Notice
          icon={outcome === 'pending' ? 'clock-outline' : 'alert-circle-outline'}
          color="warning"
          message={STORE_OUTCOME_MESSAGES[outcome]}
        />
      )}
      <View>
        {offer.status === 'failed' ? (
          <Button label="Try again" icon="refresh" onPress={offer.retryLoad} />
        ) : (
          <Button
            label={getPurchaseLabel(loadedOffer)}
            isDisabled={offer.status === 'loading' || restore.isRunning}
            isBusy={purchase.isRunning}
            onPress={purchase.run}
          />
        )}
        <Button
          label="Restore purchases"
          variant="text"
          isDisabled={purchase.isRunning}
          isBusy={restore.isRunning}
          onPress={restore.run}
        />
      </View>
    </>
  );

  return (
    <Screen
      header={
        <WordmarkHeader>
          <IconButton icon="close" label="Close" onPress={navigation.goBack} />
        </WordmarkHeader>
      }
      footer={footer}>
      <View style={styles.pitch}>
        {!isCompact && <SwingSequence height={124} />}
        <AppText
          role="heading"
          variant={isCompact ? 'displayMedium' : 'displayLarge'}
          color="accent"
          isGlowing
          isCentered>
          {'See your\nown swing'}
        </AppText>
        <Checklist items={MEMBERSHIP_BENEFITS} />
      </View>
      <PlanCard offer={offer} />
      <View>
        <AppText variant="caption" color="textMuted" isCentered>
          {describeRenewal(loadedOffer)}
        </AppText>
        <View style={styles.links}>
          {LINKED_DOCUMENT_IDS.map((documentId) => (
            <Button
              key={documentId}
              label={LEGAL_DOCUMENTS[documentId].title}
              variant="text"
              onPress={() => navigation.navigate('LegalDocument', { documentId })}
            />
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
