import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// react-native-zoom-toolkit passes web-only dependency arrays, each of which logs a warning.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
