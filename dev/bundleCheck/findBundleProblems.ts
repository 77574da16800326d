interface BundleContents {
  /** The source map's entries: paths from the repository root, with a leading slash. */
  sourcePaths: string[];
  /** Expo names each exported asset by the MD5 hash of its content. */
  assetHashes: string[];
}

/** Each proves that a phone implementation is wired in: our adapter, and the library beneath it. */
export const REQUIRED_SOURCE_PATHS = [
  '/mobile/src/services/createDeviceServices.ts',
  '/mobile/src/services/billing/createStoreBilling.ts',
  '/mobile/src/services/camera/createVideoRecorder.ts',
  '/mobile/src/services/pose/device/createFrameDecoder.ts',
  '/mobile/src/services/pose/device/createModelLoader.ts',
  '/mobile/src/services/video/createVideoStorage.ts',
  '/node_modules/expo-background-task/',
  '/node_modules/expo-gl/',
  '/node_modules/expo-image-picker/',
  '/node_modules/expo-network/',
  '/node_modules/expo-secure-store/',
  '/node_modules/expo-sqlite/',
  '/node_modules/expo-video-thumbnails/',
  '/node_modules/react-native-fast-tflite/',
];

const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|server)\/|^\/(mobile|core)\/.*\.test\.tsx?$|^\/node_modules\/(@litertjs|mediabunny|react-native-web|expo-dev-client)\//;

/** Returns one message for each problem of an exported bundle. */
export function findBundleProblems(
  { sourcePaths, assetHashes }: BundleContents,
  modelHashesByName: Record<string, string>
): string[] {
  const missingModels = Object.keys(modelHashesByName).filter(
    (name) => !assetHashes.includes(modelHashesByName[name])
  );
  const missingSources = REQUIRED_SOURCE_PATHS.filter(
    (requiredPath) => !sourcePaths.some((sourcePath) => sourcePath.startsWith(requiredPath))
  );
  const forbiddenSources = sourcePaths.filter((path) => FORBIDDEN_SOURCE_PATTERN.test(path));

  return [
    ...missingModels.map((name) => `The model ${name} is missing.`),
    ...missingSources.map((path) => `${path} is missing.`),
    ...forbiddenSources.map((path) => `${path} must not be in a release.`),
  ];
}
