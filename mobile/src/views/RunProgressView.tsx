import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { FooterActions } from '~/components/layout/FooterActions';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { ExtractionPreview } from '~/components/processing/ExtractionPreview';
import { RunSteps } from '~/components/processing/RunSteps';
import { InlineAction } from '~/components/report/InlineAction';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useAnalysisStore } from '~/hooks/useStores';
import type { Analysis } from '~/services/analysis/types';
import { colors } from '~/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '~/theme/layout';

const MIN_PREVIEW_HEIGHT = 140;

interface RunProgressViewProps {
  analysis: Analysis;
  videoUri: string | null;
  onOpenFindings: () => void;
}

export function RunProgressView({
  analysis,
  videoUri,
  onOpenFindings,
}: RunProgressViewProps): ReactElement {
  // Auto-lock would suspend the app, and extraction with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const cancelAnalysis = useAnalysisStore((state) => state.cancelAnalysis);
  const cancellation = useAsyncAction(
    () => cancelAnalysis(analysis.id),
    "We couldn't cancel. Please try again."
  );

  return (
    <>
      <ScrollContent>
        <View style={styles.preview}>
          {videoUri !== null && <ExtractionPreview analysis={analysis} videoUri={videoUri} />}
        </View>
        <RunSteps analysis={analysis} />
        <View style={styles.note}>
          {analysis.status === 'writing' ? (
            <InlineAction
              label="Show findings while I wait"
              icon="arrow-right"
              onPress={onOpenFindings}
            />
          ) : (
            <AppText variant="caption" color="textMuted">
              You can go back. The analysis carries on.
            </AppText>
          )}
        </View>
      </ScrollContent>
      <FooterActions>
        <Button
          label="Cancel"
          variant="outlined"
          isBusy={cancellation.isRunning}
          onPress={cancellation.run}
        />
      </FooterActions>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    minHeight: MIN_PREVIEW_HEIGHT,
    marginBottom: spacing.edge,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  note: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginTop: spacing.sm },
});
