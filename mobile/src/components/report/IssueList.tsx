import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EvidenceStill } from './EvidenceStill';
import { InlineAction } from './InlineAction';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Touchable } from '~/atoms/Touchable';
import type { AnalysisReview } from '~/hooks/useAnalysisReview';
import { useStills } from '~/hooks/useStills';
import { spacing } from '~/theme/layout';
import type { FaultEvidence, IssueFinding } from '~/utils/findings';
import { getPlayerBounds } from '~/utils/overlay/videoGeometry';

/** The player fills only part of the frame, so a still needs more pixels than it displays. */
const STILL_SIDE_LENGTH = 960;

/** On a narrower window, measured at the default font size, the text goes below the still. */
const MIN_TWO_COLUMN_WIDTH = 340;

export interface IssueActions {
  onShowEvidence: (evidence: FaultEvidence) => void;
  onOpenFault: (faultId: string) => void;
}

interface IssueCardProps extends IssueActions {
  issue: IssueFinding;
  review: AnalysisReview;
  stillUri: string | undefined;
}

function IssueCard({
  issue: { text, source },
  review,
  stillUri,
  onShowEvidence,
  onOpenFault,
}: IssueCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasRoomBesideStill = width / fontScale >= MIN_TWO_COLUMN_WIDTH;

  if (source === null) {
    return (
      <Card>
        <AppText>{text}</AppText>
      </Card>
    );
  }

  const { fault, evidence } = source;
  const hasVideo = review.videoUri !== null;
  const evidenceFrames = review.track.frames.filter(({ tMs }) => tMs === evidence.tMs);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {hasVideo && (
          <Touchable aria-label={`Frame of ${fault.name}`} onPress={() => onShowEvidence(evidence)}>
            <EvidenceStill
              uri={stillUri}
              videoSize={review.analysis.videoSize}
              playerBounds={getPlayerBounds(evidenceFrames)}
            />
          </Touchable>
        )}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{fault.name}</AppText>
          {hasRoomBesideStill && <AppText>{text}</AppText>}
        </View>
      </View>
      {!hasRoomBesideStill && <AppText style={styles.textBelow}>{text}</AppText>}
      <View style={styles.actions}>
        {hasVideo && (
          <InlineAction
            label="Show me"
            subject={fault.name}
            icon="play-outline"
            onPress={() => onShowEvidence(evidence)}
          />
        )}
        <InlineAction
          label="In the Library"
          subject={fault.name}
          icon="book-open-variant"
          onPress={() => onOpenFault(fault.id)}
        />
      </View>
    </Card>
  );
}

interface IssueListProps extends IssueActions {
  /** Must be memoized, because a new list decodes its stills again. */
  issues: IssueFinding[];
  review: AnalysisReview;
}

export function IssueList({ issues, ...cardProps }: IssueListProps): ReactElement {
  const timesMs = useMemo(
    () => issues.flatMap(({ source }) => source?.evidence.tMs ?? []),
    [issues]
  );
  const stills = useStills(cardProps.review.videoUri, timesMs, STILL_SIDE_LENGTH);

  return (
    <>
      {issues.map((issue) => (
        <IssueCard
          key={issue.text}
          issue={issue}
          stillUri={stills.find(({ tMs }) => tMs === issue.source?.evidence.tMs)?.uri}
          {...cardProps}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, alignSelf: 'center', gap: 2 },
  textBelow: { marginTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.edge },
});
