import type { CameraPermission, CameraPermissions } from '~/services/camera/types';

export class FakeCameraPermissions implements CameraPermissions {
  permission: CameraPermission = 'granted';
  /** What the user chooses when the system prompt appears. */
  promptAnswer: CameraPermission = 'granted';

  async getPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    if (this.permission === 'requestable') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }
}
