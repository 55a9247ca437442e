const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'tests/**', 'e2e/**'];
const SOURCE_LAYERS = [
  'screens',
  'components',
  'hooks',
  'contexts',
  'stores',
  'services',
  'storage',
  'adapters',
  'theme',
  'i18n',
];

const DEV_IMPORTS = {
  regex: '^\\.{1,2}/(\\.\\./)*(dev|tests|e2e|bench)/',
  message: 'Only dev/, tests and benchmarks import from dev/ or from test support.',
};
const REAL_ADAPTER_IMPORTS = {
  regex: '^(\\.\\./)+(adapters/(?!(.+/)?types$)|modules/)',
  message: 'Import the adapter interface (types.ts). The entry point hands in the implementation.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@react-native)',
  message: 'This layer imports nothing from React, React Native or Expo.',
};

function forbidLayers(layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    message: 'Imports run one way: route, screen, hook, store or service, then domain, storage and adapters.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

/** Node has these, so a call would pass the tests and throw on a phone. */
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not have it.' }));

const UI_LAYERS = ['screens', 'components', 'hooks', 'contexts'];

module.exports = defineConfig([
  { ignores: ['build/', 'ios/', 'android/', 'screenshots/', 'test-results/', '**/.expo/'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  restrictImports(['index.ts', 'src/**', 'modules/**'], []),
  restrictImports(['app/**'], [{ regex: '/src/(services|stores|storage|adapters)/' }]),
  restrictImports(['src/screens/**'], [REAL_ADAPTER_IMPORTS, forbidLayers(['storage'])]),
  restrictImports(['src/components/**'], [REAL_ADAPTER_IMPORTS, forbidLayers(['screens', 'storage'])]),
  restrictImports(
    ['src/hooks/**', 'src/contexts/**'],
    [REAL_ADAPTER_IMPORTS, forbidLayers(['screens', 'components', 'storage'])],
  ),
  restrictImports(
    ['src/services/**', 'src/stores/**'],
    [REAL_ADAPTER_IMPORTS, FRAMEWORK_IMPORTS, forbidLayers(UI_LAYERS)],
  ),
  restrictImports(
    ['src/storage/**'],
    [REAL_ADAPTER_IMPORTS, FRAMEWORK_IMPORTS, forbidLayers([...UI_LAYERS, 'services', 'stores'])],
  ),
  restrictImports(['src/adapters/**'], [forbidLayers([...UI_LAYERS, 'services', 'stores', 'storage'])]),
  restrictImports(['src/domain/**'], [FRAMEWORK_IMPORTS, forbidLayers([...SOURCE_LAYERS, 'modules'])]),
]);
