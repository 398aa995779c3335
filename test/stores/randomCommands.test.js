import * as fc from 'fast-check';
import { openMemoEditor } from '../../src/store/memoEditor';
import { createFakePhone, openStorage } from '../support/fakePhone';
import { advanceTime, startStores } from '../support/startStores';

const STATE_ORDER = ['undecided', 'onHold', 'done'];
const NEXT_STATE = { undecided: 'onHold', onHold: 'done', done: 'undecided' };

// Each command acts on the stores and updates `context.expectedStates`, a map from memo id to state.
const COMMANDS = {
  async createMemo(context, id) {
    if (context.expectedStates.has(id)) return;
    const editor = openMemoEditor(context.stores, id, 'purchase');
    const detachEditor = editor.attach();
    editor.change({ title: id });
    await editor.save();
    detachEditor();
    context.undoTarget = null;
    if (!context.phone.isStorageFull) context.expectedStates.set(id, 'undecided');
  },

  async swipeMemo(context, id) {
    const state = context.expectedStates.get(id);
    if (!state) return;
    await context.stores.swipes.advance(id);
    context.undoTarget = null;
    if (context.phone.isStorageFull) return;
    context.expectedStates.set(id, NEXT_STATE[state]);
    context.undoTarget = { id, state };
  },

  async undoSwipe(context) {
    const { undoTarget, phone } = context;
    await context.stores.swipes.undo();
    if (undoTarget && !phone.isStorageFull) context.expectedStates.set(undoTarget.id, undoTarget.state);
    context.undoTarget = null;
  },

  async deleteMemo(context, id) {
    if (!context.expectedStates.has(id)) return;
    await context.stores.memos.erase(id);
    // The toast of a failed delete replaces the Undo toast.
    if (context.phone.isStorageFull || context.undoTarget?.id === id) context.undoTarget = null;
    if (!context.phone.isStorageFull) context.expectedStates.delete(id);
  },

  async expireUndo(context) {
    await advanceTime(3000);
    context.undoTarget = null;
  },

  toggleStorageFull({ phone }) {
    phone.isStorageFull = !phone.isStorageFull;
  },

  async restartApp(context) {
    context.stores = await startStores(context.phone);
    context.undoTarget = null;
  },
};

function compareByListOrder(a, b) {
  return (
    STATE_ORDER.indexOf(a.state) - STATE_ORDER.indexOf(b.state) || b.updatedAt.localeCompare(a.updatedAt)
  );
}

async function expectConsistency({ phone, stores, expectedStates, undoTarget }) {
  const storedMemos = (await openStorage(phone).memos.getAll()).sort(compareByListOrder);
  const listedMemos = stores.memoList.getState().order.map((memo) => stores.memos.find(memo.id));
  // The list order is frozen while Undo is offered.
  if (undoTarget) listedMemos.sort(compareByListOrder);

  expect(new Map(storedMemos.map((memo) => [memo.id, memo.state]))).toEqual(expectedStates);
  expect(listedMemos).toEqual(storedMemos);
  expect(phone.badgeCount).toBe(storedMemos.filter((memo) => memo.state === 'undecided').length);
}

test('badge, list and storage agree after every command of a random sequence', async () => {
  const weightedNames = [...Object.keys(COMMANDS), 'createMemo', 'swipeMemo', 'swipeMemo', 'undoSwipe'];
  const command = fc.tuple(fc.constantFrom(...weightedNames), fc.constantFrom('a', 'b', 'c'));

  const property = fc.asyncProperty(fc.array(command, { maxLength: 40, size: 'max' }), async (commands) => {
    const phone = createFakePhone();
    const context = { phone, stores: await startStores(phone), expectedStates: new Map(), undoTarget: null };
    for (const [name, id] of commands) {
      await COMMANDS[name](context, id);
      await advanceTime(1);
      await expectConsistency(context);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
