import type { ReactElement } from 'react';

import { IconButton } from '~/atoms/IconButton';
import type { ReviewPlayback } from '~/hooks/useReviewPlayback';

interface FrameStepButtonProps {
  playback: ReviewPlayback;
  direction: 1 | -1;
}

export function FrameStepButton({ playback, direction }: FrameStepButtonProps): ReactElement {
  return (
    <IconButton
      icon={direction === 1 ? 'step-forward' : 'step-backward'}
      label={direction === 1 ? 'Next frame' : 'Previous frame'}
      onPress={() => playback.controls.seek(playback.getStepTime(direction))}
    />
  );
}
