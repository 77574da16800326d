import { useCallback, useEffect, useState } from 'react';

import { useAppContext } from '~/contexts/AppContext';
import type { CameraPermission, CameraPermissions } from '~/services/camera/types';
import { logError } from '~/utils/logError';

interface CameraPermissionState {
  /** Null until the system, and its first prompt, have answered. */
  permission: CameraPermission | null;
  requestPermission: () => void;
}

async function requestIfPossible(permissions: CameraPermissions): Promise<CameraPermission> {
  const permission = await permissions.getPermission();
  return permission === 'requestable' ? permissions.requestPermission() : permission;
}

/** Asks once on mount, and rereads the permission whenever the app returns, as from Settings. */
export function useCameraPermission(): CameraPermissionState {
  const { appLifecycle, cameraPermissions } = useAppContext().services;
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  const applyAnswer = useCallback((answer: Promise<CameraPermission>) => {
    answer.then(setPermission, (error) => {
      logError('Reading the camera permission failed.', error);
      setPermission('requestable');
    });
  }, []);

  useEffect(() => {
    applyAnswer(requestIfPossible(cameraPermissions));
    return appLifecycle.subscribe((isActive) => {
      if (isActive) {
        applyAnswer(cameraPermissions.getPermission());
      }
    });
  }, [appLifecycle, applyAnswer, cameraPermissions]);

  return {
    permission,
    requestPermission: () => applyAnswer(cameraPermissions.requestPermission()),
  };
}
