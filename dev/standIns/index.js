import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { clipboard } from '../../src/device/clipboard';
import { lifecycle } from '../../src/device/lifecycle';
import { createStorage } from '../../src/device/storage';
import { DayPicker } from './DayPicker';
import { photoFiles } from './photoFiles';
import { picker } from './picker';
import { note, pretendPhone, unlessFull } from './pretendPhone';

const both = (first, second) => () => {
  first();
  second();
};

/** The same members as src/device, for a browser. Storage and the clipboard are the real adapters. */
export const browserDevice = {
  storage: createStorage({
    ...AsyncStorage,
    setItem: unlessFull(AsyncStorage.setItem),
    removeItem: unlessFull(AsyncStorage.removeItem),
  }),
  newId: randomUUID,
  openSystemSettings: async () => note('Opened system settings'),
  badge: {
    isAllowed: async () => pretendPhone.getState().notifications === 'granted',
    requestPermission: async () => note('Asked for notification permission'),
    setCount: async (badge) => pretendPhone.setState({ badge }),
  },
  browser: {
    isOnline: async () => navigator.onLine && !pretendPhone.getState().offline,
    async open(address) {
      pretendPhone.setState(({ opened }) => ({ opened: [...opened, address] }));
      note(`Opened ${address}`);
    },
  },
  clipboard,
  haptics: { tick: () => {} },
  lifecycle: {
    // On a phone, changing a permission means leaving the app and coming back.
    onForeground: (listener) =>
      both(
        lifecycle.onForeground(listener),
        pretendPhone.subscribe((now, before) => now.notifications !== before.notifications && listener()),
      ),
    onBackground(listener) {
      window.addEventListener('pagehide', listener);
      return both(lifecycle.onBackground(listener), () => window.removeEventListener('pagehide', listener));
    },
  },
  photoFiles,
  picker,
  share: {
    sendPhotos: async (uris) => note(`Shared ${uris.length} ${uris.length === 1 ? 'photo' : 'photos'}`),
    clearCopies: async () => {},
  },
  DayPicker,
};
