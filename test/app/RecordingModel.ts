import type { StrokeSetup } from '@sideon/core/stroke/types';

import type { HeadlessApp } from './launchApp';
import type { FakePhone } from '../fakes/FakePhone';

import { UnsavedRecordingError } from '~/services/analysis/UnsavedRecordingError';
import { VideoImportError } from '~/services/video/VideoImportError';

/** Films and discards as a player does, and knows which recordings must exist and which must not. */
export class RecordingModel {
  /** While true, opening a recording times out, so that it stays unsaved. */
  isDecoderStalled = false;
  /** True while the Capture screen cannot be left. */
  isCapturing = false;
  /** The recording for which the Capture screen offers Discard. */
  unsavedId = '';
  private readonly expectedSetupsById = new Map<string, StrokeSetup>();
  private readonly recordedIds = new Set<string>();
  private readonly deletedIds = new Set<string>();

  constructor({ files }: FakePhone) {
    const inspectVideo = files.inspectVideo.bind(files);
    files.inspectVideo = async (videoUri) => {
      if (this.isDecoderStalled && [...this.recordedIds].some((id) => videoUri.includes(id))) {
        throw new VideoImportError('load_timeout', `${videoUri} did not load.`);
      }
      return inspectVideo(videoUri);
    };
  }

  async recordVideo({ phone, state }: HeadlessApp, setup: StrokeSetup): Promise<void> {
    this.isCapturing = true;
    try {
      const analysisId = await state.prepareRecording(setup);
      this.recordedIds.add(analysisId);
      this.expectedSetupsById.set(analysisId, setup);
      await state.saveRecording(analysisId, phone.files.addCameraVideo());
    } catch (error) {
      if (!(error instanceof UnsavedRecordingError)) {
        throw error;
      }
      this.unsavedId = error.analysisId;
    }
    this.isCapturing = false;
  }

  /** A kill before the deletion resolves may leave the recordings or remove them. */
  async trackDeletion(deletion: Promise<void>, analysisIds = [...this.recordedIds]): Promise<void> {
    analysisIds.forEach((analysisId) => this.expectedSetupsById.delete(analysisId));
    await deletion;
    analysisIds.forEach((analysisId) => this.deletedIds.add(analysisId));
  }

  expectRecordings(app: HeadlessApp): void {
    // A re-run in the sequence changes the hand, but never the shot or the angle.
    this.expectedSetupsById.forEach(({ shotTypeId, angle }, analysisId) =>
      expect(app.getAnalysis(analysisId)).toMatchObject({ shotTypeId, angle })
    );
    expect(app.state.analyses.filter(({ id }) => this.deletedIds.has(id))).toEqual([]);
  }
}
