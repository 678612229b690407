const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const importSort = require('eslint-plugin-simple-import-sort');

// A directory of app/ imports only from the directories after it.
const LAYERS = [
  'Routes',
  'Screens',
  'Components',
  'Hooks',
  'Contexts',
  'Stores',
  'Services',
  'Domain',
  'Utils',
  'Constants',
  'Types',
  'Generated',
].map((name) => `./app/${name}`);

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1),
}));
const releaseZone = { target: ['./app', './App.tsx', './index.ts'], from: ['./dev', './tests'] };

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

module.exports = defineConfig([
  globalIgnores(['app/Generated', '**/dist', '**/.expo', 'android', 'ios', 'server']),
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      // Node modules, packages, the project's aliases, then relative paths.
      'simple-import-sort/imports': [
        'error',
        { groups: [['^node:'], ['^@?[a-z]'], ['^@[A-Z]'], ['^\\.']] },
      ],
      'no-nested-ternary': 'error',
      // TypeScript checks these without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
    },
  },
  {
    files: ['app/Domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'axios', '**/sdk.gen'] }],
    },
  },
]);
