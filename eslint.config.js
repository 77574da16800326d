const { defineConfig, globalIgnores } = require('eslint/config');
const nativeConfig = require('eslint-config-universe/flat/native');
const nodeConfig = require('eslint-config-universe/flat/node');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEV_IMPORTS = {
  regex: '^(~dev/|~test/|@sideon/dev|(\\.\\./)+(dev|test)/)',
  message: 'Production code must not import from dev/ or test/.',
};
const SERVER_IMPORTS = {
  regex: '^(@sideon/server|(\\.\\./)+server/)',
  message: 'Only dev/ and test/ may import from server/.',
};
const SERVICE_IMPORTS = {
  regex: '^(~/|(\\.\\./)+)(services|stores)/',
  allowTypeImports: true,
  message: 'UI code reaches services and stores through hooks.',
};

/** Forbids imports from the given directories of mobile/src. */
function forbidLayers(...layers) {
  return {
    regex: `^(~/|(\\.\\./)+)(${layers.join('|')})/`,
    message: 'Imports run one way: screens, views, components, atoms.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictAppImports(files, patterns) {
  return restrictImports(files, [DEV_IMPORTS, SERVER_IMPORTS, ...patterns]);
}

module.exports = defineConfig([
  globalIgnores(['**/{dist,build,.expo,.cache}/', '{mobile,dev}/{ios,android}/', 'test-results/']),
  { ignores: ['server/**', '**/*.js'], extends: [nativeConfig] },
  { files: ['server/**/*.ts', '**/*.js'], extends: [nodeConfig] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  { files: ['{mobile,dev}/**/*.{ts,tsx}'], rules: { 'react-hooks/exhaustive-deps': 'error' } },
  restrictImports(
    ['core/**/*.ts'],
    [DEV_IMPORTS, { regex: '^(?!\\.|zod$)', message: 'core/ imports only itself and zod.' }]
  ),
  restrictImports(
    ['server/**/*.ts'],
    [DEV_IMPORTS, { regex: '^(~/|@sideon/mobile)', message: 'server/ must not import the app.' }]
  ),
  restrictAppImports(['mobile/**/*.{ts,tsx}'], []),
  restrictAppImports(['mobile/src/screens/**/*.{ts,tsx}'], [SERVICE_IMPORTS]),
  restrictAppImports(
    ['mobile/src/views/**/*.{ts,tsx}'],
    [SERVICE_IMPORTS, forbidLayers('screens')]
  ),
  restrictAppImports(
    ['mobile/src/components/**/*.{ts,tsx}'],
    [SERVICE_IMPORTS, forbidLayers('screens', 'views')]
  ),
  restrictAppImports(
    ['mobile/src/atoms/**/*.{ts,tsx}'],
    [SERVICE_IMPORTS, forbidLayers('screens', 'views', 'components')]
  ),
  restrictAppImports(
    ['mobile/src/{services,stores,hooks,utils}/**/*.{ts,tsx}'],
    [forbidLayers('screens', 'views', 'components', 'atoms')]
  ),
]);
