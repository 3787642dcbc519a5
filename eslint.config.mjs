import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const FOUNDATION_DIRECTORIES = [
  'api',
  'components',
  'database',
  'i18n',
  'services',
  'text',
  'theme',
];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/generated/', 'test-results/', 'playwright-report/']),
  js.configs.recommended,
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: { project: ['frontend', 'dev'], noWarnOnMultipleProjects: true },
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@phrasefinch/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript already checks what these rules check.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...tseslint.configs.strict.map((config) => config.rules)),
      // Metro evaluates a required file on first use, and bundles media files only through require.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|jpg|mp3|mp4)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{backend,contract,dev,frontend}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{backend,contract,frontend}/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: ['backend', 'contract', 'frontend'], from: 'dev' },
            { target: 'frontend', from: 'backend' },
            { target: 'backend', from: 'frontend' },
            {
              target: FOUNDATION_DIRECTORIES.map((directory) => `frontend/src/${directory}`),
              from: 'frontend/src/features',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['frontend/src/**', 'contract/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'WebAssembly', 'Buffer', 'window', 'document', 'localStorage'].map(
          (name) => ({ name, message: HERMES_MESSAGE }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { property: 'toSorted', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['frontend/src/{features,navigation}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Alert'],
          message: 'Use AppText, TextField or useConfirmation from the design system.',
        },
      ],
    },
  },
);
