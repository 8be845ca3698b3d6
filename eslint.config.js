const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only the layers after it.
const LAYERS = ['navigation', 'screens', 'hooks', 'store', 'sync', 'services'];
const PRESENTATION_DIRECTORIES = ['components', 'theme'];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);
const createZone = (target, from) => ({ target: toSourcePaths(target), from: toSourcePaths(from) });

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => createZone([layer], LAYERS.slice(0, index + 1))),
  createZone(['screens', 'navigation'], ['store', 'sync', 'services']),
  createZone([...PRESENTATION_DIRECTORIES, 'i18n'], LAYERS),
  createZone(['hooks', 'store', 'sync', 'services'], ['components']),
  {
    target: ['./src', './index.ts', './functions', './packages'],
    from: ['./dev', './test', './e2e', './bench'],
  },
  { target: ['./src', './packages'], from: './functions' },
  { target: ['./functions', './packages'], from: './src' },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/.expo',
      '**/android',
      '**/ios',
      '.cache',
      'functions/lib',
      'test-results',
    ],
  },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The type check covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['firebase/*', '@react-native-async-storage/*', 'expo-secure-store'] },
      ],
    },
  },
  {
    files: ['packages/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'firebase*', 'expo*', 'node:*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-restricted-paths': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright's fixtures have a `use` callback, which is not a React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
