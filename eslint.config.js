const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const APP = { group: ['@/*', '**/src/*'], message: 'Only the app imports the app.' };
const BACKEND = { group: ['**/backend/*', 'node:*'], message: 'This code runs on phones.' };
const PLATFORM = { regex: '^(react|expo|@react|@expo)', message: 'core/ is pure TypeScript.' };
const PAST_HOOKS = {
  group: ['@/store/*', '@/services/*', '**/store/*', '**/services/*'],
  message: 'Screens reach the store and services through hooks.',
};
const BARRELS = {
  regex: '^(date-fns|lucide-react-native)$',
  allowTypeImports: true,
  message: 'Import the one file: the index bloats the bundle.',
};

const NOT_IN_HERMES = [
  ...['toSorted', 'groupBy'].map((property) => ({ property })),
  ...['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({ object: 'Intl', property })),
].map((rule) => ({ ...rule, message: 'Hermes lacks this, though Node and browsers have it.' }));

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', '.cache', '.data', '.expo', 'test-results', 'expo-env.d.ts']),
  expo,
  // Several libraries document their default export as the way in, and export the same names beside it.
  { rules: { 'import/no-named-as-default': 'off', 'import/no-named-as-default-member': 'off' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  // Jest's module registry is reset through `require`.
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['core/**', 'src/**'], ignores: TESTS, rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] } },
  { files: ['backend/**', 'bench/**', 'scripts/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  forbid(['core/**'], APP, BACKEND, PLATFORM, BARRELS),
  forbid(['backend/**'], APP),
  forbid(['src/**'], BACKEND, BARRELS),
  forbid(['src/app/**', 'src/components/**'], BACKEND, BARRELS, PAST_HOOKS),
]);
