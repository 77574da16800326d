import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { StrokeSetup } from '@sideon/core/stroke/types';
import { useState } from 'react';

import { useAsyncAction } from './useAsyncAction';
import { useAnalysisStore } from './useStores';

import { useAppContext } from '~/contexts/AppContext';
import type { RouteParameters } from '~/navigation/types';
import { VideoImportError, type VideoImportReason } from '~/services/video/VideoImportError';

export interface VideoImport {
  importVideo: () => void;
  isImporting: boolean;
  /** Why the last file was rejected; null when there is nothing to report. */
  errorReason: VideoImportReason | null;
  dismissError: () => void;
}

/** Opens the system picker, stores the chosen video as a draft and opens Trim. */
export function useVideoImport(setup: StrokeSetup): VideoImport {
  const navigation = useNavigation<StackNavigationProp<RouteParameters>>();
  const { videoPicker } = useAppContext().services;
  const createDraft = useAnalysisStore((state) => state.createDraft);
  const [errorReason, setErrorReason] = useState<VideoImportReason | null>(null);

  const importAction = useAsyncAction(async () => {
    setErrorReason(null);
    try {
      const source = await videoPicker.pickVideo();
      if (source === null) {
        return;
      }
      const draft = await createDraft(source, setup);
      // The player may have left during a long copy; the draft is then waiting on Home.
      if (navigation.isFocused()) {
        navigation.navigate('Trim', { analysisId: draft.id });
      }
    } catch (error) {
      if (!(error instanceof VideoImportError)) {
        throw error;
      }
      setErrorReason(error.reason);
    }
  }, "We couldn't save that video. Please try again.");

  return {
    importVideo: importAction.run,
    isImporting: importAction.isRunning,
    errorReason,
    dismissError: () => setErrorReason(null),
  };
}
