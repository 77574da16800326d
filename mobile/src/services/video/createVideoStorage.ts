import { Directory, File, Paths } from 'expo-file-system';

import { VideoImportError } from './VideoImportError';
import {
  ANALYSES_DIRECTORY_NAME,
  THUMBNAIL_FILE_NAME,
  getAnalysisFilePath,
  getVideoFileName,
} from './analysisFilePaths';
import type { VideoStorage } from './types';
import {
  CACHE_DIRECTORY_NAMES,
  deleteCacheDirectory,
  deleteCacheFile,
  deleteIfPresent,
  isInCache,
} from '../storage/cacheFiles';
import { createLocalOnlyDirectory } from '../storage/createLocalOnlyDirectory';
import { isCausedByFullDisk } from '../storage/diskSpace';

async function storeFile(
  analysisId: string,
  fileName: string,
  sourceUri: string,
  transfer: 'copy' | 'move'
): Promise<string> {
  try {
    const directory = new Directory(createLocalOnlyDirectory(ANALYSES_DIRECTORY_NAME), analysisId);
    directory.create({ idempotent: true });
    await new File(sourceUri)[transfer](new File(directory, fileName), { overwrite: true });
  } catch (error) {
    throw isCausedByFullDisk(error)
      ? new VideoImportError('storage_full', `No disk space for ${fileName}`, { cause: error })
      : error;
  }
  return getAnalysisFilePath(analysisId, fileName);
}

export function createVideoStorage(): VideoStorage {
  return {
    storeVideo(analysisId, sourceUri) {
      // A file outside the cache is not the app's to move.
      const transfer = isInCache(sourceUri) ? 'move' : 'copy';
      return storeFile(analysisId, getVideoFileName(sourceUri), sourceUri, transfer);
    },

    storeThumbnail: (analysisId, sourceUri) =>
      storeFile(analysisId, THUMBNAIL_FILE_NAME, sourceUri, 'copy'),

    async resolveUri(path) {
      const file = new File(Paths.document, path);
      return file.exists ? file.uri : null;
    },

    async listAnalysisIds() {
      const entries = createLocalOnlyDirectory(ANALYSES_DIRECTORY_NAME).list();
      return entries.filter((entry) => entry instanceof Directory).map(({ name }) => name);
    },

    async deleteAnalysisFiles(analysisId) {
      deleteIfPresent(new Directory(Paths.document, ANALYSES_DIRECTORY_NAME, analysisId));
    },

    async deleteTemporaryFile(uri) {
      deleteCacheFile(uri);
    },

    async purgeTemporaryFiles() {
      Object.values(CACHE_DIRECTORY_NAMES).forEach(deleteCacheDirectory);
    },
  };
}
