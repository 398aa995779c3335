// The fixture is user data in storage format 1. Never edit it: every release must open it.
import fixture from '../fixtures/format1.json';
import { createFakePhone } from '../support/fakePhone';
import { startStores } from '../support/startStores';

let phone, stores;

beforeEach(async () => {
  phone = createFakePhone({
    keyValues: new Map(Object.entries(fixture.keyValues)),
    files: new Map(fixture.fileUris.map((fileUri) => [fileUri, {}])),
  });
  stores = await startStores(phone);
  await stores.photos.loader.load();
});

test('every record and setting is loaded', () => {
  expect({
    memos: stores.memos.getState().records,
    memoDrafts: stores.memos.drafts.getState().records,
    photos: stores.photos.getState().records,
    captionDrafts: stores.photos.drafts.getState().records,
    settings: stores.settings.getState(),
  }).toMatchObject(fixture.expected);
});

test('every stored memo can be deleted, which requires the same bucket hash', async () => {
  for (const { id } of fixture.expected.memos) await stores.memos.erase(id);
  expect(await stores.device.storage.memos.getAll()).toEqual([]);
});

test('no value is reported as corrupt', () => {
  expect(stores.device.storage.getDamaged()).toEqual([]);
});

test('notification permission is not requested again', () => {
  expect(phone.permissionRequestCount).toBe(0);
});

test('only the file of the interrupted import is deleted', () => {
  expect([...phone.files.keys()]).toEqual(fixture.expected.photos.map((photo) => photo.fileUri));
});
