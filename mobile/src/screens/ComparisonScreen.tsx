import { getShotType } from '@sideon/core/catalog/catalog';
import type { ReactElement } from 'react';

import { Button } from '~/atoms/Button';
import { WithAnalysis } from '~/components/analysis/WithAnalysis';
import { MessageState } from '~/components/feedback/MessageState';
import { FooterActions } from '~/components/layout/FooterActions';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { useAnalysisReview } from '~/hooks/useAnalysisReview';
import { useComparableAnalyses } from '~/hooks/useComparableAnalyses';
import type { ScreenProps } from '~/navigation/types';
import type { Analysis } from '~/services/analysis/types';
import { ANGLE_PHRASES } from '~/utils/text/angleText';
import { ComparisonView } from '~/views/ComparisonView';
import { ReviewFallbackView } from '~/views/ReviewFallbackView';

type Props = ScreenProps<'Comparison'>;

interface ComparisonContentProps extends Pick<Props, 'navigation'> {
  analysis: Analysis;
}

function ComparisonContent({ analysis, navigation }: ComparisonContentProps): ReactElement {
  const reviewLoad = useAnalysisReview(analysis);
  const { review } = reviewLoad;
  const { summaries, previous } = useComparableAnalyses(
    analysis,
    review?.result.request.setup ?? analysis
  );
  // The oldest report has no previous one, so it is compared with the next.
  const defaultSummary = previous ?? summaries.at(-1);

  if (review === null) {
    return <ReviewFallbackView reviewLoad={reviewLoad} />;
  }
  if (defaultSummary) {
    return <ComparisonView review={review} summaries={summaries} defaultSummary={defaultSummary} />;
  }

  const { setup } = review.result.request;
  const shotName = getShotType(setup.shotTypeId).name.toLowerCase();
  return (
    <>
      <ScrollContent>
        <MessageState
          icon="compare"
          setup={setup}
          title="Nothing to compare with yet"
          message={`Do the drill, then film another ${shotName} ${ANGLE_PHRASES[setup.angle]}. You will see the two side by side.`}
        />
      </ScrollContent>
      <FooterActions>
        <Button
          label="Film it again"
          onPress={() => navigation.navigate('ShotPicker', { setup })}
        />
      </FooterActions>
    </>
  );
}

export function ComparisonScreen({ route, navigation }: Props): ReactElement {
  return (
    <WithAnalysis analysisId={route.params.analysisId}>
      {(analysis) => (
        <Screen layout="fill" header={<ScreenHeader title="Compare" onBack={navigation.goBack} />}>
          <ComparisonContent analysis={analysis} navigation={navigation} />
        </Screen>
      )}
    </WithAnalysis>
  );
}
