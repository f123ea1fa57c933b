import 'react-native-gesture-handler/jestSetup';
import fc from 'fast-check';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./MockModal'));

fc.configureGlobal({seed: 20270110});

// react-native-modal calls a deprecated React Native API each time a sheet opens.
const printWarning = console.warn;
console.warn = (...parameters) => {
  if (
    !String(parameters[0]).startsWith('InteractionManager has been deprecated')
  ) {
    printWarning(...parameters);
  }
};
