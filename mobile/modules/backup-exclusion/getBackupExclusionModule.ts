import { requireNativeModule } from 'expo';

interface BackupExclusionModule {
  /** Covers everything inside the directory. Throws when the directory is missing. */
  excludeFromBackup(directoryUri: string): void;
}

/** iOS only. */
export function getBackupExclusionModule(): BackupExclusionModule {
  return requireNativeModule('BackupExclusion');
}
