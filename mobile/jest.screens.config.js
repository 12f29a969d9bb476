module.exports = {
  displayName: 'screens',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  testPathIgnorePatterns: ['/device/native/'],
};
