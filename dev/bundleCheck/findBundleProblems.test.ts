import { REQUIRED_SOURCE_PATHS, findBundleProblems } from './findBundleProblems';

const MODEL_HASHES = { 'lite.tflite': 'hash' };
const RELEASE = { sourcePaths: REQUIRED_SOURCE_PATHS, assetHashes: ['hash'] };

test('accepts a bundle with every model and adapter', () => {
  expect(findBundleProblems(RELEASE, MODEL_HASHES)).toEqual([]);
});

test('names a missing model', () => {
  const problems = findBundleProblems({ ...RELEASE, assetHashes: [] }, MODEL_HASHES);

  expect(problems).toEqual(['The model lite.tflite is missing.']);
});

test('names a missing adapter', () => {
  const [missingPath, ...sourcePaths] = REQUIRED_SOURCE_PATHS;

  const problems = findBundleProblems({ ...RELEASE, sourcePaths }, MODEL_HASHES);

  expect(problems).toEqual([`${missingPath} is missing.`]);
});

test.each([
  '/dev/standIns/FakeBilling.ts',
  '/test/fakes/FakePhone.ts',
  '/mobile/src/App.test.tsx',
  '/node_modules/mediabunny/dist/index.js',
])('refuses %s', (path) => {
  const sourcePaths = [...REQUIRED_SOURCE_PATHS, path];

  const problems = findBundleProblems({ ...RELEASE, sourcePaths }, MODEL_HASHES);

  expect(problems).toEqual([`${path} must not be in a release.`]);
});
