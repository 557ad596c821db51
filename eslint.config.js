const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** Forbids imports from the top-level directories `sources` in the files of `targets`. */
function createImportZone(targets, sources) {
  return { target: targets.map((path) => `./${path}`), from: sources.map((path) => `./${path}`) };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'ios/', 'android/', '**/generated/']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],

          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // tsc makes these checks, and they parse every imported package a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES, 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            createImportZone(['app', 'components', 'src'], ['watch', 'link', 'modules']),
            createImportZone(
              ['index.ts', 'app', 'components', 'src', 'watch', 'link', 'modules', 'plugins'],
              ['dev', 'e2e'],
            ),
            createImportZone(['src', 'watch', 'link'], ['app', 'components', 'scripts']),
            createImportZone(['watch'], ['link', 'modules']),
            { target: ['./watch', './src/domain'], from: './src', except: ['./domain'] },
          ],
        },
      ],
    },
  },
  {
    // Time, ids and I/O arrive as arguments, so that any night replays exactly.
    files: ['watch/**/*.ts', 'src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', 'node:*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  {
    // These are asynchronous or absent from QuickJS.
    files: ['watch/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Promise', 'setTimeout', 'setInterval', 'Intl', 'TextEncoder', 'structuredClone'],
        ...['crypto', 'console', 'process', 'window', 'document'],
      ],
    },
  },
]);
