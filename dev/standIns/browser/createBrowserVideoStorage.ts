import { fetchBlob } from './fetchBlob';

import { VideoImportError } from '~/services/video/VideoImportError';
import {
  ANALYSES_DIRECTORY_NAME,
  THUMBNAIL_FILE_NAME,
  getAnalysisFilePath,
  getVideoFileName,
  selectVideoPath,
} from '~/services/video/analysisFilePaths';
import type { VideoStorage } from '~/services/video/types';

const MANIFEST_STORAGE_KEY = 'recordingManifest';

function isDomException(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

async function resolveUnlessMissing<Value>(operation: Promise<Value>): Promise<Value | null> {
  try {
    return await operation;
  } catch (error) {
    if (isDomException(error, 'NotFoundError')) {
      return null;
    }
    throw error;
  }
}

async function openAnalysesDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(ANALYSES_DIRECTORY_NAME, { create: true });
}

async function listEntryNames(directory: FileSystemDirectoryHandle): Promise<string[]> {
  const names: string[] = [];
  for await (const name of directory.keys()) {
    names.push(name);
  }
  return names;
}

async function openFile(path: string, options: { create: boolean }): Promise<FileSystemFileHandle> {
  const [, analysisId, fileName] = path.split('/');
  const analysesDirectory = await openAnalysesDirectory();
  const directory = await analysesDirectory.getDirectoryHandle(analysisId, options);
  return directory.getFileHandle(fileName, options);
}

async function writeFile(path: string, sourceUri: string): Promise<void> {
  const blob = await fetchBlob(sourceUri);
  try {
    const handle = await openFile(path, { create: true });
    await blob.stream().pipeTo(await handle.createWritable());
  } catch (error) {
    if (isDomException(error, 'QuotaExceededError')) {
      throw new VideoImportError('storage_full', `No quota left for ${path}`, { cause: error });
    }
    throw error;
  }
}

/** Keeps the files in the origin private file system. Temporary files are object URLs. */
export function createBrowserVideoStorage(): VideoStorage {
  const objectUrlsByPath = new Map<string, string>();
  /** Stands in for the camera's directory: a video stays here until it is stored or deleted. */
  let unstoredVideoUri: string | null = null;

  function revokeTemporaryUrl(uri: string): void {
    URL.revokeObjectURL(uri);
    if (uri === unstoredVideoUri) {
      unstoredVideoUri = null;
    }
  }

  function revokeObjectUrls(pathPrefix: string): void {
    for (const [path, objectUrl] of objectUrlsByPath) {
      if (path.startsWith(pathPrefix)) {
        URL.revokeObjectURL(objectUrl);
        objectUrlsByPath.delete(path);
      }
    }
  }

  async function storeFile(analysisId: string, fileName: string, uri: string): Promise<string> {
    const path = getAnalysisFilePath(analysisId, fileName);
    await writeFile(path, uri);
    revokeObjectUrls(path);
    return path;
  }

  return {
    async storeVideo(analysisId, sourceUri) {
      unstoredVideoUri ??= sourceUri;
      const path = await storeFile(analysisId, getVideoFileName(sourceUri), sourceUri);
      revokeTemporaryUrl(sourceUri);
      return path;
    },

    storeThumbnail: (analysisId, sourceUri) =>
      storeFile(analysisId, THUMBNAIL_FILE_NAME, sourceUri),

    async resolveUri(path) {
      const handle = await resolveUnlessMissing(openFile(path, { create: false }));
      if (handle === null) {
        return null;
      }
      const file = await handle.getFile();
      const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(file);
      objectUrlsByPath.set(path, objectUrl);
      return objectUrl;
    },

    async findVideoPath(analysisId) {
      const analysesDirectory = await openAnalysesDirectory();
      const directory = await resolveUnlessMissing(
        analysesDirectory.getDirectoryHandle(analysisId)
      );
      return directory && selectVideoPath(analysisId, await listEntryNames(directory));
    },

    listAnalysisIds: async () => listEntryNames(await openAnalysesDirectory()),

    async deleteAnalysisFiles(analysisId) {
      const analysesDirectory = await openAnalysesDirectory();
      await resolveUnlessMissing(analysesDirectory.removeEntry(analysisId, { recursive: true }));
      revokeObjectUrls(getAnalysisFilePath(analysisId, ''));
    },

    deleteTemporaryFile: async (uri) => revokeTemporaryUrl(uri),

    // Object URLs do not outlive the page, so none is left over from an earlier launch.
    purgeTemporaryFiles: () => Promise.resolve(),

    findCameraVideo: async () => (unstoredVideoUri === null ? null : { uri: unstoredVideoUri }),

    async deleteCameraVideos() {
      if (unstoredVideoUri !== null) {
        revokeTemporaryUrl(unstoredVideoUri);
      }
    },

    writeRecordingManifest: async (json) => localStorage.setItem(MANIFEST_STORAGE_KEY, json),
    readRecordingManifest: async () => localStorage.getItem(MANIFEST_STORAGE_KEY),
    deleteRecordingManifest: async () => localStorage.removeItem(MANIFEST_STORAGE_KEY),
  };
}
