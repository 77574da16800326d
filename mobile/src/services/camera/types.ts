import type { SourceVideo } from '../video/types';

/** 'requestable' while the system would still show its prompt; 'blocked' once only Settings can grant it. */
export type CameraPermission = 'granted' | 'requestable' | 'blocked';

export interface CameraPermissions {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
}

/** The part of expo-camera's CameraView that recording uses. */
export interface CameraHandle {
  recordAsync(): Promise<{ uri: string } | undefined>;
  stopRecording(): void;
}

export interface Recording {
  /**
   * Resolves after stop(), or earlier when the system or a nearly full disk ends the recording.
   * Rejects with VideoImportError('storage_full') or a camera error when no file was written.
   */
  video: Promise<SourceVideo>;
  stop(): void;
}

export interface VideoRecorder {
  /** False when the disk is too full to record a shot. */
  hasFreeStorage(): boolean;
  /**
   * The camera must be ready and must stay mounted until the video settles. Its cache directory must
   * be empty, which prepareRecording ensures.
   */
  startRecording(camera: CameraHandle): Recording;
}

export interface StartSound {
  play(): Promise<void>;
}

export interface ScreenRotation {
  /**
   * Lets the screen follow the phone until the returned function restores portrait.
   * onRemountNeeded is called after a rotation that a mounted camera would not apply to its video.
   */
  allowRotation(onRemountNeeded: () => void): () => void;
}
