const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const CORE_FILES = ['{domain,documents,database,services}/**'];
const UI_FILES = ['{app,components,constants,context,hooks,store}/**', 'App.tsx', 'index.tsx'];
const SHIPPED_FILES = [...CORE_FILES, ...UI_FILES, 'device/**'];

const UNSHIPPED_IMPORTS = {
  regex: '(^|/)(dev|test|bench)/|^node:',
  message: 'Code that ships imports nothing from dev/, test/, bench/ or Node.',
};
const NETWORK_IMPORTS = {
  regex: '^(expo/fetch|expo-file-system/legacy|expo-updates|expo-network|axios)$',
  message: 'The app has no network code.',
};
const NETWORK_NAMED_IMPORTS = {
  regex: '^(@reduxjs/toolkit/query|expo-file-system)',
  importNames: ['fetchBaseQuery', 'DownloadTask', 'UploadTask'],
  message: NETWORK_IMPORTS.message,
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@reduxjs)|^@/(app|components|constants|context|hooks|store)/|^@/device/(?!types$)',
  message: 'domain/, documents/, database/ and services/ run in plain Node.',
};
const NATIVE_IMPORTS = {
  regex: '^(expo-(sqlite|crypto|secure-store|file-system|document-picker|camera|print|sharing)|react-native-view-shot)',
  message: 'Native data, file and camera modules are imported only in device/.',
};
const NAVIGATION_IMPORTS = { regex: '^@react-navigation/', message: 'Import navigation from expo-router.' };

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'upload',
  'createUploadTask',
];
const HERMES_MISSING_GLOBALS = ['Iterator', 'Buffer', 'FinalizationRegistry', 'Temporal', 'WebAssembly'];
const HERMES_MISSING_METHODS = [
  'toSorted',
  'getOrInsert',
  'getOrInsertComputed',
  'toHex',
  'fromHex',
  'toBase64',
  'fromBase64',
];
const HERMES_MESSAGE = 'Hermes lacks this built-in.';
const INTL_MESSAGE = 'Intl output differs between Android, iOS and Node; use domain/format.ts.';

const ITERATOR_HELPER_SYNTAX = {
  selector:
    'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
    '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])',
  message: 'Hermes lacks iterator helpers; spread the iterator into an array.',
};
const SQL_PATTERN = '/\\b(SELECT .+ FROM|(INSERT|REPLACE) INTO|UPDATE \\w+ SET|DELETE FROM|PRAGMA) /';
const SQL_SYNTAX = {
  selector: `Literal[value=${SQL_PATTERN}], TemplateElement[value.raw=${SQL_PATTERN}]`,
  message: 'SQL belongs in database/.',
};

function restrictImports(files, patterns) {
  const allPatterns = [UNSHIPPED_IMPORTS, NETWORK_IMPORTS, NETWORK_NAMED_IMPORTS, NAVIGATION_IMPORTS, ...patterns];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: allPatterns }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/'] },
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'import/no-duplicates': ['error', { 'prefer-inline': true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
          named: true,
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['*.js', 'dev/*.js', 'test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  restrictImports(CORE_FILES, [FRAMEWORK_IMPORTS]),
  restrictImports(UI_FILES, [NATIVE_IMPORTS]),
  restrictImports(['device/**'], []),
  {
    files: SHIPPED_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_IMPORTS.message })),
        ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: 'Intl', message: INTL_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property, message: NETWORK_IMPORTS.message })),
        ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map((property) => ({
          property,
          message: INTL_MESSAGE,
        })),
        ...HERMES_MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'RegExp', property: 'escape', message: HERMES_MESSAGE },
        { object: 'Math', property: 'sumPrecise', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_SYNTAX, SQL_SYNTAX],
    },
  },
  { files: ['database/**'], rules: { 'no-restricted-syntax': ['error', ITERATOR_HELPER_SYNTAX] } },
]);
