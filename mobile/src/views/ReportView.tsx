import { findResolvedFault } from '@sideon/core/report/findResolvedFault';
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '~/atoms/Button';
import { ReviewPlayer, type ReviewPlayerHandle } from '~/components/player/ReviewPlayer';
import { ActionRow } from '~/components/report/ActionRow';
import { Callout } from '~/components/report/Callout';
import { InlineAction } from '~/components/report/InlineAction';
import { ReportSection } from '~/components/report/ReportSection';
import { ReportSections } from '~/components/report/ReportSections';
import { RunStatusCallout } from '~/components/report/RunStatusCallout';
import type { AnalysisReview } from '~/hooks/useAnalysisReview';
import { useComparableAnalyses } from '~/hooks/useComparableAnalyses';
import { useReportActions } from '~/hooks/useReportActions';
import { spacing } from '~/theme/layout';
import type { FaultEvidence } from '~/utils/findings';
import { getMismatchPrompt } from '~/utils/text/mismatchPrompt';

interface ReportViewProps {
  review: AnalysisReview;
  isFullScreen: boolean;
  onFullScreenChange: (isFullScreen: boolean) => void;
  onReportPreferredChange: (isReportPreferred: boolean) => void;
}

export function ReportView({
  review,
  isFullScreen,
  onFullScreenChange,
  onReportPreferredChange,
}: ReportViewProps): ReactElement {
  const { analysis, result, videoUri } = review;
  const actions = useReportActions(review);
  const { previous } = useComparableAnalyses(analysis, result.request.setup);
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const player = useRef<ReviewPlayerHandle>(null);

  const resolvedFault = previous && findResolvedFault(previous.faultIds, result);
  const { setupMismatch } = result.stroke;
  const mismatch = setupMismatch && getMismatchPrompt(setupMismatch);
  const canRerun = videoUri !== null && analysis.status !== 'extracting';

  function showEvidence(evidence: FaultEvidence): void {
    player.current?.showEvidence(evidence);
    scrollView.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  return (
    <ScrollView
      ref={scrollView}
      scrollEnabled={!isFullScreen}
      contentContainerStyle={isFullScreen && styles.fullScreen}>
      {videoUri !== null && (
        <ReviewPlayer
          key={result.id}
          ref={player}
          review={review}
          videoUri={videoUri}
          isFullScreen={isFullScreen}
          onFullScreenChange={onFullScreenChange}
        />
      )}
      <View style={[styles.report, isFullScreen && styles.hidden]}>
        {videoUri === null && (
          <Callout
            icon="video-off-outline"
            color="warning"
            title="The video is no longer on this phone"
            message="Your report is still here. Film the shot again to see the skeleton."
          />
        )}
        <RunStatusCallout
          review={review}
          onOpenProcessing={actions.openProcessing}
          onReportPreferredChange={onReportPreferredChange}
        />
        {mismatch && canRerun && (
          <Callout
            icon="help-circle-outline"
            color="warning"
            title={mismatch.title}
            message={mismatch.message}>
            <InlineAction
              label={mismatch.actionLabel}
              icon="refresh"
              onPress={() => actions.rerunAnalysis(mismatch.changes)}
            />
          </Callout>
        )}
        {resolvedFault && (
          <Callout
            icon="check-decagram-outline"
            color="success"
            title="Gone since last time"
            message={`Your last report began with "${resolvedFault.name}". This clip doesn't show it.`}>
            <InlineAction label="See the change" icon="compare" onPress={actions.openComparison} />
          </Callout>
        )}

        <ReportSections
          review={review}
          onShowEvidence={showEvidence}
          onOpenFault={actions.openFault}
        />

        <ReportSection label="Next" icon="arrow-right">
          <ActionRow
            label="Compare"
            description="Side by side with another day"
            icon="compare"
            onPress={actions.openComparison}
          />
          {canRerun && (
            <>
              <ActionRow
                label="Correct it"
                description="Wrong swing, contact, hand or angle?"
                icon="tune-variant"
                onPress={actions.openCorrection}
              />
              <ActionRow
                label="Re-run"
                description="Analyze this clip again"
                icon="refresh"
                onPress={() => actions.rerunAnalysis({})}
              />
            </>
          )}
        </ReportSection>
        <Button
          label="Film it again"
          icon="record-circle-outline"
          onPress={actions.openShotPicker}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fullScreen: { flex: 1 },
  hidden: { display: 'none' },
  report: { gap: spacing.edge, padding: spacing.edge },
});
