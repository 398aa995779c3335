import { openStorage } from '../support/fakePhone';
import { memosTitled } from '../support/records';
import { advanceTime, getToastLines, startWithMemos } from '../support/startStores';

const [spur, pinion] = memosTitled('Spur', 'Pinion');
let phone, stores, swipes;

const getListedTitles = () => stores.memoList.getState().order.map((memo) => memo.title);

beforeEach(async () => {
  ({ phone, stores } = await startWithMemos([spur, pinion]));
  swipes = stores.swipes;
  await swipes.advance(spur.id);
});

test('the toast names the memo and its new state', () => {
  expect(getToastLines(stores)).toEqual(['Spur', 'On hold']);
});

test('undo restores the stored record exactly', async () => {
  await advanceTime(2999);
  await swipes.undo();
  expect(await openStorage(phone).memos.getAll()).toContainEqual(spur);
});

test('undo expires after 3 seconds', async () => {
  await advanceTime(3000);
  await swipes.undo();
  expect(stores.memos.find(spur.id).state).toBe('onHold');
});

test('a new swipe restarts the timeout', async () => {
  await advanceTime(2000);
  await swipes.advance(pinion.id);
  await advanceTime(2999);
  expect(getToastLines(stores)).toEqual(['Pinion', 'On hold']);
});

test('two undo calls revert only the latest swipe', async () => {
  await swipes.advance(spur.id);
  await Promise.all([swipes.undo(), swipes.undo()]);
  expect(stores.memos.find(spur.id).state).toBe('onHold');
});

test('undo does not restore a deleted memo', async () => {
  await stores.memos.erase(spur.id);
  await swipes.undo();
  expect(await openStorage(phone).memos.getAll()).toEqual([pinion]);
});

test('undo does not overwrite a later edit', async () => {
  const editedMemo = { ...stores.memos.find(spur.id), body: 'Ordered' };
  await stores.memos.put(editedMemo);
  await swipes.undo();
  expect(stores.memos.find(spur.id)).toEqual(editedMemo);
});

test('two failed swipes roll back to the stored record', async () => {
  phone.isStorageFull = true;
  await Promise.all([swipes.advance(pinion.id), swipes.advance(pinion.id)]);
  expect(stores.memos.find(pinion.id)).toEqual(pinion);
});

test('a failed undo is reported', async () => {
  phone.isStorageFull = true;
  await swipes.undo();
  expect(getToastLines(stores)).toEqual(['Not enough storage; change not saved']);
});

test('the list is re-sorted only when undo expires', async () => {
  await advanceTime(2999);
  expect(getListedTitles()).toEqual(['Spur', 'Pinion']);
  await advanceTime(1);
  expect(getListedTitles()).toEqual(['Pinion', 'Spur']);
});

test('the list is re-sorted only after the touch ends', async () => {
  stores.memoList.fingerDown('touch');
  await advanceTime(10_000);
  expect(getListedTitles()).toEqual(['Spur', 'Pinion']);
  stores.memoList.fingerUp('touch');
  await advanceTime(200);
  expect(getListedTitles()).toEqual(['Pinion', 'Spur']);
});

test('a deleted row is removed while the order is frozen', async () => {
  await stores.memos.erase(pinion.id);
  expect(getListedTitles()).toEqual(['Spur']);
});
