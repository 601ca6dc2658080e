import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const DEV_IMPORTS = {
  group: ['@primed/dev', '@primed/dev/*', '**/dev/**', '**/testing/**'],
  message: 'Production code must not import development or test code.',
};

// Node, Chromium and tsc accept these, but they throw on the phone.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
];
const SYNTAX_MISSING_IN_HERMES = [
  'Literal[regex.flags=/v/]',
  'MemberExpression[property.name=/^(map|filter|reduce|flatMap|forEach|some|every|find|take|drop|toArray)$/]' +
    '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
];
const GLOBALS_MISSING_IN_HERMES = [
  'window',
  'document',
  'localStorage',
  'DOMParser',
  'crypto',
  'Buffer',
  'Iterator',
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    'output/',
    'app/android/',
    'app/ios/',
    'dev/preview/public/',
  ]),
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: TEST_FILES,
    rules: {
      // Playwright reads a fixture's dependencies from its first parameter, which can be `{}`.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['{app,dev/preview}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{app,server,domain}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [DEV_IMPORTS],
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import from lucide-react-native/icons/<name>: the barrel adds 2.6 MB.',
            },
            { name: 'react-native', importNames: ['Alert'], message: 'Use confirmAction or showToast.' },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,domain}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_IN_HERMES.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...SYNTAX_MISSING_IN_HERMES.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
