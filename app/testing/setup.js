import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// A notch and a home bar, which a browser never has.
jest.mock('react-native-safe-area-context', () => {
  const fake = require('react-native-safe-area-context/jest/mock').default;
  const insets = { top: 47, right: 0, bottom: 34, left: 0 };
  return { ...fake, useSafeAreaInsets: () => insets };
});

setUpTests();
configure({ asyncUtilTimeout: 20_000 });
