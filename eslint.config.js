import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import security from 'eslint-plugin-security';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

import layerConfig from './eslint.layers.js';

const TEST_FILES = ['**/*.test.*', 'test/**', 'apps/mobile/test/**'];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results']),
  expoConfig,
  security.configs.recommended,
  prettierConfig,
  layerConfig,
  {
    plugins: { 'import-sort': importSort },
    settings: {
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'apps/mobile/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      'import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^[~#]'], ['^\\.']] },
      ],
      'import-sort/exports': 'error',
      'no-nested-ternary': 'error',
      // These parse every imported package to repeat checks that TypeScript makes.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // It reports every lookup in a typed record.
      'security/detect-object-injection': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['apps/server/src/**/*.ts'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': ['error', { checkThenables: true }],
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: ['apps/mobile/src/shared/ui/Text.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Alert'],
          message: 'Use Text or requestConfirmation from ~/shared/ui.',
        },
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: ['**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'location',
        'navigator',
        'localStorage',
        'sessionStorage',
      ],
    },
  },
  {
    // This code runs in Node on paths and patterns that a developer or the configuration supplies.
    files: [
      '**/*.js',
      '{dev,bench,scripts}/**/*.{ts,tsx}',
      'apps/server/src/production/*.ts',
      '**/*.test.{ts,tsx}',
      '**/test/**/*.{ts,tsx}',
    ],
    languageOptions: { globals: globals.node },
    rules: {
      'security/detect-non-literal-fs-filename': 'off',
      'security/detect-non-literal-regexp': 'off',
      // Playwright requires a fixture's first parameter to be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // Vitest resolves this alias.
      'import/no-unresolved': ['error', { ignore: ['^#test$'] }],
    },
  },
  {
    // Tests are not type-checked.
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.browser, ...globals.jest } },
    rules: { 'no-undef': 'error' },
  },
]);
