import type { StrokeSetup } from '@sideon/core/stroke/types';
import { type ReactElement, useState } from 'react';

import { Button } from '~/atoms/Button';
import { ConfirmDialog } from '~/components/dialog/ConfirmDialog';
import { MessageState } from '~/components/feedback/MessageState';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import type { Capture } from '~/hooks/useCapture';
import { useAnalysisStore } from '~/hooks/useStores';

interface UnsavedRecordingViewProps {
  analysisId: string;
  setup: StrokeSetup;
  capture: Capture;
  onBack: () => void;
}

/** A recording that is kept because saving it failed. No other can start until it is resolved. */
export function UnsavedRecordingView({
  analysisId,
  setup,
  capture,
  onBack,
}: UnsavedRecordingViewProps): ReactElement {
  const deleteAnalysis = useAnalysisStore((state) => state.deleteAnalysis);
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasRetried, setHasRetried] = useState(false);
  const save = useAsyncAction(async () => {
    await capture.retrySave();
    setHasRetried(true);
  }, "We couldn't save that video. Please try again.");
  const discard = useAsyncAction(async () => {
    setIsConfirming(false);
    await deleteAnalysis(analysisId);
    capture.retryCapture();
  }, "We couldn't discard that video. Please try again.");

  return (
    <Screen
      header={<ScreenHeader title="Film it" onBack={onBack} />}
      footer={
        <>
          <Button label="Try again" icon="refresh" isBusy={save.isRunning} onPress={save.run} />
          <Button
            label="Discard video"
            variant="text"
            color="danger"
            isDisabled={save.isRunning}
            isBusy={discard.isRunning}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }>
      <MessageState
        icon="content-save-alert-outline"
        color="warning"
        setup={setup}
        title={hasRetried ? "Your video still won't save" : "Your video isn't saved yet"}
        message="Your phone may be out of space. Delete a few old shots, photos or apps, then try again. We'll keep the last video you filmed until then."
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Discard this video?"
        message="It is the only copy, so you would need to film the shot again."
        confirmLabel="Discard"
        onConfirm={discard.run}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
