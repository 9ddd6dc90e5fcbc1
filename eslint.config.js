const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const LAYERS = ['app', 'src/components', 'src/hooks', 'src/services'];
const BASE_LAYERS = ['src/database', 'src/ics', 'src/dates'];
const PURE_LAYERS = ['src/services', ...BASE_LAYERS];
const PRESENTATION_MODULES = ['src/theme', 'src/i18n', 'src/dependencies.js'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: [...BASE_LAYERS, ...PRESENTATION_MODULES], from: LAYERS },
  { target: PURE_LAYERS, from: PRESENTATION_MODULES },
  { target: ['app', 'src/components'], from: ['src/database', 'src/ics'] },
  { target: ['src/dates', 'src/ics'], from: 'src/database' },
  { target: ['src/dates', 'src/database'], from: 'src/ics' },
  {
    target: [...LAYERS, ...BASE_LAYERS, ...PRESENTATION_MODULES, 'src/App.js'],
    from: 'src/device',
  },
  { target: ['app', 'src', 'index.js'], from: ['dev', 'tests', 'e2e', 'bench'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'bench/build/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['app/**', 'src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'localStorage'],
    },
  },
  {
    files: PURE_LAYERS.map((layer) => `${layer}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-native*', 'expo', 'expo-*', '@expo*'] },
      ],
    },
  },
  {
    files: [
      '*.config.js',
      'dev/*.config.js',
      'plugins/**',
      '**/*.mjs',
      'tests/**',
      'e2e/**',
      'bench/**',
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
