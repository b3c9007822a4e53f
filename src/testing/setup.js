import '@shopify/flash-list/jestSetup';
import { notifyManager } from '@tanstack/react-query';
import 'react-native-gesture-handler/jestSetup';
import './failOnConsole';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  // The library's mock omits the components that render a sheet's title and footer.
  default: require('./BottomSheetMock').BottomSheetMock,
  BottomSheetFooter: ({ children }) => children,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-image', () => ({ Image: require('react-native').Image }));
jest.mock('expo-linear-gradient', () => ({ LinearGradient: require('react-native').View }));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// By default query updates wait for a timer, which fires outside `act`.
notifyManager.setScheduler(queueMicrotask);

// Timers and animation frames fire only when a test advances the clock, as `findBy*`, `waitFor` and
// `userEvent` do. None can update a component outside `act`, or fire during another test.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
beforeEach(() => jest.clearAllTimers());
