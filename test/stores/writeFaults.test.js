import { openMemoEditor } from '../../src/store/memoEditor';
import { createFakePhone } from '../support/fakePhone';
import { advanceTime, getToastLines, startStores } from '../support/startStores';

async function editMemo(stores, id, values) {
  const editor = openMemoEditor(stores, id, 'purchase');
  editor.change({ title: id, ...values });
  await editor.save();
  return { hasFailureNotice: editor.getState().failure !== null };
}

const getFirstPhoto = (stores) => stores.photos.getState().records[0];

const STEPS = [
  (stores) => editMemo(stores, 'spur', {}),
  (stores) => editMemo(stores, 'diff', {}),
  (stores) => editMemo(stores, 'spur', { body: '64T' }),
  (stores) => stores.swipes.advance('spur'),
  (stores) => stores.swipes.undo(),
  (stores) => stores.swipes.advance('diff'),
  (stores) => stores.photoIntake.addFrom('import', '2027-01-05'),
  (stores) => stores.photoIntake.addFrom('import', '2027-01-06'),
  (stores) => stores.photos.change(getFirstPhoto(stores).id, { takenDate: '2027-01-07' }),
  (stores) => stores.photos.erase([getFirstPhoto(stores)]),
  (stores) => stores.memos.erase('diff'),
];

/** The records that the screens show. */
function getSnapshot(stores) {
  return { memos: stores.memos.getState().records, photos: stores.photos.getState().records };
}

/**
 * Runs STEPS and injects `fault` at the write numbered `faultIndex`: 'reject' fails that write, and
 * 'kill' suspends it for ever and ends the run.
 */
async function runSteps({ fault, faultIndex }) {
  // Every run starts at the same time, so that their timestamps are comparable.
  jest.setSystemTime(new Date('2027-01-15T12:00:00Z'));
  const phone = createFakePhone({ pickedImages: [{ uri: 'image.heic' }] });
  const stores = await startStores(phone);
  const run = {
    phone,
    stores,
    writeCount: 0,
    confirmedSnapshot: getSnapshot(stores),
    hasReportedFailure: false,
  };
  let isKilled = false;

  phone.beforeWrite = async () => {
    run.writeCount += 1;
    if (run.writeCount - 1 !== faultIndex) return;
    if (fault === 'reject') throw new Error(`Injected failure at write ${faultIndex}`);
    isKilled = true;
    await new Promise(() => {});
  };

  for (const runStep of STEPS) {
    const stepResult = runStep(stores);
    await advanceTime(1);
    if (isKilled) break;
    const hasFailureToast = /not (saved|deleted)/.test(getToastLines(stores).join());
    run.hasReportedFailure ||= hasFailureToast || Boolean((await stepResult)?.hasFailureNotice);
    run.confirmedSnapshot = getSnapshot(stores);
  }
  return run;
}

/** One result per write of a fault-free run, each with the snapshot read after a restart. */
async function injectAtEveryWrite(fault) {
  const { writeCount } = await runSteps({});
  expect(writeCount).toBeGreaterThan(STEPS.length);
  const results = [];
  for (let faultIndex = 0; faultIndex < writeCount; faultIndex += 1) {
    const run = await runSteps({ fault, faultIndex });
    const restartedStores = await startStores(run.phone);
    await restartedStores.photos.loader.load();
    results.push({ ...run, restoredSnapshot: getSnapshot(restartedStores) });
  }
  return results;
}

beforeEach(() => {
  // A failed housekeeping write is logged.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe.each(['reject', 'kill'])('after a %s at any write and a restart', (fault) => {
  test('photo records and files match one to one', async () => {
    for (const { phone, restoredSnapshot } of await injectAtEveryWrite(fault)) {
      expect(new Set(phone.files.keys())).toEqual(
        new Set(restoredSnapshot.photos.map((photo) => photo.fileUri)),
      );
    }
  });

  test('the badge equals the undecided count', async () => {
    for (const { phone, restoredSnapshot } of await injectAtEveryWrite(fault)) {
      expect(phone.badgeCount).toBe(
        restoredSnapshot.memos.filter((memo) => memo.state === 'undecided').length,
      );
    }
  });
});

test('after a rejected write, storage holds what the screens showed', async () => {
  for (const { restoredSnapshot, confirmedSnapshot } of await injectAtEveryWrite('reject')) {
    expect(restoredSnapshot).toEqual(confirmedSnapshot);
  }
});

test('a rejected write that is not reported changes no record', async () => {
  const { confirmedSnapshot: expectedSnapshot } = await runSteps({});
  for (const { restoredSnapshot, hasReportedFailure } of await injectAtEveryWrite('reject')) {
    if (!hasReportedFailure) expect(restoredSnapshot).toEqual(expectedSnapshot);
  }
});

test('after a kill, completed steps are stored and the interrupted step is atomic', async () => {
  for (const { restoredSnapshot, confirmedSnapshot, stores } of await injectAtEveryWrite('kill')) {
    expect([confirmedSnapshot, getSnapshot(stores)]).toContainEqual(restoredSnapshot);
  }
});
