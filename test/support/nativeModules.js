// Fakes for the native side of each library, so that the libraries' own JavaScript runs in tests.
import { randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';
import appConfig from '../../app.config';

export const nativeKeyValues = new Map();

const createEmitterMethods = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

const expoModules = {
  ExpoClipboard: { setStringAsync: jest.fn() },
  ExpoCrypto: { randomUUID },
  ExpoHaptics: { impactAsync: jest.fn() },
  ExpoImageManipulator: { manipulate: jest.fn() },
  ExpoNetwork: { getNetworkStateAsync: jest.fn() },
  ExpoSharing: { shareAsync: jest.fn() },
  ExpoWebBrowser: { openBrowserAsync: jest.fn() },
  ExponentConstants: { manifest: appConfig, executionEnvironment: 'bare' },
  ExponentImagePicker: {
    getPendingResultAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
  },
};

const reactNativeModules = {
  NotifeeApiModule: {
    ...createEmitterMethods(),
    ANDROID_API_LEVEL: 35,
    cancelAllNotificationsWithIds: jest.fn(),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn(async () => false),
    requestPermission: jest.fn(async () => ({})),
    setBadgeCount: jest.fn(),
  },
  RNCAsyncStorage: {
    getAllKeys: (callback) => callback(null, [...nativeKeyValues.keys()]),
    multiGet(keys, callback) {
      const entries = keys.map((key) => [key, nativeKeyValues.get(key) ?? null]);
      callback(null, entries);
    },
    multiSet(entries, callback) {
      for (const [key, value] of entries) nativeKeyValues.set(key, value);
      callback(null);
    },
    multiRemove(keys, callback) {
      for (const key of keys) nativeKeyValues.delete(key);
      callback(null);
    },
  },
  RNCDatePicker: { open: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNShare: { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() },
};

export const nativeModules = { ...expoModules, ...reactNativeModules };

/** Must run before the libraries are imported. Other Expo modules keep the mocks of jest-expo. */
export function installNativeModules() {
  Object.assign(NativeModules, reactNativeModules);
  const expoCore = jest.requireMock('expo-modules-core');
  for (const methodName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const requirePresetMock = expoCore[methodName];
    expoCore[methodName] = (moduleName) => expoModules[moduleName] ?? requirePresetMock(moduleName);
  }
}
