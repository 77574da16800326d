import { Directory, File, Paths } from 'expo-file-system';

/** The subdirectories of the cache that the libraries and the video-frames module write to. */
export const CACHE_DIRECTORY_NAMES = {
  camera: 'Camera',
  picker: 'ImagePicker',
  thumbnails: 'VideoThumbnails',
  images: 'ImageManipulator',
  frames: 'VideoFrames',
} as const;

/** delete() throws for a missing path. */
export function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}

export function isInCache(uri: string): boolean {
  return uri.startsWith(Paths.cache.uri);
}

/** Does nothing when the file is missing or outside the cache. */
export function deleteCacheFile(uri: string): void {
  if (isInCache(uri)) {
    deleteIfPresent(new File(uri));
  }
}

export function deleteCacheDirectory(directoryName: string): void {
  deleteIfPresent(new Directory(Paths.cache, directoryName));
}

/** Returns any one file of the directory, or null when it has none. */
export function findCacheFile(directoryName: string): File | null {
  const directory = new Directory(Paths.cache, directoryName);
  const entries = directory.exists ? directory.list() : [];
  const file = entries.find((entry) => entry instanceof File);
  // iOS can list a file under /private/var, which isInCache would not match with /var.
  return file ? new File(directory, file.name) : null;
}
