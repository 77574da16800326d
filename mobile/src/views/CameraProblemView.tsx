import type { StrokeSetup } from '@sideon/core/stroke/types';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '~/atoms/Button';
import type { IconName } from '~/atoms/Icon';
import { ImportErrorDialog } from '~/components/dialog/ImportErrorDialog';
import { MessageState } from '~/components/feedback/MessageState';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { useVideoImport } from '~/hooks/useVideoImport';
import type { CaptureFailure } from '~/services/camera/createCaptureStore';

type CameraProblem = CaptureFailure | 'permission_denied';

const PROBLEM_TEXT: Record<CameraProblem, { icon: IconName; title: string; message: string }> = {
  permission_denied: {
    icon: 'camera-off-outline',
    title: 'Camera access is off',
    message:
      'SideOn needs the camera to film your shot. The video stays on your phone. Turn on Camera in Settings.',
  },
  camera_unavailable: {
    icon: 'camera-off-outline',
    title: "The camera didn't start",
    message: 'Another app may be using it. Close that app or end your call, then try again.',
  },
  recording_failed: {
    icon: 'video-off-outline',
    title: "That recording didn't save",
    message: 'The camera stopped before the video was finished. Please film the shot again.',
  },
  storage_full: {
    icon: 'database-alert-outline',
    title: 'Your phone is almost full',
    message:
      "There isn't enough room for a new video. Delete a few old shots, photos or apps, then try again.",
  },
  too_short: {
    icon: 'timer-sand',
    title: 'That was too quick',
    message: 'We need at least a second of video. Keep recording until your swing has finished.',
  },
};

interface CameraProblemViewProps {
  problem: CameraProblem;
  setup: StrokeSetup;
  onBack: () => void;
  /** The buttons that resolve the problem. */
  children: ReactNode;
}

/** Explains why the player cannot film, and offers Import as the other way in. */
export function CameraProblemView({
  problem,
  setup,
  onBack,
  children,
}: CameraProblemViewProps): ReactElement {
  const { importVideo, isImporting, errorReason, dismissError } = useVideoImport(setup);
  // An import makes a copy, so it needs disk space too.
  const canImport = problem !== 'storage_full';

  return (
    <Screen
      header={<ScreenHeader title="Film it" onBack={onBack} />}
      footer={
        <>
          {children}
          {canImport && (
            <Button
              label="Import a video"
              variant="outlined"
              icon="tray-arrow-down"
              isBusy={isImporting}
              onPress={importVideo}
            />
          )}
        </>
      }>
      <MessageState color="warning" setup={setup} {...PROBLEM_TEXT[problem]} />
      <ImportErrorDialog reason={errorReason} onDismiss={dismissError} />
    </Screen>
  );
}
