import type { StrokeSetup } from '@sideon/core/stroke/types';
import type { ReactElement } from 'react';

import { CameraProblemView } from './CameraProblemView';
import { UnsavedRecordingView } from './UnsavedRecordingView';
import { ViewfinderView } from './ViewfinderView';

import { Button } from '~/atoms/Button';
import { useCapture } from '~/hooks/useCapture';

interface CameraSessionViewProps {
  setup: StrokeSetup;
  onClose: () => void;
}

/** The Capture screen once the camera permission is granted. */
export function CameraSessionView({ setup, onClose }: CameraSessionViewProps): ReactElement {
  const capture = useCapture(setup);

  if (capture.phase.status === 'unsaved') {
    const { analysisId } = capture.phase;
    return (
      <UnsavedRecordingView
        analysisId={analysisId}
        setup={setup}
        capture={capture}
        onBack={onClose}
      />
    );
  }
  if (capture.phase.status === 'failed') {
    return (
      <CameraProblemView problem={capture.phase.failure} setup={setup} onBack={onClose}>
        <Button label="Try again" icon="refresh" onPress={capture.retryCapture} />
      </CameraProblemView>
    );
  }
  return <ViewfinderView setup={setup} capture={capture} onClose={onClose} />;
}
