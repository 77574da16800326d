import { Paths } from 'expo-file-system';

export const BYTES_PER_MEGABYTE = 1_000_000;

/** Below this, a failed write is attributed to the disk. */
const NEARLY_FULL_BYTES = 20 * BYTES_PER_MEGABYTE;

/** Android's errno name, and the wording of POSIX and Foundation errors. */
const DISK_FULL_PATTERN = /ENOSPC|no space left|enough space|out of space/i;

export function hasFreeBytes(byteCount: number): boolean {
  return Paths.availableDiskSpace >= byteCount;
}

/** The libraries have no error code for a full disk, and iOS localizes the message. */
export function isCausedByFullDisk(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error)) || !hasFreeBytes(NEARLY_FULL_BYTES);
}
