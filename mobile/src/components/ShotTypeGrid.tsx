import { SHOT_TYPES } from '@sideon/core/catalog/catalog';
import type { Hand, ShotTypeId } from '@sideon/core/catalog/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Grid } from './Grid';
import { ShotFigure } from './figure/ShotFigure';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Touchable } from '~/atoms/Touchable';
import { spacing } from '~/theme/layout';

interface ShotTypeGridProps {
  value: ShotTypeId;
  hittingHand: Hand;
  onChange: (shotTypeId: ShotTypeId) => void;
}

export function ShotTypeGrid({ value, hittingHand, onChange }: ShotTypeGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Shot">
      <Grid minCellWidth={82} maxColumnCount={4} gap={spacing.sm}>
        {SHOT_TYPES.map(({ id, name }) => {
          const isSelected = id === value;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(id)}
              style={styles.cell}>
              <Card
                variant={isSelected ? 'selected' : 'plain'}
                style={[styles.tile, isSelected && styles.selectedTile]}>
                <ShotFigure shotTypeId={id} hittingHand={hittingHand} height={62} />
                <AppText variant="caption" color={isSelected ? 'accent' : 'text'} isCentered>
                  {name}
                </AppText>
              </Card>
            </Touchable>
          );
        })}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  tile: { flexGrow: 1, gap: 2, paddingHorizontal: 1, paddingVertical: 6 },
  // The thicker border takes the place of padding, so that the content does not move.
  selectedTile: { borderWidth: 2, paddingHorizontal: 0, paddingVertical: 5 },
});
