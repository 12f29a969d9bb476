const screensConfig = require('./jest.screens.config');

module.exports = {
  ...screensConfig,
  displayName: 'native',
  testMatch: ['<rootDir>/{src/device,test}/native/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [],
  clearMocks: true,
  moduleNameMapper: {
    ...screensConfig.moduleNameMapper,
    // Jest cannot transform the ES module build, so it reads the package's `source` export.
    '^@rnmapbox/maps$': '<rootDir>/../node_modules/@rnmapbox/maps/src',
  },
  setupFilesAfterEnv: [
    ...screensConfig.setupFilesAfterEnv,
    '<rootDir>/test/native/mockNativeLibraries.ts',
  ],
  transformIgnorePatterns: screensConfig.transformIgnorePatterns.map(
    pattern => `${pattern}(?!@notifee/|@rnmapbox/|@sentry/react-native/dist/)`,
  ),
};
