import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';

import type { CameraPermission, CameraPermissions } from './types';

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'blocked';
}

export function createCameraPermissions(): CameraPermissions {
  return {
    getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => toCameraPermission(await Camera.requestCameraPermissionsAsync()),
  };
}
