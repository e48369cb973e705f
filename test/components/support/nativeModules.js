// Each native library's own stand-in for the parts that need a device.
import 'react-native-gesture-handler/jestSetup';

// React reads the clock and takes a stack trace for each element. The preset's clock records every
// call, and Jest's traces are 100 frames deep, which together cost more than the rendering.
performance.now = Date.now;
Error.stackTraceLimit = 10;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// Expo Router's tests use Reanimated's stand-in, which lacks some of what the sortable grid calls.
jest.mock('react-native-reanimated/mock', () => {
  const { makeMutable, ...standIn } = jest.requireActual('react-native-reanimated/mock');
  const real = jest.requireActual('react-native-reanimated');
  // Unlike a phone, the stand-in derives values during each render, which strict mode would report.
  real.configureReanimatedLogger({ strict: false });
  return { ...real, ...standIn };
});
// These two have no stand-in of their own.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-notifications', () => {
  const scheduled = new Map();
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationChannelAsync: async () => null,
    requestPermissionsAsync: async () => ({ granted: true }),
    scheduleNotificationAsync: async (request) => scheduled.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => scheduled.delete(identifier),
    getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: () => {},
    addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
    __esModule: true,
  };
});
