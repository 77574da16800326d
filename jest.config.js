const moduleNameMapper = {
  '^~/(.*)$': '<rootDir>/mobile/src/$1',
  '^~dev/(.*)$': '<rootDir>/dev/$1',
  '^~test/(.*)$': '<rootDir>/test/$1',
};

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/mobile/**/*.test.ts?(x)'],
    moduleNameMapper,
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/app/setupApp.ts'],
  };
}

function createNodeProject(displayName, tsconfig) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/${displayName}/**/*.test.ts`],
    moduleNameMapper,
    transform: { '\\.ts$': ['ts-jest', { tsconfig }] },
  };
}

const commonJsOptions = {
  target: 'es2022',
  module: 'node16',
  moduleResolution: 'node16',
  isolatedModules: true,
  resolveJsonModule: true,
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('core', commonJsOptions),
    createNodeProject('dev', commonJsOptions),
    createNodeProject('server', '<rootDir>/server/tsconfig.json'),
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
