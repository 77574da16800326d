const paths = { '~/*': ['../mobile/src/*'], '~dev/*': ['../dev/*'], '~test/*': ['../test/*'] };

// Knip's Expo plugin assumes expo-updates unless it is disabled; the app has no remote updates.
const EXPO_UPDATES = 'expo-updates';

/** The entries are the files that a bundler, a child process or jest.mock loads by path. */
module.exports = {
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      // Knip does not follow the imports of these helpers from the tests in mobile/.
      entry: ['test/{app,fakes,libraryMocks,pose}/*.{ts,tsx}'],
    },
    core: {
      paths,
      entry: ['src/**/*.test.ts'],
      includeEntryExports: true,
    },
    mobile: {
      paths,
      entry: ['*.config.js', '**/*.test.{ts,tsx}'],
      // app.config.js throws without BACKEND_URL.
      expo: { config: ['app.json'] },
      ignoreDependencies: [EXPO_UPDATES],
    },
    server: {
      paths,
      entry: ['src/main.ts', 'src/**/*.test.ts'],
      // spawnBackend passes it to node by name.
      ignoreDependencies: ['ts-node'],
    },
    dev: {
      paths,
      entry: [
        '*.config.js',
        'commands/*.ts',
        '**/*Page.ts',
        '**/*.test.ts',
        'bench/{backendProbe.js,timeAnalysis.ts}',
        'standIns/pose/modelWorker.ts',
        'standIns/servers/exitWithParent.js',
      ],
      // Its Expo config repeats mobile's plugins.
      expo: false,
      ignoreDependencies: [
        // Autolinking finds the native modules through these two.
        '@sideon/mobile',
        'expo-dev-client',
        // Skia pins the version whose WebAssembly file the preview serves.
        'canvaskit-wasm',
      ],
    },
  },
};
