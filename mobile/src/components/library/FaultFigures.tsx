import type { Fault, Hand } from '@sideon/core/catalog/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { LineFigure } from '~/components/figure/LineFigure';
import { colors } from '~/theme/colors';
import { spacing } from '~/theme/layout';
import { createFaultScenes } from '~/utils/figure/createScenes';
import type { FigureScene } from '~/utils/figure/types';

interface FaultFiguresProps {
  fault: Fault;
  hittingHand: Hand;
}

export function FaultFigures({ fault, hittingHand }: FaultFiguresProps): ReactElement {
  const scenes = createFaultScenes(fault, hittingHand);

  return (
    <Card style={styles.card}>
      <CaptionedFigure
        scene={scenes.fault}
        color="warning"
        title="The fault"
        caption={fault.evidenceLabel}
      />
      <View style={styles.divider} />
      <CaptionedFigure scene={scenes.fix} color="accent" title="The fix" caption={fault.fixCue} />
    </Card>
  );
}

interface CaptionedFigureProps {
  scene: FigureScene;
  color: 'accent' | 'warning';
  title: string;
  caption: string;
}

function CaptionedFigure({ scene, color, title, caption }: CaptionedFigureProps): ReactElement {
  return (
    <View accessible role="img" aria-label={`${title}: ${caption}`} style={styles.figure}>
      <LineFigure scene={scene} color={color} height={160} />
      <AppText variant="displayLabel" color={color} isCentered>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  figure: { flex: 1, gap: spacing.xs },
  divider: { width: 1, backgroundColor: colors.border },
});
