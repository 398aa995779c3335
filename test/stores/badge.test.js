import { openMemoEditor } from '../../src/store/memoEditor';
import { aMemo } from '../support/records';
import { advanceTime, flushPromises, startStores, startWithMemos } from '../support/startStores';

const memo = aMemo();

test('startup sets the badge to the undecided count', async () => {
  const { phone } = await startWithMemos([aMemo(), aMemo(), aMemo({ state: 'done' })]);
  expect(phone.badgeCount).toBe(2);
});

test('startup with no memos clears a stale badge', async () => {
  const { phone } = await startWithMemos([], { badgeCount: 7, permissionRequestCount: 1 });
  expect(phone.badgeCount).toBe(0);
});

test.each([
  ['a duplicate', 2, (stores) => stores.memos.duplicate(memo.id)],
  ['a swipe', 0, (stores) => stores.swipes.advance(memo.id)],
  ['a delete', 0, (stores) => stores.memos.erase(memo.id)],
  ['a filter change', 1, (stores) => stores.memoList.setFilters({ state: 'done' })],
  ['disabling the badge', 0, (stores) => stores.settings.change({ badgeEnabled: false })],
])('after %s the badge is %i', async (_, expectedCount, performAction) => {
  const { phone, stores } = await startWithMemos([memo]);
  await performAction(stores);
  await flushPromises();
  expect(phone.badgeCount).toBe(expectedCount);
});

test('a failed write leaves the badge unchanged', async () => {
  const { phone, stores } = await startWithMemos([memo]);
  phone.isStorageFull = true;
  await stores.swipes.advance(memo.id);
  await flushPromises();
  expect(phone.badgeCount).toBe(1);
});

test('a failed read leaves the badge unchanged', async () => {
  const { phone } = await startWithMemos([memo]);
  phone.isReadFailing = true;
  await startStores(phone);
  expect(phone.badgeCount).toBe(1);
});

test('returning to the foreground restores a dismissed badge', async () => {
  const { phone } = await startWithMemos([memo]);
  phone.badgeCount = 0;
  phone.appState.emit('foreground');
  await flushPromises();
  expect(phone.badgeCount).toBe(1);
});

describe('notification permission', () => {
  test('is not requested without an undecided memo', async () => {
    const { phone } = await startWithMemos([aMemo({ state: 'done' })]);
    expect(phone.permissionRequestCount).toBe(0);
  });

  test('is not reported as denied before it is requested', async () => {
    const { stores } = await startWithMemos([]);
    expect(stores.badge.getState().isDenied).toBe(false);
  });

  test('is requested only after the editor closes', async () => {
    const { phone, stores } = await startWithMemos([]);
    const editor = openMemoEditor(stores, 'new', 'purchase');
    const detachEditor = editor.attach();
    editor.change({ title: 'Spur' });
    await advanceTime(5000);
    expect(phone.permissionRequestCount).toBe(0);

    detachEditor();
    await flushPromises();
    expect(phone.permissionRequestCount).toBe(1);
  });

  test('is not requested again after a denial and a restart', async () => {
    const { phone } = await startWithMemos([memo], { grantsNotifications: false });
    await startStores(phone);
    expect(phone.permissionRequestCount).toBe(1);
  });

  test('granted in system settings takes effect on the next foreground', async () => {
    const { phone, stores } = await startWithMemos([memo], { grantsNotifications: false });
    expect(stores.badge.getState().isDenied).toBe(true);

    phone.grantsNotifications = true;
    phone.appState.emit('foreground');
    await flushPromises();
    expect(stores.badge.getState().isDenied).toBe(false);
    expect(phone.badgeCount).toBe(1);
  });
});
