import { findMissingNotices } from './findMissingNotices';

const NOTICES = [{ name: 'expo' }, { name: '@expo/vector-icons' }];

test('accepts our own files and the packages that have a notice', () => {
  const sourcePaths = [
    '/mobile/index.ts',
    '/node_modules/expo/src/Expo.ts',
    '/node_modules/@expo/vector-icons/build/index.js',
  ];

  expect(findMissingNotices(sourcePaths, NOTICES)).toEqual([]);
});

test('names a nested package without a notice once', () => {
  const sourcePaths = ['index.js', 'parse.js'].map(
    (fileName) => `/node_modules/expo/node_modules/semver/${fileName}`
  );

  expect(findMissingNotices(sourcePaths, NOTICES)).toEqual([
    'The license notice of semver is missing.',
  ]);
});
