import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const app = 'apps/mobile/src';
const tests = ['**/*.test.{ts,tsx}', 'testing/**', 'e2e/**', 'apps/mobile/testing/**'];

const workspaces = (...names) => ({
  regex: `^@smart-community/(${names.join('|')})|(^|/)(apps|packages|cli|testing)/`,
  message: 'Workspaces import only core, by its package name. Only cli/ puts server and gateway together.',
});
const layers = (...names) => ({
  regex: `^\\..*/(${names.join('|')})/`,
  message: 'Imports point inward: presentation, data, infrastructure, domain.',
});
const noNode = { regex: '^node:', message: 'This code also runs on phones.' };
const noReact = { regex: '^(@?react|zustand|@tanstack)', message: 'Rules stay free of the user interface.' };
const nativeModules = {
  regex:
    '^(react-native-(keychain|ble-plx|image-picker|notify-kit|quick-crypto|share|camera-kit|maps|webview)|@react-native-(async-storage|community|clipboard|documents)/)',
  message: 'Native modules are reached through infrastructure/.',
};
const inApp = [workspaces('server', 'gateway'), noNode];

const forbid = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const notInHermes = 'Hermes lacks this.';

export default ts.config(
  { ignores: ['**/dist', '**/build', 'apps/mobile/android', 'apps/mobile/ios'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'cli/**/*.ts'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/testing/**', `${app}/**/*.test.{ts,tsx}`],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [`${app}/**`],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: [`${app}/**`, 'packages/core/src/**'],
    ignores: [...tests, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        'TextDecoder',
        'Buffer',
        'structuredClone',
        'document',
        'window',
        'localStorage',
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'groupBy'].map(property => ({ property, message: notInHermes })),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: notInHermes,
        })),
      ],
    },
  },
  forbid(['packages/core/src/**'], workspaces('server', 'gateway', 'mobile'), noNode, noReact),
  forbid(['apps/server/src/**'], workspaces('gateway', 'mobile')),
  forbid(['apps/gateway/src/**'], workspaces('server', 'mobile')),
  forbid([`${app}/domain/**`], ...inApp, noReact, layers('infrastructure', 'data', 'presentation')),
  forbid([`${app}/infrastructure/**`], ...inApp, layers('data', 'presentation')),
  forbid([`${app}/data/**`], ...inApp, nativeModules, layers('presentation')),
  forbid([`${app}/presentation/**`], ...inApp, nativeModules),
);
