const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

/** From the top of the import order to the bottom. A layer imports only from itself and below. */
const LAYERS = [
  ['screens'],
  ['features'],
  ['components', 'services', 'contexts', 'hooks', 'animations', 'data'],
  ['theme', 'utils'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/generated/', 'server/', 'test-results/']),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and the plugin would parse every dependency to do the same.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,assets,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './src'], from: ['./dev', './e2e', './test', './server'] },
            ...LAYERS.slice(1).map((target, index) => ({
              target,
              from: LAYERS.slice(0, index + 1).flat(),
            })),
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      // Jest's matchers and mocks, and Playwright's JSON responses, are typed as `any`.
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
);
