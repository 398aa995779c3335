import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { picker } from '../../src/device/picker';
import { clearFileSystem, createFile } from '../support/fileSystem';
import { nativeModules } from '../support/nativeModules';

const nativePicker = nativeModules.ExponentImagePicker;
const IMAGE = { uri: 'file:///picked.jpg', exif: { DateTimeOriginal: '2026:03:08 23:50:00' } };
const SUCCESS_RESULT = { canceled: false, assets: [{ ...IMAGE, width: 400, height: 300 }] };

beforeEach(() => {
  clearFileSystem();
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  nativePicker.launchCameraAsync.mockResolvedValue(SUCCESS_RESULT);
  nativePicker.launchImageLibraryAsync.mockResolvedValue(SUCCESS_RESULT);
});

test('takePhoto returns the image with its EXIF data', async () => {
  expect(await picker.takePhoto()).toEqual([IMAGE]);
});

test('takePhoto does not launch the camera without permission', async () => {
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(picker.takePhoto()).rejects.toMatchObject({ code: 'cameraDenied' });
  expect(nativePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('takePhoto reports a rejected storage permission as cameraDenied', async () => {
  nativePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await expect(picker.takePhoto()).rejects.toMatchObject({ code: 'cameraDenied' });
});

test('choosePhotos requests several images with EXIF data', async () => {
  await picker.choosePhotos(30);
  const [options] = nativePicker.launchImageLibraryAsync.mock.lastCall;
  expect(options).toMatchObject({
    mediaTypes: ['images'],
    exif: true,
    allowsMultipleSelection: true,
    selectionLimit: Platform.select({ ios: 30, android: 31 }),
  });
});

test('a cancelled picker returns no images', async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.choosePhotos(30)).toEqual([]);
});

test.each([
  ['a result', SUCCESS_RESULT, [IMAGE]],
  ['an error result', { code: 'ERR_FAILED', message: 'Failed' }, []],
  ['null', null, []],
])('takeInterrupted handles %s from getPendingResultAsync', async (_, pendingResult, expectedImages) => {
  nativePicker.getPendingResultAsync.mockResolvedValue(pendingResult);
  expect(await picker.takeInterrupted()).toEqual(expectedImages);
});

test('release deletes a copy in the cache', async () => {
  const copy = createFile(Paths.cache, 'ImagePicker/copy.jpg');
  await picker.release({ uri: copy.uri });
  expect(copy.exists).toBe(false);
});

test('release keeps a file outside the cache', async () => {
  const original = createFile(Paths.document, 'original.jpg');
  await picker.release({ uri: original.uri });
  expect(original.exists).toBe(true);
});
