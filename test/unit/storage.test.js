import { createFakePhone, createPhoneWithMemos, openStorage } from '../support/fakePhone';
import { aMemo } from '../support/records';

const TRUNCATED_JSON = '[{"id":"first","title":"Spu';

function findKey(phone, id) {
  return [...phone.keyValues.keys()].find((key) => phone.keyValues.get(key).includes(`"id":"${id}"`));
}

test('put replaces the record with the same id', async () => {
  const memo = aMemo();
  const storage = openStorage(await createPhoneWithMemos([memo]));
  await storage.memos.put({ ...memo, title: 'Renamed' });
  expect(await storage.memos.getAll()).toEqual([{ ...memo, title: 'Renamed' }]);
});

test('removing the last record of a bucket removes its key', async () => {
  const phone = await createPhoneWithMemos([aMemo({ id: 'first' })]);
  await openStorage(phone).memos.remove('first');
  expect(phone.keyValues.size).toBe(0);
});

test('concurrent writes to shared buckets lose no record', async () => {
  const storage = openStorage(createFakePhone());
  await Promise.all(Array.from({ length: 1000 }, () => storage.memos.put(aMemo())));
  expect(await storage.memos.getAll()).toHaveLength(1000);
});

test('a failed write does not block the next one', async () => {
  const phone = createFakePhone({ beforeWrite: jest.fn().mockRejectedValueOnce(new Error('ENOSPC')) });
  const { memos } = openStorage(phone);
  const results = await Promise.allSettled([memos.put(aMemo()), memos.put(aMemo())]);
  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});

test('values are padded past the 1,024 characters that iOS keeps in its manifest', async () => {
  const phone = await createPhoneWithMemos([aMemo({ id: 'first' })]);
  expect(phone.keyValues.get(findKey(phone, 'first')).length).toBeGreaterThan(1024);
});

test('a value over 1.9 MB of UTF-8 is rejected', async () => {
  const write = openStorage(createFakePhone()).memos.put(aMemo({ body: 'あ'.repeat(640_000) }));
  await expect(write).rejects.toMatchObject({ code: 'tooLarge' });
});

test('settings have defaults before the first write', async () => {
  const settings = await openStorage(createFakePhone()).getSettings();
  expect(settings).toEqual({ badgeEnabled: true, defaultPostLimit: 140, searchEngine: 'google' });
});

test('data in a newer format is rejected rather than read as empty', async () => {
  const phone = createFakePhone({ keyValues: new Map([['pitflag/2/memos/00', '[]']]) });
  await expect(openStorage(phone).memos.getAll()).rejects.toMatchObject({ code: 'newerFormat' });
});

describe('a corrupt value', () => {
  const intactMemo = aMemo({ id: 'second' });
  let phone, storage, corruptKey;

  beforeEach(async () => {
    phone = await createPhoneWithMemos([aMemo({ id: 'first' }), intactMemo]);
    corruptKey = findKey(phone, 'first');
    phone.keyValues.set(corruptKey, TRUNCATED_JSON);
    storage = openStorage(phone);
  });

  test('does not affect other buckets', async () => {
    expect(await storage.memos.getAll()).toEqual([intactMemo]);
  });

  test('is reported by key', async () => {
    await storage.memos.getAll();
    expect(storage.getDamaged()).toEqual([corruptKey]);
  });

  test('is never overwritten or removed', async () => {
    await storage.memos.put(aMemo({ id: 'first' }));
    await storage.memos.remove('first');
    expect(phone.keyValues.get(corruptKey)).toBe(TRUNCATED_JSON);
  });

  test('leaves its bucket writable', async () => {
    const memo = aMemo({ id: 'first' });
    await storage.memos.put(memo);
    expect(await openStorage(phone).memos.getAll()).toContainEqual(memo);
  });
});

test('a malformed entry survives a write to its bucket', async () => {
  const memo = aMemo({ id: 'first' });
  const malformedEntry = { id: 'other', title: 7 };
  const phone = await createPhoneWithMemos([memo]);
  const key = findKey(phone, 'first');
  phone.keyValues.set(key, JSON.stringify([malformedEntry, memo]));

  await openStorage(phone).memos.remove('first');

  expect(JSON.parse(phone.keyValues.get(key))).toEqual([malformedEntry]);
});
