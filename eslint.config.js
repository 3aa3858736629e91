import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/test/**'];

const DEV = { regex: '(^|/)dev/|^@studio/dev-', message: 'The product never imports dev tooling.' };
const TEST = { regex: '(^|/)test/', message: 'Only tests import test code.' };
const SERVER = { regex: '^@studio/server|/server/src/', message: 'This workspace never imports the server.' };
const PHONE = { regex: '^@studio/phone|/phone/src/', message: 'This workspace never imports the phone app.' };
const INPUT_OUTPUT = { regex: '^(node:|react|expo|kysely|fastify|pg$)', message: 'The domain has no I/O.' };

// Hermes has only part of Intl, and words dates differently on each system.
const LOCALE_WORDING = [
  'toLocaleString',
  'toLocaleDateString',
  'toLocaleTimeString',
  'toRelative',
  'toHuman',
  'monthShort',
  'monthLong',
  'weekdayShort',
  'weekdayLong',
];
const USE_OWN_FORMATS = "This differs or fails on a phone. Use the domain's own formats.";

function forbidImports(files, patterns) {
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores([
    '**/.expo',
    '**/dist',
    '.data',
    '*/phone/{ios,android}',
    'apps/server/src/database/tables.ts',
  ]),
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: Object.assign({}, ...typescript.configs.strict.map((config) => config.rules), {
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    }),
  },
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'id-length': ['error', { exceptions: ['t', 'x', 'y'], properties: 'never' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-nested-ternary': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
          message: 'Await fc.assert, or the test cannot fail.',
        },
      ],
      // The type checker covers these, and far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['apps/phone/src/**', 'packages/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Intl', message: USE_OWN_FORMATS },
        ...LOCALE_WORDING.map((property) => ({ property, message: USE_OWN_FORMATS })),
      ],
    },
  },
  { files: ['apps/phone/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  forbidImports(['packages/domain/**'], [DEV, TEST, SERVER, PHONE, INPUT_OUTPUT]),
  forbidImports(['apps/server/**'], [DEV, TEST, PHONE]),
  forbidImports(['apps/phone/**'], [DEV, TEST, SERVER]),
);
