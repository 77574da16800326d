import { getShotType } from '@sideon/core/catalog/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { SectionLabel } from '~/atoms/SectionLabel';
import { Touchable } from '~/atoms/Touchable';
import { LineFigure } from '~/components/figure/LineFigure';
import { useIsCompactHeight } from '~/hooks/useIsCompactHeight';
import type { NextFix } from '~/hooks/useNextFix';
import { spacing } from '~/theme/layout';
import { createFaultScenes, createPlainScene, createShotScene } from '~/utils/figure/createScenes';

const FIGURE_SIZE = 96;

interface NextFixCardProps {
  nextFix: NextFix;
  onOpenReport: () => void;
  onFilmAgain: () => void;
}

export function NextFixCard({
  nextFix,
  onOpenReport,
  onFilmAgain,
}: NextFixCardProps): ReactElement {
  const { setup, fault, fixStep, drill, drillSummary } = nextFix;
  const isCompact = useIsCompactHeight();
  const scene = fault
    ? createPlainScene(createFaultScenes(fault, setup.hittingHand).fix.skeleton)
    : createShotScene(setup.shotTypeId, 'contact', setup.hittingHand);

  return (
    <Card variant="selected" style={styles.card}>
      <Touchable accessibilityHint="Opens the report" onPress={onOpenReport} style={styles.summary}>
        <SectionLabel label="Work on this next" />
        <View style={styles.fix}>
          <View style={styles.fixText}>
            <AppText variant="title">{fixStep}</AppText>
            <AppText variant="caption" color="success">
              {getShotType(setup.shotTypeId).name} · {drillSummary}
            </AppText>
          </View>
          <View style={styles.figure}>
            <LineFigure scene={scene} height={FIGURE_SIZE} />
          </View>
        </View>
        {/* The report, one press away, has the whole drill. */}
        <AppText variant="caption" color="textMuted" numberOfLines={isCompact ? 2 : undefined}>
          {drill}
        </AppText>
      </Touchable>
      <Button
        label="Film it again"
        icon="camera-retake-outline"
        variant="outlined"
        onPress={onFilmAgain}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.xs },
  summary: { gap: 2 },
  fix: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fixText: { flex: 1, gap: spacing.xs, paddingVertical: spacing.xs },
  figure: { width: FIGURE_SIZE },
});
