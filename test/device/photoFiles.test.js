import { Paths } from 'expo-file-system';
import { photoFiles } from '../../src/device/photoFiles';
import { clearFileSystem, createFile } from '../support/fileSystem';
import { nativeModules } from '../support/nativeModules';

const COMPLETE_JPEG = [0xff, 0xd8, 0x00, 0xff, 0xd9];
const TRUNCATED_JPEG = [0xff, 0xd8, 0xff, 0x00];
const FILE_URI = 'photos/id.jpg';

const bitmap = { saveAsync: jest.fn(), release: jest.fn() };
const context = { renderAsync: jest.fn(), release: jest.fn() };

const savePhoto = () => photoFiles.save({ uri: 'file:///picked.heic' }, FILE_URI);

function setEncoderOutput(bytes) {
  bitmap.saveAsync.mockImplementation(async () => {
    const { uri } = createFile(Paths.cache, 'encoded.jpg', bytes);
    return { uri, width: 3024, height: 4032 };
  });
}

beforeEach(() => {
  clearFileSystem();
  nativeModules.ExpoImageManipulator.manipulate.mockReturnValue(context);
  context.renderAsync.mockResolvedValue(bitmap);
  setEncoderOutput(COMPLETE_JPEG);
});

test('save re-encodes the image as JPEG', async () => {
  await savePhoto();
  expect(bitmap.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.92 });
});

test('save returns the dimensions and the file size', async () => {
  expect(await savePhoto()).toEqual({ width: 3024, height: 4032, byteSize: COMPLETE_JPEG.length });
});

test('save moves the file from the cache to the document directory', async () => {
  await savePhoto();
  expect(await photoFiles.locate(FILE_URI)).toBe(Paths.document.uri + FILE_URI);
  expect(Paths.cache.list()).toEqual([]);
});

test('save releases the native objects when encoding fails', async () => {
  bitmap.saveAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(savePhoto()).rejects.toThrow('ENOSPC');
  expect(bitmap.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test.each([[TRUNCATED_JPEG], [[]]])('the incomplete output %j is rejected and deleted', async (bytes) => {
  setEncoderOutput(bytes);
  await expect(savePhoto()).rejects.toMatchObject({ code: 'truncated' });
  expect([...Paths.cache.list(), ...Paths.document.list()]).toEqual([]);
});

test('an image that fails to decode is reported as unreadable', async () => {
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(savePhoto()).rejects.toMatchObject({ code: 'unreadable' });
});

test('remove deletes the file', async () => {
  await savePhoto();
  await photoFiles.remove(FILE_URI);
  expect(await photoFiles.locate(FILE_URI)).toBeNull();
});

test('remove accepts a missing file', async () => {
  await expect(photoFiles.remove(FILE_URI)).resolves.toBeUndefined();
});
