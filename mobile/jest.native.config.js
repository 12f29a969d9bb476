module.exports = {
  ...require('./jest.screens.config'),
  displayName: 'native',
  testMatch: ['<rootDir>/{src/device,test}/native/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [],
};
