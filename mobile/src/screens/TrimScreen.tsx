import type { ReactElement } from 'react';

import { WithAnalysis } from '~/components/analysis/WithAnalysis';
import { LoadingState } from '~/components/feedback/LoadingState';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { useStoredUri } from '~/hooks/useStoredUri';
import type { ScreenProps } from '~/navigation/types';
import type { Analysis } from '~/services/analysis/types';
import { FailureView } from '~/views/FailureView';
import { TrimView } from '~/views/TrimView';

function TrimContent({ analysis }: { analysis: Analysis }): ReactElement {
  const video = useStoredUri(analysis.videoPath);

  if (video.status === 'ready') {
    return <TrimView key={analysis.id} analysis={analysis} videoUri={video.uri} />;
  }
  if (video.status === 'missing') {
    return <FailureView analysis={analysis} errorCode="video_missing" />;
  }
  return <LoadingState label="Opening your video" />;
}

export function TrimScreen({ route, navigation }: ScreenProps<'Trim'>): ReactElement {
  return (
    <WithAnalysis analysisId={route.params.analysisId}>
      {(analysis) => (
        <Screen layout="fill" header={<ScreenHeader title="Trim" onBack={navigation.goBack} />}>
          <TrimContent analysis={analysis} />
        </Screen>
      )}
    </WithAnalysis>
  );
}
