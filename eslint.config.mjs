import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '{core,backend,mobile}/test/**', 'test/**', 'e2e/**'];
const SHIPPED_FILES = ['{core,backend,mobile}/src/**/*.{ts,tsx}', 'mobile/index.js'];

const NATIVE_LIBRARIES = [
  '@bam.tech/*',
  '@dr.pogodin/*',
  '@notifee/*',
  '@op-engineering/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@rnmapbox/*',
  '@sentry/react-native',
  'react-native-app-auth',
  'react-native-blob-util',
  'react-native-config',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-pdf',
  'react-native-pdf-thumbnail',
  'react-native-permissions',
  'react-native-share',
];
const NATIVE_LIBRARY_RESTRICTION = {
  group: NATIVE_LIBRARIES,
  message: 'Only mobile/src/device/native/ imports a library that needs a phone.',
};

const SERVICE_DIRECTORIES = ['session', 'recording', 'track', 'records', 'sync', 'media', 'export'];

/** Directories of mobile/src from the highest layer to the lowest. Imports only go down. */
const APP_LAYERS = [
  ['app'],
  ['screens', 'navigation', 'components', 'hooks'],
  ['store'],
  SERVICE_DIRECTORIES,
  ['database', 'api'],
  ['device'],
];

function getAppPaths(directories) {
  return directories.map(directory => `./mobile/src/${directory}`);
}

const IMPORT_ZONES = [
  {
    target: ['./core', './backend', './mobile'],
    from: ['./dev', './benchmarks', './e2e', './test', './backend/test', './mobile/test'],
  },
  { target: ['./core', './mobile'], from: './backend' },
  { target: ['./core', './backend'], from: './mobile' },
  ...APP_LAYERS.slice(1).map((directories, index) => ({
    target: getAppPaths(directories),
    from: getAppPaths(APP_LAYERS.slice(0, index + 1).flat()),
  })),
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '.data/',
    'mobile/android/',
    'mobile/ios/',
    '**/test-results/',
    '**/playwright-report/',
  ]),
  eslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals.node },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'id-length': ['error', { exceptions: ['_', 't', 'x', 'y', 'z'], properties: 'never' }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'mobile/src/device/native/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', { patterns: [NATIVE_LIBRARY_RESTRICTION] }],
    },
  },
  {
    files: [`mobile/src/{${SERVICE_DIRECTORIES.join(',')},database,api}/**/*.ts`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['react', 'react-native'], patterns: [NATIVE_LIBRARY_RESTRICTION] },
      ],
    },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'JSXText',
          'JSXAttribute[name.name=/(^(title|message|placeholder)|[lL]abel|Hint)$/] > Literal',
        ].map(selector => ({
          selector: `${selector}[value=/[A-Za-z\\u0400-\\u04ff\\uac00-\\ud7a3]/]`,
          message: 'Text that users see must come from i18next.',
        })),
      ],
    },
  },
  {
    files: ['dev/fakes/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/mobile/**'],
              allowTypeImports: true,
              message: 'dev/fakes/ imports only types from mobile/.',
            },
          ],
        },
      ],
    },
  },
);
