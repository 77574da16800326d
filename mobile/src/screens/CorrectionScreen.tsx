import type { ReactElement } from 'react';

import { WithAnalysis } from '~/components/analysis/WithAnalysis';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { useAnalysisReview } from '~/hooks/useAnalysisReview';
import type { ScreenProps } from '~/navigation/types';
import type { Analysis } from '~/services/analysis/types';
import { CorrectionView } from '~/views/CorrectionView';
import { FailureView } from '~/views/FailureView';
import { ReviewFallbackView } from '~/views/ReviewFallbackView';

function CorrectionContent({ analysis }: { analysis: Analysis }): ReactElement {
  const reviewLoad = useAnalysisReview(analysis);
  const { review } = reviewLoad;

  if (review === null) {
    return <ReviewFallbackView reviewLoad={reviewLoad} />;
  }
  if (review.videoUri === null) {
    return <FailureView analysis={analysis} errorCode="video_missing" />;
  }
  return <CorrectionView key={review.result.id} review={review} videoUri={review.videoUri} />;
}

export function CorrectionScreen({ route, navigation }: ScreenProps<'Correction'>): ReactElement {
  return (
    <WithAnalysis analysisId={route.params.analysisId}>
      {(analysis) => (
        <Screen
          layout="fill"
          header={<ScreenHeader title="Correct it" onBack={navigation.goBack} />}>
          <CorrectionContent analysis={analysis} />
        </Screen>
      )}
    </WithAnalysis>
  );
}
