const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const missingFromHermes = require('./eslint.hermes');

// Each layer may import only the layers after it.
const LAYERS = ['navigation', 'screens', 'hooks', 'store', 'sync', 'services'];
const PRESENTATION_DIRECTORIES = ['components', 'theme'];

// The directories of packages/domain/src. Each may import only those before it.
const DOMAIN_ORDER = [
  // The foundation: no business rule.
  'core',
  'access',
  'shapes',
  'documents',
  'definitions',
  'migrations',
  // The areas.
  'account',
  'team',
  'billing',
  'payment',
  'summaries',
  'inventory',
  'catalog',
  'shifts',
  'expenses',
  'customers',
  'terminals',
  'pricing',
  'sales',
  'checkout',
  'layaways',
  'purchasing',
  'reports',
  'invoices',
  'accounting',
  'storefront',
  'importExport',
  'notifications',
  // The tables of every area's items, callables and retention rules.
  'registry',
];

const domainZones = DOMAIN_ORDER.map((directory, index) => ({
  target: `./packages/domain/src/${directory}`,
  from: './packages/domain/src',
  except: DOMAIN_ORDER.slice(0, index + 1).map((allowed) => `./${allowed}`),
  message: 'DOMAIN_ORDER in eslint.config.js allows only imports of earlier directories.',
}));

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);
const createZone = (target, from) => ({ target: toSourcePaths(target), from: toSourcePaths(from) });

const importZones = [
  ...domainZones,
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
    ignores: ['src/services/**', 'src/i18n/useTranslation.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: ['firebase/*', '@react-native-async-storage/*', 'expo-secure-store'],
          paths: [{ name: 'react-i18next', message: "Import from '@/i18n/useTranslation'." }],
        },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**', 'packages/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...missingFromHermes.globals],
      'no-restricted-properties': ['error', ...missingFromHermes.properties],
      'no-restricted-syntax': ['error', ...missingFromHermes.syntax],
    },
  },
  {
    files: ['packages/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'firebase*', 'expo*', 'node:*', '@marchante/*'] },
      ],
      'no-restricted-properties': [
        'error',
        ...missingFromHermes.properties,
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
