import type { StrokeSetup } from '@sideon/core/stroke/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CourtMap } from './CourtMap';

import { AppText } from '~/atoms/AppText';
import { spacing } from '~/theme/layout';
import { describePlacement } from '~/utils/figure/placement';

export function PlacementDiagram({ setup }: { setup: StrokeSetup }): ReactElement {
  return (
    <View style={styles.diagram}>
      <CourtMap setup={setup} />
      {/* A screen reader gets the same sentence as the map's label. */}
      <AppText aria-hidden isCentered>
        {describePlacement(setup)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { gap: spacing.sm },
});
