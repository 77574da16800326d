import type { Size } from '@sideon/core/pose/types';

/** A temporary file from the camera or the picker. It is never the gallery's original. */
export interface SourceVideo {
  uri: string;
}

/** width and height are upright. */
export interface VideoMetadata extends Size {
  durationMs: number;
}

export interface VideoPicker {
  /** Resolves with null when cancelled. Rejects with a VideoImportError. */
  pickVideo(): Promise<SourceVideo | null>;
}

/** A temporary image file. The receiver calls release() once. */
export interface Still {
  uri: string;
  release(): void;
}

export interface VideoInspector {
  /** Decodes one frame to prove that the file is usable. Rejects with a VideoImportError. */
  inspectVideo(videoUri: string): Promise<VideoMetadata>;
  /** A small image near tMs for list rows; it may be the nearest keyframe. */
  createThumbnail(videoUri: string, tMs: number): Promise<Still>;
  /** Exact upright frames, one for each ascending time, with sides of at most maxSideLength. */
  createStills(videoUri: string, timesMs: number[], maxSideLength: number): Promise<Still[]>;
}

/**
 * The files of each analysis. Paths are relative to the documents directory. The store methods
 * reject with VideoImportError('storage_full') when the disk is full.
 */
export interface VideoStorage {
  /** Moves a temporary file into the analysis's directory and returns its path. */
  storeVideo(analysisId: string, sourceUri: string): Promise<string>;
  /** Copies an image into the analysis's directory and returns its path. */
  storeThumbnail(analysisId: string, sourceUri: string): Promise<string>;
  /** Resolves with null when the file is missing. */
  resolveUri(path: string): Promise<string | null>;
  /** Resolves with the path of the analysis's video, or with null when it has none. */
  findVideoPath(analysisId: string): Promise<string | null>;
  listAnalysisIds(): Promise<string[]>;
  /** Does nothing when the analysis has no files. */
  deleteAnalysisFiles(analysisId: string): Promise<void>;
  /** Does nothing when the file is missing or outside the app's cache. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes all picker, thumbnail and frame files from the cache, but not the camera's. */
  purgeTemporaryFiles(): Promise<void>;
  /** Resolves with the file that the camera left in the cache, finished or not, or with null. */
  findCameraVideo(): Promise<SourceVideo | null>;
  deleteCameraVideos(): Promise<void>;
  /** Replaces the manifest, of which there is at most one. */
  writeRecordingManifest(json: string): Promise<void>;
  /** Resolves with null when there is none. */
  readRecordingManifest(): Promise<string | null>;
  /** Does nothing when there is none. It needs no free space. */
  deleteRecordingManifest(): Promise<void>;
}

/** Longest side of a list thumbnail in pixels: a 96-point row on a 3x screen, cropped to fill. */
export const THUMBNAIL_SIDE_LENGTH = 512;
