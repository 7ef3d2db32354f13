import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const PHONE = ['index.js', 'App.tsx', 'src/**', 'domain/**'];
const SHIPPED = [...PHONE, 'server/**'];

// Top to bottom: a layer imports only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['config', 'types', 'locales', 'assets'],
].map(folders => folders.map(folder => `./src/${folder}`));

const boundaries = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: ['./index.js', './App.tsx', './src'], from: ['./server', './dev', './test'] },
  { target: './server', from: ['./src', './dev', './test'] },
  { target: './domain', from: ['./src', './server', './dev', './test'] },
];

const certificateChecks = [
  'Property[key.name=/^(ignoreHTTPSErrors|trusty|checkServerIdentity)$/]',
  "Property[key.name='rejectUnauthorized'][value.value!=true]",
  'AssignmentExpression[left.property.name=/^(rejectUnauthorized|checkServerIdentity|trusty)$/]',
  'Identifier[name=/^NODE_TLS_REJECT/]',
  'Literal[value=/^(NODE_TLS_REJECT|--ignore-certificate-errors$|--allow-insecure-localhost)/]',
].map(selector => ({ selector, message: 'Certificate checks stay on, in tests too.' }));

const NOT_IN_HERMES = 'Hermes does not have this.';

export default defineConfig(
  { ignores: ['ios', 'android', 'build', '.dev', 'test-results', 'vendor'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-restricted-syntax': ['error', ...certificateChecks],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: SHIPPED.map(path => path.replace('**', '**/*.{ts,tsx}')),
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'import-x/no-restricted-paths': ['error', { zones: boundaries }],
    },
  },
  {
    files: PHONE.map(path => path.replace('**', '**/*.{ts,tsx}')),
    ignores: TESTS,
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({
          name,
          message: NOT_IN_HERMES,
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'URL'].map(name => ({
          name,
          message: 'Requests and addresses go through the API client and its HTTPS guard.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
          property => ({ object: 'Intl', property, message: NOT_IN_HERMES }),
        ),
        ...['toSorted', 'groupBy'].map(property => ({ property, message: NOT_IN_HERMES })),
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*'] }] },
  },
);
