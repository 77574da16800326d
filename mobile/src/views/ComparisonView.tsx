import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ReviewFallbackView } from './ReviewFallbackView';

import { AppText } from '~/atoms/AppText';
import { WithAnalysis } from '~/components/analysis/WithAnalysis';
import { ChangeList } from '~/components/comparison/ChangeList';
import { ComparisonPlayer } from '~/components/comparison/ComparisonPlayer';
import { ChoiceChips } from '~/components/input/ChoiceChips';
import { Callout } from '~/components/report/Callout';
import { type AnalysisReview, useAnalysisReview } from '~/hooks/useAnalysisReview';
import type { Analysis, ReportSummary } from '~/services/analysis/types';
import { spacing } from '~/theme/layout';
import { formatDayAndTime } from '~/utils/text/formatDate';

/** The chips are not virtualized, so a long history offers only its newest reports. */
const MAX_CHOICE_COUNT = 30;

interface ReviewPairProps {
  review: AnalysisReview;
  otherAnalysis: Analysis;
}

function ReviewPair({ review, otherAnalysis }: ReviewPairProps): ReactElement {
  const reviewLoad = useAnalysisReview(otherAnalysis, true);
  const other = reviewLoad.review;
  if (other === null) {
    return <ReviewFallbackView reviewLoad={reviewLoad} />;
  }
  const isOtherEarlier = otherAnalysis.createdAt <= review.analysis.createdAt;
  const [earlier, later] = isOtherEarlier ? [other, review] : [review, other];

  return (
    <ScrollView>
      {earlier.videoUri !== null && later.videoUri !== null ? (
        <ComparisonPlayer
          key={`${earlier.result.id} ${later.result.id}`}
          earlier={earlier}
          earlierUri={earlier.videoUri}
          later={later}
          laterUri={later.videoUri}
        />
      ) : (
        <View style={styles.missingVideo}>
          <Callout
            icon="video-off-outline"
            color="warning"
            title="A video is no longer on this phone"
            message="You can still read what changed."
          />
        </View>
      )}
      <View style={styles.changes}>
        <ChangeList earlier={earlier.result} later={later.result} />
      </View>
    </ScrollView>
  );
}

interface ComparisonViewProps {
  review: AnalysisReview;
  /** The reports to choose from, newest first. */
  summaries: ReportSummary[];
  defaultSummary: ReportSummary;
}

export function ComparisonView({
  review,
  summaries,
  defaultSummary,
}: ComparisonViewProps): ReactElement {
  const [chosenId, setChosenId] = useState(defaultSummary.analysisId);
  const { analysisId } =
    summaries.find((summary) => summary.analysisId === chosenId) ?? defaultSummary;
  const others = summaries.filter((summary) => summary !== defaultSummary);
  const choices = [defaultSummary, ...others].slice(0, MAX_CHOICE_COUNT);

  return (
    <>
      {choices.length > 1 && (
        <View style={styles.chooser}>
          <AppText variant="bodyStrong">With</AppText>
          <View style={styles.choices}>
            <ChoiceChips
              label="Compare with"
              options={choices.map((summary) => ({
                value: summary.analysisId,
                label: formatDayAndTime(summary.createdAt),
              }))}
              value={analysisId}
              onChange={setChosenId}
            />
          </View>
        </View>
      )}
      <WithAnalysis key={analysisId} analysisId={analysisId}>
        {(otherAnalysis) => <ReviewPair review={review} otherAnalysis={otherAnalysis} />}
      </WithAnalysis>
    </>
  );
}

const styles = StyleSheet.create({
  chooser: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.edge },
  choices: { flex: 1 },
  missingVideo: { paddingHorizontal: spacing.edge },
  changes: { padding: spacing.edge },
});
