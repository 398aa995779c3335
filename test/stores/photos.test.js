import { createFakePhone, openStorage } from '../support/fakePhone';
import { advanceTime, flushPromises, getToastLines, startStores } from '../support/startStores';

const TODAY = '2027-01-15';
const OPEN_DAY = '2027-01-05';
let phone, stores;

const createImages = (imageCount) =>
  Array.from({ length: imageCount }, (_, index) => ({ uri: `${index}.heic` }));
const readStoredPhotos = () => openStorage(phone).photos.getAll();

async function importImages(images) {
  phone.pickedImages = images;
  await stores.photoIntake.addFrom('import', OPEN_DAY);
  return stores.photos.getState().records;
}

beforeEach(async () => {
  phone = createFakePhone();
  stores = await startStores(phone);
});

test('startup does not read photo records', async () => {
  await importImages(createImages(1));
  stores = await startStores(phone);
  expect(stores.photos.loader.getState().isReady).toBe(false);
});

test('a day lists its photos in selection order', async () => {
  const images = createImages(12);
  const photos = await importImages(images);
  expect(photos.map((photo) => phone.files.get(photo.fileUri))).toEqual(images);
});

test('an undated import from the calendar is dated today', async () => {
  phone.pickedImages = createImages(1);
  await stores.photoIntake.addFrom('import');
  expect(await readStoredPhotos()).toMatchObject([{ takenDate: TODAY, source: 'import' }]);
});

test('the toast links to the capture day when it is not the open day', async () => {
  await importImages([{ exif: { DateTimeOriginal: '2026:03:08 23:50:00' } }]);
  expect(stores.toasts.getState().toast).toMatchObject({
    lines: ['1 photo saved', 'Added to Mar 8, 2026'],
    action: { href: '/day/2026-03-08' },
  });
});

test('an unreadable image does not stop the import', async () => {
  await importImages([{ isCorrupt: true }, ...createImages(2)]);
  expect(getToastLines(stores)).toEqual(['2 of 3 photos saved', '1 file is not a readable image']);
});

test('every picker copy is released, including those over the limit', async () => {
  const images = createImages(31);
  await importImages(images);
  expect(phone.releasedImages).toEqual(images);
});

test('a failed record write removes the file', async () => {
  phone.beforeWrite = () => {
    phone.isStorageFull = phone.files.size > 0;
  };
  await importImages(createImages(1));
  expect(getToastLines(stores)).toEqual(['Not enough storage; photo not saved']);
  expect(phone.files.size).toBe(0);
});

test('delete removes the record and the file', async () => {
  await stores.photos.erase(await importImages(createImages(1)));
  expect(await readStoredPhotos()).toEqual([]);
  expect(phone.files.size).toBe(0);
});

test('a photo is found after the document directory moves', async () => {
  const photos = await importImages(createImages(1));
  phone.documentDirectory = 'file:///moved/';
  stores = await startStores(phone);
  await stores.outbound.sharePhotos(photos);
  expect(phone.sharedUris).toEqual([`file:///moved/photos/${photos[0].id}.jpg`]);
});

test('sharing reports a missing file', async () => {
  const photos = await importImages(createImages(1));
  phone.files.clear();
  await stores.outbound.sharePhotos(photos);
  expect(getToastLines(stores)).toEqual(['A photo’s file is missing, so it cannot be shared']);
});

test('files are kept when Android recreates an empty database', async () => {
  await importImages(createImages(2));
  phone.keyValues.clear();
  await startStores(phone);
  expect(phone.files.size).toBe(2);
});

describe('a photo taken while Android killed the app', () => {
  beforeEach(async () => {
    stores.device.picker.takePhoto = () => new Promise(() => {});
    stores.photoIntake.addFrom('camera');
    await flushPromises();
    phone.interruptedImages = createImages(1);
  });

  test('is saved once over two restarts', async () => {
    await startStores(phone);
    await startStores(phone);
    expect(await readStoredPhotos()).toHaveLength(1);
  });

  test('is dated the day the camera opened', async () => {
    await advanceTime(48 * 60 * 60 * 1000);
    await startStores(phone);
    expect(await readStoredPhotos()).toMatchObject([{ takenDate: TODAY, source: 'camera' }]);
  });
});
