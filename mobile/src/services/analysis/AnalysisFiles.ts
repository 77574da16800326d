import type { StrokeSetup } from '@sideon/core/stroke/types';
import pLimit from 'p-limit';

import type { AnalysisRepository } from './AnalysisRepository';
import { PendingRecording } from './PendingRecording';
import { type ImportServices, importVideo } from './importVideo';
import type { Analysis } from './types';

import { isDiskFullError } from '~/services/database/isDiskFullError';
import { VideoImportError } from '~/services/video/VideoImportError';
import type { SourceVideo } from '~/services/video/types';
import { logError } from '~/utils/logError';

interface FileDependencies extends ImportServices {
  createId: () => string;
}

/**
 * The operations that change both rows and files. Files are created before their row and deleted
 * after it, so a crash leaves only files without a row, which the next launch purges unless they
 * are the pending recording. Operations run one at a time, so that a purge never sees a
 * half-finished import. All records must be loaded.
 */
export class AnalysisFiles {
  private readonly limit = pLimit(1);
  private readonly pendingRecording: PendingRecording;

  constructor(
    private readonly repository: AnalysisRepository,
    private readonly dependencies: FileDependencies
  ) {
    this.pendingRecording = new PendingRecording(repository, dependencies);
  }

  createDraft(source: SourceVideo, setup: StrokeSetup): Promise<Analysis> {
    return this.limit(async () => {
      const analysisId = this.dependencies.createId();
      try {
        const videoPath = await this.dependencies.videoStorage.storeVideo(analysisId, source.uri);
        const details = { analysisId, createdAt: Date.now(), setup };
        const draft = await importVideo(this.dependencies, details, videoPath);
        await this.repository.addRecord(draft);
        return draft;
      } catch (error) {
        await this.discardImport(analysisId, source);
        throw convertToImportError(error);
      }
    });
  }

  prepareRecording(setup: StrokeSetup): Promise<string> {
    return this.limit(async () => {
      const analysisId = this.dependencies.createId();
      await this.pendingRecording.prepareRecording(analysisId, setup);
      return analysisId;
    });
  }

  saveRecording(analysisId: string, source?: SourceVideo): Promise<void> {
    return this.limit(() => this.pendingRecording.saveRecording(analysisId, source));
  }

  recoverRecording(): Promise<void> {
    return this.limit(() => this.pendingRecording.recoverRecording());
  }

  deleteAnalysis(analysisId: string): Promise<void> {
    return this.limit(async () => {
      // The manifest goes before the row, or a kill would turn the files into a draft again.
      await this.pendingRecording.removeRecording(analysisId);
      await this.deleteRows([analysisId], () => this.repository.deleteRecord(analysisId));
      await this.deleteFiles([analysisId]);
      await this.repository.eraseDeletedRows();
    });
  }

  deleteAllAnalyses(): Promise<void> {
    return this.limit(async () => {
      const pendingId = await this.pendingRecording.findAnalysisId();
      if (pendingId !== null) {
        await this.pendingRecording.removeRecording(pendingId);
      }
      await this.deleteRows(this.getListedIds(), () => this.repository.deleteAllRecords());
      await this.deleteUnreferencedData();
    });
  }

  /** Finishes what a crash interrupted. Call it only at launch, while no temporary file is in use. */
  purgeOrphans(): Promise<void> {
    return this.limit(() => this.deleteUnreferencedData());
  }

  /** A failure here must not hide why the import failed. The next launch purges what is left. */
  private async discardImport(analysisId: string, source: SourceVideo): Promise<void> {
    try {
      await this.deleteFiles([analysisId]);
      await this.dependencies.videoStorage.deleteTemporaryFile(source.uri);
    } catch (error) {
      logError(`Discarding the import of analysis ${analysisId} failed.`, error);
    }
  }

  private async deleteRows(analysisIds: string[], runDeletion: () => Promise<void>): Promise<void> {
    try {
      await runDeletion();
    } catch (error) {
      if (!isDiskFullError(error)) {
        throw error;
      }
      // Deleting rows needs space for the write-ahead log, which the videos provide.
      await this.deleteFiles(analysisIds);
      await runDeletion();
    }
  }

  private async deleteFiles(analysisIds: string[]): Promise<void> {
    for (const analysisId of analysisIds) {
      await this.dependencies.videoStorage.deleteAnalysisFiles(analysisId);
    }
  }

  private getListedIds(): string[] {
    return this.repository.getRecords().map((record) => record.id);
  }

  private async deleteUnreferencedData(): Promise<void> {
    const { videoStorage } = this.dependencies;
    await videoStorage.purgeTemporaryFiles();
    const pendingId = await this.pendingRecording.findAnalysisId();
    if (pendingId === null) {
      await videoStorage.deleteCameraVideos();
    }
    const referencedIds = new Set([...this.getListedIds(), pendingId]);
    const storedIds = await videoStorage.listAnalysisIds();
    await this.deleteFiles(storedIds.filter((analysisId) => !referencedIds.has(analysisId)));
    await this.repository.eraseDeletedRows();
  }
}

function convertToImportError(error: unknown): VideoImportError {
  if (error instanceof VideoImportError) {
    return error;
  }
  const reason = isDiskFullError(error) ? 'storage_full' : 'unavailable';
  return new VideoImportError(reason, `Saving the draft failed: ${String(error)}`, {
    cause: error,
  });
}
