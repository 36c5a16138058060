/** Mocks each native library for which jest-expo has no usable mock. Import it before any app module. */
/* global jest */

jest.mock('expo-sqlite', () => require('./expo-sqlite-mock'));
jest.mock('react-native-maps', () => require('../react-native-maps-mock'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));

// Metro bundles this component's source. In the CommonJS build that Jest selects, its callbacks are not worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.0.0',
    extra: {
      backendUrl: 'https://backend.invalid',
      stravaApiUrl: 'https://strava.invalid',
      hasGoogleMapsApiKey: true,
      userAgent: 'Tarnway/1.0.0',
    },
  },
}));

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getBackgroundPermissionsAsync: async () => ({ granted: false }),
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: async () => false,
  startLocationUpdatesAsync: async () => {},
  watchPositionAsync: async () => ({ remove() {} }),
}));

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({ addListener() {}, async seekTo() {}, play() {} }),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: async () => null,
  scheduleNotificationAsync: async ({ identifier }) => identifier,
  cancelScheduledNotificationAsync: async () => {},
  dismissNotificationAsync: async () => {},
}));

jest.mock('expo-sensors', () => {
  const createSensor = (measurement) => ({
    isAvailableAsync: async () => true,
    setUpdateInterval() {},
    addListener(listener) {
      const timer = setTimeout(() => listener(measurement), 0);
      return { remove: () => clearTimeout(timer) };
    },
  });
  const createVector = (x, y, z) => ({ x, y, z, timestamp: 1 });
  return {
    Accelerometer: createSensor(createVector(0, 0, 1)),
    Magnetometer: createSensor(createVector(10, 20, -42)),
    DeviceMotion: createSensor({
      acceleration: createVector(0, 0, 0),
      accelerationIncludingGravity: createVector(1, -1, -9.7),
    }),
  };
});

jest.mock('react-native-ble-plx', () => ({
  BleManager: class {
    state = async () => 'PoweredOn';
    startDeviceScan = async () => {};
    stopDeviceScan = async () => {};
    connectToDevice = async () => {};
    cancelDeviceConnection = async () => {};
    discoverAllServicesAndCharacteristicsForDevice = async () => {};
    readCharacteristicForDevice = async () => ({ value: null });
    onDeviceDisconnected = () => ({ remove() {} });
    monitorCharacteristicForDevice = () => ({ remove() {} });
  },
}));

// The list renders no item until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasure = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasure(700),
    measureFirstChildLayout: createMeasure(700),
    measureItemLayout: createMeasure(100),
  };
});
