import { getFaultsForShot, SHOT_TYPES } from '@sideon/core/catalog/catalog';
import type { Hand, ShotTypeId } from '@sideon/core/catalog/types';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Touchable } from '~/atoms/Touchable';
import { ShotFigure } from '~/components/figure/ShotFigure';
import { Grid } from '~/components/layout/Grid';
import { spacing } from '~/theme/layout';

interface ShotCardsProps {
  hittingHand: Hand;
  onOpen: (shotTypeId: ShotTypeId) => void;
}

export function ShotCards({ hittingHand, onOpen }: ShotCardsProps): ReactElement {
  return (
    <Grid minCellWidth={116} maxColumnCount={2} gap={spacing.md}>
      {SHOT_TYPES.map(({ id, name }) => {
        const faultCountText = `${getFaultsForShot(id).length} faults`;
        return (
          <Touchable
            key={id}
            aria-label={`${name}, ${faultCountText}`}
            onPress={() => onOpen(id)}
            style={styles.cell}>
            <Card style={styles.card}>
              <ShotFigure shotTypeId={id} hittingHand={hittingHand} height={92} />
              <AppText variant="bodyStrong" isCentered>
                {name}
              </AppText>
              <AppText variant="caption" color="textMuted" isCentered>
                {faultCountText}
              </AppText>
            </Card>
          </Touchable>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  card: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
