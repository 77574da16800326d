import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { getBackupExclusionModule } from '../../../modules/backup-exclusion/getBackupExclusionModule';

/**
 * Creates a subdirectory of the documents directory, if it is missing, and keeps it out of iCloud
 * backups. On Android the backup rules in app.json already exclude every file.
 */
export function createLocalOnlyDirectory(directoryName: string): Directory {
  const directory = new Directory(Paths.document, directoryName);
  directory.create({ idempotent: true, intermediates: true });
  if (Platform.OS === 'ios') {
    getBackupExclusionModule().excludeFromBackup(directory.uri);
  }
  return directory;
}
