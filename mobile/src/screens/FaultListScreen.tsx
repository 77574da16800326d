import { getFaultsForShot, getShotType } from '@sideon/core/catalog/catalog';
import { ANGLE_LABELS, METRIC_LABELS } from '@sideon/core/catalog/labels';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { FaultRow } from '~/components/library/FaultRow';
import { useHittingHand } from '~/hooks/useHittingHand';
import type { ScreenProps } from '~/navigation/types';
import { listContentStyle } from '~/theme/layout';

export function FaultListScreen({ navigation, route }: ScreenProps<'FaultList'>): ReactElement {
  const { shotTypeId } = route.params;
  const hittingHand = useHittingHand();

  return (
    <Screen
      layout="fill"
      header={<ScreenHeader title={getShotType(shotTypeId).name} onBack={navigation.goBack} />}>
      <FlatList
        data={getFaultsForShot(shotTypeId)}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          <AppText color="textMuted">Common faults, in the order to fix them.</AppText>
        }
        renderItem={({ item: fault }) => (
          <FaultRow
            fault={fault}
            caption={`${METRIC_LABELS[fault.metric]} · ${ANGLE_LABELS[fault.revealingAngle]} view`}
            hittingHand={hittingHand}
            onPress={() => navigation.navigate('FaultDetail', { faultId: fault.id })}
          />
        )}
      />
    </Screen>
  );
}
