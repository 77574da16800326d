import { getShotType } from '@sideon/core/catalog/catalog';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '~/atoms/Button';
import { SectionLabel } from '~/atoms/SectionLabel';
import { AnalysisRow } from '~/components/analysis/AnalysisRow';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { FaultDescription } from '~/components/library/FaultDescription';
import { useFaultDetail } from '~/hooks/useFaultDetail';
import type { ScreenProps } from '~/navigation/types';
import { listContentStyle, spacing } from '~/theme/layout';

export function FaultDetailScreen({ navigation, route }: ScreenProps<'FaultDetail'>): ReactElement {
  const { fault, revealingSetup, analyses } = useFaultDetail(route.params.faultId);

  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader title={getShotType(fault.shotTypeId).name} onBack={navigation.goBack} />
      }>
      <FlatList
        data={analyses}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          <View style={styles.description}>
            <FaultDescription fault={fault} hittingHand={revealingSetup.hittingHand} />
            {analyses.length > 0 && (
              <SectionLabel label="Seen in your shots" icon="history" color="warning" />
            )}
          </View>
        }
        renderItem={({ item: analysis }) => (
          <AnalysisRow
            analysis={analysis}
            onPress={() => navigation.navigate('AnalysisDetail', { analysisId: analysis.id })}
          />
        )}
        ListFooterComponent={
          <Button
            label="Check my own shot"
            icon="video-plus-outline"
            variant="outlined"
            onPress={() => navigation.navigate('ShotPicker', { setup: revealingSetup })}
          />
        }
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { gap: spacing.lg },
  footer: { marginTop: spacing.sm },
});
