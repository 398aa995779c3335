import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { share } from '../../src/device/share';
import { clearFileSystem, createFile } from '../support/fileSystem';
import { nativeModules } from '../support/nativeModules';

const { ExpoSharing, RNShare } = nativeModules;
let uris;

beforeEach(() => {
  clearFileSystem();
  uris = ['photos/a.jpg', 'photos/b.jpg'].map((name) => createFile(Paths.document, name).uri);
  RNShare.open.mockResolvedValue({ success: true });
});

test('one photo is shared through expo-sharing', async () => {
  await share.sendPhotos([uris[0]]);
  expect(ExpoSharing.shareAsync).toHaveBeenCalledWith(uris[0], {
    mimeType: 'image/jpeg',
    UTI: 'public.jpeg',
  });
});

test('several photos are shared from a directory that the platform can serve', async () => {
  await share.sendPhotos(uris);
  const directoryUri = Platform.select({
    ios: `${Paths.document.uri}photos`,
    android: `${Paths.cache.uri}shared-photos`,
  });
  const [{ urls }] = RNShare.open.mock.lastCall;
  expect(urls).toEqual([`${directoryUri}/a.jpg`, `${directoryUri}/b.jpg`]);
  expect(urls.map((url) => new File(url).exists)).toEqual([true, true]);
});

test('the same photos can be shared twice', async () => {
  await share.sendPhotos(uris);
  await share.sendPhotos(uris);
  expect(RNShare.open).toHaveBeenCalledTimes(2);
});

test('dismissing the share sheet is not an error', async () => {
  RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(share.sendPhotos(uris)).resolves.toMatchObject({ dismissedAction: true });
});

test('clearCopies leaves no copy in the cache', async () => {
  await share.sendPhotos(uris);
  await share.clearCopies();
  expect(Paths.cache.list()).toEqual([]);
});
