import type { ReactElement } from 'react';

import { AppDialog } from './AppDialog';

import { Button } from '~/atoms/Button';
import type { VideoImportReason } from '~/services/video/VideoImportError';

const IMPORT_ERROR_TEXT: Record<VideoImportReason, { title: string; message: string }> = {
  not_video: {
    title: "That isn't a video",
    message: 'SideOn needs to see you move. Choose a video of one shot.',
  },
  empty: {
    title: 'That file is empty',
    message: 'It may not have finished downloading. Let it finish, or choose another video.',
  },
  corrupt: {
    title: 'That video is damaged',
    message: "We couldn't open it. Choose another video, or film the shot again.",
  },
  audio_only: {
    title: 'That file has only sound',
    message: 'There is no picture in it. Choose a video of one shot.',
  },
  undecodable: {
    title: "This phone can't play that video",
    message: "Its format isn't supported here. Choose another video, or film the shot in SideOn.",
  },
  too_short: {
    title: 'That video is too short',
    message: 'It needs to last at least one second. About ten seconds is ideal.',
  },
  storage_full: {
    title: 'Your phone is out of space',
    message: 'Delete an old shot or free up some space, then try again.',
  },
  load_timeout: {
    title: 'That video took too long to open',
    message: 'Close other apps and try again, or choose another video.',
  },
  unavailable: {
    title: "We couldn't get that video",
    message: 'If it is kept in the cloud, download it to this phone first, then try again.',
  },
};

interface ImportErrorDialogProps {
  /** Null shows nothing. */
  reason: VideoImportReason | null;
  onDismiss: () => void;
}

export function ImportErrorDialog({
  reason,
  onDismiss,
}: ImportErrorDialogProps): ReactElement | null {
  if (reason === null) {
    return null;
  }
  return (
    <AppDialog isVisible {...IMPORT_ERROR_TEXT[reason]} onDismiss={onDismiss}>
      <Button label="OK" variant="outlined" onPress={onDismiss} />
    </AppDialog>
  );
}
