const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'src/testing/**', 'e2e/**', 'integration/**'];

/** Directories of src/, lowest layer first. A layer imports only itself and lower layers. */
const LAYERS = [
  ['core'],
  ['db', 'i18n'],
  ['repositories'],
  ['services'],
  ['hooks', 'providers'],
  ['ui'],
];

const DEV_IMPORTS = {
  group: ['**/dev/**', '@/testing/**'],
  message: 'Production code receives stand-ins through Services.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo)($|[-/])',
  message: 'This layer runs without React and Expo.',
};

function createLayerConfig(directories, layerIndex) {
  const higherDirectories = LAYERS.slice(layerIndex + 1).flat();
  const patterns = [
    DEV_IMPORTS,
    ...(higherDirectories.includes('services') ? [FRAMEWORK_IMPORTS] : []),
    ...higherDirectories.map((directory) => ({
      group: [`@/${directory}/**`],
      message: `${directories.join(' and ')} must not import the higher layer ${directory}.`,
    })),
  ];
  return {
    files: directories.map((directory) => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'server', '**/*.gen.ts', 'test-results']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      // The type checker covers these rules, which parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', '{app,src,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  ...LAYERS.map(createLayerConfig),
]);
