import type { StrokeSetup } from '@sideon/core/stroke/types';

import type { AnalysisRepository } from './AnalysisRepository';
import { UnsavedRecordingError } from './UnsavedRecordingError';
import { type ImportServices, importVideo } from './importVideo';
import { readManifest, writeManifest } from './recordingManifest';

import { VideoImportError, isUnusableVideoError } from '~/services/video/VideoImportError';
import type { SourceVideo } from '~/services/video/types';
import { logError } from '~/utils/logError';

/**
 * The one recording that has no row yet. Unlike a picked video it has no other copy, so a manifest
 * with its id and setup is written before the camera starts and deleted after the row is inserted.
 * The video in the camera's directory always belongs to that manifest. Calls must not overlap.
 */
export class PendingRecording {
  /** While true, the camera may be writing the video, which would be unreadable if moved. */
  private isCameraInUse = false;

  constructor(
    private readonly repository: AnalysisRepository,
    private readonly services: ImportServices
  ) {}

  async findAnalysisId(): Promise<string | null> {
    return (await readManifest(this.services.videoStorage))?.analysisId ?? null;
  }

  /** Saves the previous recording first, and rejects with its UnsavedRecordingError. */
  async prepareRecording(analysisId: string, setup: StrokeSetup): Promise<void> {
    const { videoStorage } = this.services;
    this.isCameraInUse = false;
    await this.recoverRecording();
    await videoStorage.deleteCameraVideos();
    await writeManifest(videoStorage, { analysisId, createdAt: Date.now(), setup });
    this.isCameraInUse = true;
  }

  /** Without a source, it continues from wherever an earlier attempt left the video. */
  async saveRecording(analysisId: string, source?: SourceVideo): Promise<void> {
    this.isCameraInUse = false;
    try {
      if (!this.repository.findRecord(analysisId)) {
        await this.addDraft(analysisId, source);
      }
    } catch (error) {
      if (!isUnusableVideoError(error)) {
        throw new UnsavedRecordingError(analysisId, error);
      }
      await this.cleanUpRecording(analysisId);
      throw error;
    }
    await this.cleanUpRecording(analysisId);
  }

  /** Saves what a kill or a failed save left. Rejects with an UnsavedRecordingError. */
  async recoverRecording(): Promise<void> {
    const analysisId = this.isCameraInUse ? null : await this.findAnalysisId();
    if (analysisId === null) {
      return;
    }
    try {
      await this.saveRecording(analysisId);
    } catch (error) {
      // A cancelled countdown or a kill during the recording leaves no usable video.
      if (!isUnusableVideoError(error)) {
        throw error;
      }
    }
  }

  /** Deletes the manifest, and the video unless it has a row. Ignores any other analysisId. */
  async removeRecording(analysisId: string): Promise<void> {
    const { videoStorage } = this.services;
    if ((await this.findAnalysisId()) !== analysisId) {
      return;
    }
    await videoStorage.deleteRecordingManifest();
    await videoStorage.deleteCameraVideos();
    if (!this.repository.findRecord(analysisId)) {
      await videoStorage.deleteAnalysisFiles(analysisId);
    }
  }

  /** A failure here must not hide the outcome of the save. The next launch repeats the removal. */
  private cleanUpRecording(analysisId: string): Promise<void> {
    return this.removeRecording(analysisId).catch((error: unknown) =>
      logError(`Removing the pending recording of analysis ${analysisId} failed.`, error)
    );
  }

  private async addDraft(analysisId: string, source?: SourceVideo): Promise<void> {
    const { videoStorage } = this.services;
    const manifest = await readManifest(videoStorage);
    if (manifest?.analysisId !== analysisId) {
      throw new VideoImportError('empty', `Analysis ${analysisId} has no pending recording.`);
    }
    // The camera's file comes first: a move that falls back to copying can leave a partial target.
    const cameraVideo = source ?? (await videoStorage.findCameraVideo());
    const videoPath = cameraVideo
      ? await videoStorage.storeVideo(analysisId, cameraVideo.uri)
      : await videoStorage.findVideoPath(analysisId);
    if (videoPath === null) {
      throw new VideoImportError('empty', `The camera wrote no file for analysis ${analysisId}.`);
    }
    await this.repository.addRecord(await importVideo(this.services, manifest, videoPath));
  }
}
