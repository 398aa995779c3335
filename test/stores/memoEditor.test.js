import { openMemoEditor } from '../../src/store/memoEditor';
import { openStorage } from '../support/fakePhone';
import { aMemo } from '../support/records';
import { advanceTime, flushPromises, startStores, startWithMemos } from '../support/startStores';

const NEW_ID = 'new';
const memo = aMemo({ title: 'Spur', body: '64T' });
let phone, stores;

function openEditor(id, category = 'purchase') {
  const editor = openMemoEditor(stores, id, category);
  editor.attach();
  return editor;
}

async function changeAndSave(editor, values) {
  editor.change(values);
  await editor.save();
}

async function readStoredMemo(id) {
  return (await openStorage(phone).memos.getAll()).find((record) => record.id === id);
}

beforeEach(async () => {
  ({ phone, stores } = await startWithMemos([memo]));
});

test('a change is stored within 500 ms', async () => {
  openEditor(memo.id).change({ body: '68T' });
  await advanceTime(500);
  expect(await readStoredMemo(memo.id)).toMatchObject({ body: '68T' });
});

test('continuous typing does not postpone the save', async () => {
  const editor = openEditor(memo.id);
  for (let length = 1; length <= 10; length += 1) {
    editor.change({ body: 'a'.repeat(length) });
    await advanceTime(100);
  }
  expect((await readStoredMemo(memo.id)).body).toMatch(/^a{5,}$/);
});

test('entering the background saves immediately', async () => {
  openEditor(memo.id).change({ body: '68T' });
  phone.appState.emit('background');
  await flushPromises();
  expect(await readStoredMemo(memo.id)).toMatchObject({ body: '68T' });
});

test('an edit that is reverted leaves updatedAt unchanged', async () => {
  const editor = openEditor(memo.id);
  await changeAndSave(editor, { body: '68T' });
  await changeAndSave(editor, { body: '64T' });
  expect(await readStoredMemo(memo.id)).toEqual(memo);
});

test.each([
  ['no title', NEW_ID, { body: 'Half a sent' }],
  ['a title that is too long', memo.id, { title: 'a'.repeat(101) }],
  ['an invalid limit', memo.id, { category: 'post', charLimit: 'abc', body: 'Race day' }],
])('a form with %s is restored after a restart', async (_, id, values) => {
  await changeAndSave(openEditor(id), values);
  stores = await startStores(phone);
  expect(openEditor(id).initialForm).toMatchObject(values);
});

test('the draft is removed once the form is valid', async () => {
  const editor = openEditor(NEW_ID);
  await changeAndSave(editor, { body: 'Text' });
  await changeAndSave(editor, { title: 'Title' });
  expect(await openStorage(phone).memoDrafts.getAll()).toEqual([]);
});

test('discarding after deleting the title character by character keeps the stored memo', async () => {
  const editor = openEditor(memo.id);
  for (const title of ['Spu', 'Sp', 'S', '']) await changeAndSave(editor, { title });
  await editor.discard();
  expect(await readStoredMemo(memo.id)).toEqual(memo);
});

test('a pending autosave does not recreate a deleted memo', async () => {
  const editor = openEditor(memo.id);
  editor.change({ body: '68T' });
  await editor.erase();
  await advanceTime(1000);
  expect(await readStoredMemo(memo.id)).toBeUndefined();
});

test('a draft does not revert a later swipe', async () => {
  await changeAndSave(openEditor(memo.id), { title: '' });
  await advanceTime(1000);
  await stores.swipes.advance(memo.id);
  expect(openEditor(memo.id).initialForm.state).toBe('onHold');
});

test('text that failed to save is stored by a retry', async () => {
  const editor = openEditor(memo.id);
  phone.isStorageFull = true;
  await changeAndSave(editor, { body: '68T' });
  expect(editor.getState().failure).toBe('full');

  phone.isStorageFull = false;
  await editor.save();
  expect(await readStoredMemo(memo.id)).toMatchObject({ body: '68T' });
});

test('text that failed to save is restored when the editor reopens', async () => {
  phone.isStorageFull = true;
  await changeAndSave(openEditor(memo.id), { body: '68T' });
  expect(openEditor(memo.id).initialForm.body).toBe('68T');
});

test('a new Post memo takes the default limit from the settings', async () => {
  await stores.settings.change({ defaultPostLimit: 280 });
  await changeAndSave(openEditor(NEW_ID, 'post'), { title: 'Race day' });
  expect(await readStoredMemo(NEW_ID)).toMatchObject({ charLimit: 280 });
});
