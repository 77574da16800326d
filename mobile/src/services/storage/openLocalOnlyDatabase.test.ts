import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { openLocalOnlyDatabase } from './openLocalOnlyDatabase';

import { Directory, Paths } from '~test/libraryMocks/expoFileSystem';

const mockExcludeFromBackup = jest.fn((directoryUri: string) => {
  if (!new Directory(directoryUri).exists) {
    throw new Error('The file does not exist.');
  }
});

jest.mock('expo-file-system', () => require('~test/libraryMocks/expoFileSystem'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('../../../modules/backup-exclusion/getBackupExclusionModule', () => ({
  getBackupExclusionModule: () => ({ excludeFromBackup: mockExcludeFromBackup }),
}));

test("excludes the database's directory from iCloud on a fresh iOS install", async () => {
  await openLocalOnlyDatabase();

  const expectedCalls = Platform.OS === 'ios' ? [[`${Paths.document.uri}SQLite/`]] : [];
  expect(mockExcludeFromBackup.mock.calls).toEqual(expectedCalls);
});

test('opens the file that earlier releases wrote', async () => {
  await openLocalOnlyDatabase();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('sideon.db');
});
