const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/test/**', 'e2e/**'];

const UI_LAYERS = ['screens', 'components', 'navigation', 'context', 'hooks', 'theme'];
const DEVICE_LAYERS = ['adapters', 'tasks'];
const SERVICE_LAYERS = ['storage', 'api', 'interfaces', 'i18n'];
const LOGIC_LAYERS = ['runtime', ...SERVICE_LAYERS, 'domain'];

const UI_EXPO_PACKAGES = ['expo-font', 'expo-image', 'expo-splash-screen', 'expo-status-bar'];
const DEVICE_LIBRARIES = [
  'expo',
  'expo-*',
  ...UI_EXPO_PACKAGES.map((name) => `!${name}`),
  '@react-native-community/netinfo',
  'react-native-background-actions',
  'react-native-ble-plx',
];
const REACT_LIBRARIES = ['react', 'react-*', '@react-*', 'expo', 'expo-*'];

const toPaths = (layers) => layers.map((layer) => `./mobile/src/${layer}`);
const toGlobs = (layers) => layers.map((layer) => `mobile/src/${layer}/**`);

module.exports = defineConfig([
  globalIgnores([
    '**/{dist,.expo,.venv,.cache}/',
    '{coverage,screenshots,test-results,playwright-report}/',
    'mobile/{android,ios}/',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['**/*.js'], ignores: ['server/**'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/unbound-method': 'error',
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { property: 'groupBy', message: 'Hermes lacks it.' },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: './mobile/src', from: ['./dev', './mobile/test'] },
            {
              target: toPaths([...UI_LAYERS, ...LOGIC_LAYERS]),
              from: [...toPaths(DEVICE_LAYERS), './mobile/modules'],
            },
            { target: toPaths([...LOGIC_LAYERS, ...DEVICE_LAYERS]), from: toPaths(UI_LAYERS) },
            { target: toPaths(UI_LAYERS), from: toPaths(['storage', 'api']) },
            { target: toPaths(SERVICE_LAYERS), from: toPaths(['runtime']) },
            { target: toPaths(['domain']), from: toPaths(['runtime', ...SERVICE_LAYERS]) },
          ],
        },
      ],
    },
  },
  {
    files: toGlobs(UI_LAYERS),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: DEVICE_LIBRARIES }] },
  },
  {
    files: toGlobs(LOGIC_LAYERS),
    rules: {
      'no-restricted-imports': ['error', { patterns: REACT_LIBRARIES.map((name) => `/${name}`) }],
    },
  },
]);
