import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

const NOT_ON_HERMES = "Hermes, the phone's JavaScript engine, lacks this.";
const HERMES_GAPS = [
  'MemberExpression[property.name=/^(toSorted|formatToParts|formatRange|formatRangeToParts)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
  'MemberExpression[object.name="globalThis"][property.name="crypto"]',
  'NewExpression[callee.property.name="NumberFormat"] Property[key.name=/^(notation|signDisplay)$/]',
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: NOT_ON_HERMES }));

const COLOUR_LITERALS = [
  'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
  'TemplateElement[value.raw=/(rgb|hsl)a?\\(/]',
  'Property[key.name=/[cC]olor$/] > Literal[value=/^(white|black|red|green|blue|gr[ae]y)$/]',
].map((selector) => ({ selector, message: 'Take colours from src/theme.' }));

function forbidImports(workspaces, ...others) {
  const outside = {
    regex: `^(@odomark/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
    message: 'This workspace may not depend on that one.',
  };
  return { 'no-restricted-imports': ['error', { patterns: [outside, ...others] }] };
}

const WHOLE_DATE_FNS = { regex: '^date-fns$', message: 'Import by function path: Metro bundles all of it.' };
const NODE_MODULES = { regex: '^node:', message: 'This code runs on the phone.' };
const PHONE_MODULES = { regex: '^@?(react|expo)', message: 'core/ is pure and also runs on the server.' };

export default defineConfig(
  globalIgnores(['**/{dist,.expo,.cache,.data,test-results}/', '{frontend,dev}/{ios,android}/']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // TypeScript checks these, and much faster.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescript.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['core/src/**', 'frontend/{app,src}/**', 'frontend/index.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': ['error', ...HERMES_GAPS],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: `${NOT_ON_HERMES} Use expo-crypto.` },
        { name: 'Buffer', message: NOT_ON_HERMES },
        { name: '__DEV__', message: 'Stand-ins are handed in by the entry in dev/.' },
      ],
    },
  },
  {
    files: ['frontend/{app,src}/**'],
    ignores: [...TESTS, 'frontend/src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_GAPS, ...COLOUR_LITERALS] },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: forbidImports(['frontend', 'backend', 'dev', 'test'], WHOLE_DATE_FNS, NODE_MODULES, PHONE_MODULES),
  },
  {
    files: ['frontend/{app,src}/**', 'frontend/index.ts'],
    ignores: TESTS,
    rules: forbidImports(['backend', 'dev', 'test'], WHOLE_DATE_FNS, NODE_MODULES),
  },
  { files: ['backend/src/**'], ignores: TESTS, rules: forbidImports(['frontend', 'dev', 'test']) },
  {
    files: ['backend/**', 'dev/**', 'scripts/**', 'test/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    // Playwright's fixtures call a function named `use`, and must destructure their first argument.
    files: ['test/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
);
