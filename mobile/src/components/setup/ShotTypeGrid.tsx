import { SHOT_TYPES } from '@sideon/core/catalog/catalog';
import type { Hand, ShotTypeId } from '@sideon/core/catalog/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Touchable } from '~/atoms/Touchable';
import { ShotFigure } from '~/components/figure/ShotFigure';
import { Grid } from '~/components/layout/Grid';
import { spacing } from '~/theme/layout';

const FIGURE_SIZE = 62;

/** A label with an explicit break is as wide as its longer line, so no word is ever split. */
function breakBeforeLastWord(name: string): string {
  return name.replace(/ (\S+)$/, '\n$1');
}

interface ShotTypeGridProps {
  value: ShotTypeId;
  hittingHand: Hand;
  onChange: (shotTypeId: ShotTypeId) => void;
}

export function ShotTypeGrid({ value, hittingHand, onChange }: ShotTypeGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Shot">
      <Grid minCellWidth={82} maxColumnCount={4} gap={spacing.sm} canCellsWiden>
        {SHOT_TYPES.map(({ id, name }) => {
          const isSelected = id === value;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(id)}
              style={styles.cell}>
              <Card
                variant={isSelected ? 'selected' : 'plain'}
                style={[styles.tile, isSelected && styles.selectedTile]}>
                <View style={styles.figure}>
                  <ShotFigure shotTypeId={id} hittingHand={hittingHand} height={FIGURE_SIZE} />
                </View>
                <AppText variant="caption" color={isSelected ? 'accent' : 'text'} isCentered>
                  {breakBeforeLastWord(name)}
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
  figure: { alignSelf: 'center', width: FIGURE_SIZE },
  tile: { flexGrow: 1, gap: 2, paddingHorizontal: 1, paddingVertical: 6 },
  // The thicker border takes the place of padding, so that the content does not move.
  selectedTile: { borderWidth: 2, paddingHorizontal: 0, paddingVertical: 5 },
});
