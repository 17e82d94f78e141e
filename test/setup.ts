import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { format } from 'node:util';
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

setUpTests();
// react-native-sortables triggers warnings about its own hooks and about views that Jest lacks.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// React reports defects such as a missing key through `console.error`.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...messages) => {
    throw new Error(`console.error: ${format(...messages)}`);
  });
});
