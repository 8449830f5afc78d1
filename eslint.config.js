import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import lingui from 'eslint-plugin-lingui';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SOURCE_FILES = ['{apps,packages,dev}/**/*.{ts,tsx}'];
const PHONE_FILES = ['{apps/mobile,packages}/**/*.{ts,tsx}'];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const UNSUPPORTED_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const INJECTION_MESSAGE = 'Packages receive time and randomness as parameters.';

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.data',
    'test-results',
    'apps/mobile/{android,ios}',
    'dev/preview/public/sqlite-wasm',
  ]),
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/preview/{index.tsx,src/**/*.{ts,tsx}}'],
    extends: [expoConfig],
    // The type checker covers these, and they parse every imported package again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['apps/mobile/src/{app,features,i18n,ui}/**/*.{ts,tsx}'],
    extends: [lingui.configs['flat/recommended']],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(LogicalExpression, ChainExpression) CallExpression[callee.name=/^use(Live|Device)Query$/] CallExpression',
          message:
            'React Compiler does not memoize inside `??` or `?.`, so this query would run on every render. Build it in its own statement.',
        },
      ],
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // A single token that is not a capitalized word is an identifier, a path or a symbol.
          ignore: ['^(?![A-Z][a-z])\\S*$'],
          ignoreFunctions: ['Error', 'useRequiredContext'],
          useTsTypes: true,
        },
      ],
    },
  },
  js.configs.recommended,
  tseslint.configs.strict,
  { rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    // Metro, Babel and Jest load their configuration as CommonJS.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['dev/preview/public/*.js'], languageOptions: { globals: globals.worker } },
  {
    files: SOURCE_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: PHONE_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_HERMES_PROPERTIES,
        {
          object: 'router',
          property: 'push',
          message: 'A double tap would open the screen twice. Use router.navigate.',
        },
      ],
    },
  },
  {
    files: ['packages/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_HERMES_PROPERTIES,
        { object: 'Date', property: 'now', message: INJECTION_MESSAGE },
        { object: 'Math', property: 'random', message: INJECTION_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: INJECTION_MESSAGE,
        },
      ],
    },
  },
);
