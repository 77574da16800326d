import { getShotType } from '@sideon/core/catalog/catalog';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { ExtractionProgressBar } from './ExtractionProgressBar';

import { AppText } from '~/atoms/AppText';
import { Icon, type IconName } from '~/atoms/Icon';
import { ShotFigure } from '~/components/figure/ShotFigure';
import { ListRow, ROW_PICTURE_SIZE } from '~/components/list/ListRow';
import { useStoredUri } from '~/hooks/useStoredUri';
import type { Analysis, AnalysisStatus } from '~/services/analysis/types';
import type { ColorName } from '~/theme/colors';
import { spacing } from '~/theme/layout';
import { formatDayAndTime } from '~/utils/text/formatDate';

const STATUS_BADGES: Record<AnalysisStatus, { label: string; icon: IconName; color: ColorName }> = {
  draft: { label: 'Ready to trim', icon: 'content-cut', color: 'textMuted' },
  extracting: { label: 'Finding your joints', icon: 'progress-clock', color: 'accent' },
  queued: { label: 'Waiting for a connection', icon: 'cloud-off-outline', color: 'warning' },
  writing: { label: 'Writing your report', icon: 'pencil-outline', color: 'accent' },
  done: { label: 'Report ready', icon: 'check-circle-outline', color: 'success' },
  failed: { label: "Couldn't finish", icon: 'alert-circle-outline', color: 'danger' },
};

interface AnalysisRowProps {
  analysis: Analysis;
  onPress: () => void;
  /** Offered to screen readers, which cannot swipe a row. */
  onDelete?: () => void;
}

export function AnalysisRow({ analysis, onPress, onDelete }: AnalysisRowProps): ReactElement {
  const shotName = getShotType(analysis.shotTypeId).name;
  const date = formatDayAndTime(analysis.createdAt);
  const badge = STATUS_BADGES[analysis.status];

  return (
    <ListRow
      picture={<Thumbnail analysis={analysis} />}
      aria-label={`${shotName}, ${date}, ${badge.label}`}
      accessibilityActions={onDelete && [{ name: 'delete', label: 'Delete' }]}
      onAccessibilityAction={onDelete}
      onPress={onPress}>
      <AppText variant="bodyStrong">{shotName}</AppText>
      <AppText variant="caption" color="textMuted">
        {date}
      </AppText>
      <View style={styles.status}>
        <Icon name={badge.icon} color={badge.color} size={15} />
        <AppText variant="caption" color={badge.color} style={styles.statusLabel}>
          {badge.label}
        </AppText>
      </View>
      {analysis.status === 'extracting' && <ExtractionProgressBar analysisId={analysis.id} />}
    </ListRow>
  );
}

function Thumbnail({ analysis }: { analysis: Analysis }): ReactElement | null {
  const { thumbnailPath, shotTypeId, hittingHand } = analysis;
  const thumbnail = useStoredUri(thumbnailPath);

  switch (thumbnail.status) {
    case 'loading':
      return null;
    case 'missing':
      return (
        <ShotFigure shotTypeId={shotTypeId} hittingHand={hittingHand} height={ROW_PICTURE_SIZE} />
      );
    case 'ready':
      return <Image source={{ uri: thumbnail.uri }} style={StyleSheet.absoluteFill} />;
  }
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusLabel: { flex: 1 },
});
