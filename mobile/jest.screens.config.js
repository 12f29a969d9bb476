const { escapeRegExp } = require('es-toolkit');
const path = require('node:path');

const DEV_DIRECTORY_PATTERN = `^${escapeRegExp(path.join(__dirname, '../dev/'))}`;

// Packages that are published as Flow, JSX or ES modules only.
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

module.exports = {
  displayName: 'screens',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  testPathIgnorePatterns: ['/device/native/'],
  // The fake server and the fakes need the Node builds of their dependencies.
  testEnvironment: 'node',
  testEnvironmentOptions: { customExportConditions: ['@ovoo/source', 'node'] },
  moduleNameMapper: { '^(csv-parse|csv-stringify)/browser/esm/sync$': '$1/sync' },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setUpLibraries.ts'],
  transform: {
    // The fakes use `import()`, which React Native's Babel preset leaves to Metro.
    [`${DEV_DIRECTORY_PATTERN}.+\\.ts$`]: ['@swc/jest', { jsc: { target: 'es2022' } }],
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config') }],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};
