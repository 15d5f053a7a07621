import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-modal', () => require('./InstantModal'));
// Tests provoke these errors. Warnings from React and libraries still print.
jest.mock('../../src/lib/logError', () => ({
  logError: () => {},
  runDetached(_context, task) {
    task.catch(() => {});
  },
}));

setUpTests();

beforeEach(() => AsyncStorage.clear());
