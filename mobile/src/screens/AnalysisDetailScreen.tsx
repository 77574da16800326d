import { usePreventRemove } from '@react-navigation/native';
import { getShotType } from '@sideon/core/catalog/catalog';
import { type ReactElement, useState } from 'react';

import { IconButton } from '~/atoms/IconButton';
import { WithAnalysis } from '~/components/analysis/WithAnalysis';
import { DeleteAnalysisDialog } from '~/components/dialog/DeleteAnalysisDialog';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { useAnalysisReview } from '~/hooks/useAnalysisReview';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useAnalysisStore } from '~/hooks/useStores';
import type { ScreenProps } from '~/navigation/types';
import type { Analysis } from '~/services/analysis/types';
import { ReportView } from '~/views/ReportView';
import { ReviewFallbackView } from '~/views/ReviewFallbackView';

type Props = ScreenProps<'AnalysisDetail'>;

interface AnalysisDetailProps extends Pick<Props, 'navigation'> {
  analysis: Analysis;
}

function AnalysisDetail({ analysis, navigation }: AnalysisDetailProps): ReactElement {
  const deleteAnalysis = useAnalysisStore((state) => state.deleteAnalysis);
  const [isReportPreferred, setIsReportPreferred] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const reviewLoad = useAnalysisReview(analysis, isReportPreferred);
  const { review } = reviewLoad;
  const { shotTypeId } = review?.result.request.setup ?? analysis;

  // Android's back button leaves full screen first.
  usePreventRemove(isFullScreen, () => setIsFullScreen(false));

  const deletion = useAsyncAction(async () => {
    setIsConfirmingDelete(false);
    await deleteAnalysis(analysis.id);
    navigation.popToTop();
  }, "We couldn't delete this shot. Please try again.");

  const header = (
    <ScreenHeader title={getShotType(shotTypeId).name} onBack={navigation.goBack}>
      <IconButton
        icon="trash-can-outline"
        label="Delete"
        color="textMuted"
        onPress={() => setIsConfirmingDelete(true)}
      />
    </ScreenHeader>
  );

  return (
    <Screen layout="fill" header={!isFullScreen && header}>
      {review ? (
        <ReportView
          review={review}
          isFullScreen={isFullScreen}
          onFullScreenChange={setIsFullScreen}
          onReportPreferredChange={setIsReportPreferred}
        />
      ) : (
        <ReviewFallbackView reviewLoad={reviewLoad} />
      )}
      <DeleteAnalysisDialog
        isVisible={isConfirmingDelete}
        onConfirm={deletion.run}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  );
}

export function AnalysisDetailScreen({ route, navigation }: Props): ReactElement {
  return (
    <WithAnalysis analysisId={route.params.analysisId}>
      {(analysis) => <AnalysisDetail analysis={analysis} navigation={navigation} />}
    </WithAnalysis>
  );
}
