import { Directory, File, Paths } from 'expo-file-system';

import { VideoImportError } from './VideoImportError';
import {
  ANALYSES_DIRECTORY_NAME,
  THUMBNAIL_FILE_NAME,
  getAnalysisFilePath,
  getVideoFileName,
  selectVideoPath,
} from './analysisFilePaths';
import type { VideoStorage } from './types';
import {
  CACHE_DIRECTORY_NAMES,
  deleteCacheDirectory,
  deleteCacheFile,
  deleteIfPresent,
  findCacheFile,
  isInCache,
} from '../storage/cacheFiles';
import { createLocalOnlyDirectory } from '../storage/createLocalOnlyDirectory';
import { isCausedByFullDisk } from '../storage/diskSpace';

/** It is beside the directories of the analyses, where no backup includes it. */
const MANIFEST_FILE_NAME = 'recording.json';

function getManifestFile(): File {
  return new File(Paths.document, ANALYSES_DIRECTORY_NAME, MANIFEST_FILE_NAME);
}

function getAnalysisDirectory(analysisId: string): Directory {
  return new Directory(Paths.document, ANALYSES_DIRECTORY_NAME, analysisId);
}

function convertWriteError(error: unknown, fileName: string): unknown {
  return isCausedByFullDisk(error)
    ? new VideoImportError('storage_full', `No disk space for ${fileName}`, { cause: error })
    : error;
}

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
    throw convertWriteError(error, fileName);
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

    async findVideoPath(analysisId) {
      const directory = getAnalysisDirectory(analysisId);
      const fileNames = directory.exists ? directory.list().map(({ name }) => name) : [];
      return selectVideoPath(analysisId, fileNames);
    },

    async listAnalysisIds() {
      const entries = createLocalOnlyDirectory(ANALYSES_DIRECTORY_NAME).list();
      return entries.filter((entry) => entry instanceof Directory).map(({ name }) => name);
    },

    async deleteAnalysisFiles(analysisId) {
      deleteIfPresent(getAnalysisDirectory(analysisId));
    },

    async deleteTemporaryFile(uri) {
      deleteCacheFile(uri);
    },

    async purgeTemporaryFiles() {
      Object.values(CACHE_DIRECTORY_NAMES)
        .filter((directoryName) => directoryName !== CACHE_DIRECTORY_NAMES.camera)
        .forEach(deleteCacheDirectory);
    },

    async findCameraVideo() {
      const file = findCacheFile(CACHE_DIRECTORY_NAMES.camera);
      return file && { uri: file.uri };
    },

    async deleteCameraVideos() {
      deleteCacheDirectory(CACHE_DIRECTORY_NAMES.camera);
    },

    async writeRecordingManifest(json) {
      try {
        createLocalOnlyDirectory(ANALYSES_DIRECTORY_NAME);
        getManifestFile().write(json);
      } catch (error) {
        throw convertWriteError(error, MANIFEST_FILE_NAME);
      }
    },

    async readRecordingManifest() {
      const file = getManifestFile();
      return file.exists ? file.text() : null;
    },

    async deleteRecordingManifest() {
      deleteIfPresent(getManifestFile());
    },
  };
}
