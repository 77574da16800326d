import { useFocusEffect } from '@react-navigation/native';
import { getShotType } from '@sideon/core/catalog/catalog';
import { type ReactElement, useCallback } from 'react';

import { WithAnalysis } from '~/components/analysis/WithAnalysis';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { useOpenOverHome } from '~/hooks/useOpenOverHome';
import { useStoredUri } from '~/hooks/useStoredUri';
import type { ScreenProps } from '~/navigation/types';
import type { Analysis } from '~/services/analysis/types';
import { FailureView } from '~/views/FailureView';
import { PlayerChoiceView } from '~/views/PlayerChoiceView';
import { QueuedView } from '~/views/QueuedView';
import { RunProgressView } from '~/views/RunProgressView';

interface ProcessingContentProps {
  analysis: Analysis;
  onLeave: () => void;
}

function ProcessingContent({ analysis, onLeave }: ProcessingContentProps): ReactElement | null {
  const { status, errorCode, errorDetails } = analysis;
  const openOverHome = useOpenOverHome(analysis.id);
  const video = useStoredUri(analysis.videoPath);

  useFocusEffect(
    useCallback(() => {
      if (status === 'done') {
        openOverHome('AnalysisDetail');
      } else if (status === 'draft') {
        openOverHome('Trim');
      }
    }, [status, openOverHome])
  );

  if (video.status === 'loading' || status === 'draft') {
    return null;
  }
  const videoUri = video.status === 'ready' ? video.uri : null;
  const openFindings = (): void => openOverHome('AnalysisDetail');

  if (status === 'queued') {
    return <QueuedView setup={analysis} onOpenFindings={openFindings} onLeave={onLeave} />;
  }
  if (errorCode === null || status !== 'failed') {
    return (
      <RunProgressView analysis={analysis} videoUri={videoUri} onOpenFindings={openFindings} />
    );
  }
  const candidates = errorDetails?.playerCandidates;
  if (!candidates) {
    return <FailureView analysis={analysis} errorCode={errorCode} />;
  }
  if (videoUri === null) {
    return <FailureView analysis={analysis} errorCode="video_missing" />;
  }
  return <PlayerChoiceView analysis={analysis} candidates={candidates} videoUri={videoUri} />;
}

export function ProcessingScreen({ route, navigation }: ScreenProps<'Processing'>): ReactElement {
  const { goBack } = navigation;

  return (
    <WithAnalysis analysisId={route.params.analysisId}>
      {(analysis) => (
        <Screen
          layout="fill"
          header={<ScreenHeader title={getShotType(analysis.shotTypeId).name} onBack={goBack} />}>
          <ProcessingContent analysis={analysis} onLeave={goBack} />
        </Screen>
      )}
    </WithAnalysis>
  );
}
