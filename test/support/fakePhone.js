import { EventEmitter } from 'node:events';
import { createStorage } from '../../src/device/storage';
import { codedError } from '../../src/utils/errors';

/** The state outside the app's process. It survives a restart, and tests read and set it directly. */
export function createFakePhone(overrides) {
  return {
    keyValues: new Map(),
    files: new Map(),
    documentDirectory: 'file:///documents/',
    isStorageFull: false,
    isReadFailing: false,
    /** Awaited before every key-value or file write. Replace it to inject a fault. */
    beforeWrite: () => {},
    appState: new EventEmitter(),
    badgeCount: 0,
    grantsNotifications: true,
    permissionRequestCount: 0,
    isCameraDenied: false,
    isOnline: true,
    canOpenBrowser: true,
    openedUrls: [],
    sharedUris: [],
    clipboardText: null,
    hapticCount: 0,
    pickedImages: [],
    interruptedImages: [],
    releasedImages: [],
    pickedDay: null,
    lastId: 0,
    ...overrides,
  };
}

async function checkWritable(phone) {
  await phone.beforeWrite();
  if (phone.isStorageFull) throw new Error('Write rejected: isStorageFull is true');
}

function createKeyValueStore(phone) {
  return {
    async getAllKeys() {
      if (phone.isReadFailing) throw new Error('Read rejected: isReadFailing is true');
      return [...phone.keyValues.keys()];
    },
    getItem: async (key) => phone.keyValues.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, phone.keyValues.get(key) ?? null]),
    async setItem(key, value) {
      await checkWritable(phone);
      phone.keyValues.set(key, value);
    },
    async removeItem(key) {
      await checkWritable(phone);
      phone.keyValues.delete(key);
    },
  };
}

function createPhotoFiles(phone) {
  return {
    async save(image, fileUri) {
      if (image.isCorrupt) throw codedError('unreadable');
      await checkWritable(phone);
      phone.files.set(fileUri, image);
      return { width: 400, height: 300, byteSize: 250_000 };
    },
    locate: async (fileUri) => (phone.files.has(fileUri) ? phone.documentDirectory + fileUri : null),
    async remove(fileUri) {
      await phone.beforeWrite();
      phone.files.delete(fileUri);
    },
  };
}

function createPicker(phone) {
  return {
    async takePhoto() {
      if (phone.isCameraDenied) throw codedError('cameraDenied');
      return phone.pickedImages;
    },
    choosePhotos: async () => phone.pickedImages,
    takeInterrupted: async () => phone.interruptedImages.splice(0),
    release: async (image) => phone.releasedImages.push(image),
  };
}

/** The interface of src/device, implemented in memory on `phone`. */
export function createFakeDevice(phone) {
  function addAppStateListener(eventName, listener) {
    phone.appState.on(eventName, listener);
    return () => phone.appState.off(eventName, listener);
  }

  return {
    storage: openStorage(phone),
    photoFiles: createPhotoFiles(phone),
    picker: createPicker(phone),
    newId() {
      phone.lastId += 1;
      return `id-${phone.lastId}`;
    },
    openSystemSettings: async () => phone.openedUrls.push('app-settings:'),
    badge: {
      isAllowed: async () => phone.permissionRequestCount > 0 && phone.grantsNotifications,
      async requestPermission() {
        phone.permissionRequestCount += 1;
      },
      async setCount(count) {
        phone.badgeCount = count;
      },
    },
    browser: {
      isOnline: async () => phone.isOnline,
      async open(url) {
        if (!phone.canOpenBrowser) throw new Error('Open rejected: canOpenBrowser is false');
        phone.openedUrls.push(url);
      },
    },
    clipboard: {
      async copy(text) {
        phone.clipboardText = text;
      },
    },
    haptics: {
      tick() {
        phone.hapticCount += 1;
      },
    },
    lifecycle: {
      onForeground: (listener) => addAppStateListener('foreground', listener),
      onBackground: (listener) => addAppStateListener('background', listener),
    },
    share: { sendPhotos: async (uris) => phone.sharedUris.push(...uris), clearCopies: async () => {} },
    DayPicker: ({ onPick, renderButton }) => renderButton(() => onPick(phone.pickedDay)),
  };
}

/** A new storage adapter on `phone`, for seeding records and for reading what is really stored. */
export function openStorage(phone) {
  return createStorage(createKeyValueStore(phone));
}

export async function createPhoneWithMemos(memos, overrides) {
  const phone = createFakePhone(overrides);
  const storage = openStorage(phone);
  for (const memo of memos) await storage.memos.put(memo);
  return phone;
}
