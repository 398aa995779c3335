import { createStore } from 'zustand';
import { compareText, replaceSorted } from '../utils/sorted';

const compareIds = (a, b) => compareText(a.id, b.id);

/**
 * A stored collection, kept sorted in memory. A change shows at once; if its write fails, the
 * record goes back to what the disk holds and the promise rejects.
 */
export function createRecordStore(collection, compare = compareIds) {
  const store = createStore(() => ({ records: [] }));
  const byId = new Map();
  const unsettled = new Map();

  function show(id, record) {
    const shown = byId.get(id);
    if (shown === record) return;
    if (record) byId.set(id, record);
    else byId.delete(id);
    store.setState(({ records }) => ({ records: replaceSorted(records, shown, record, compare) }));
  }

  async function write(id, record) {
    const writes = unsettled.get(id) ?? { count: 0, onDisk: byId.get(id) };
    unsettled.set(id, writes);
    writes.count += 1;
    show(id, record);
    try {
      await (record ? collection.put(record) : collection.remove(id));
      writes.onDisk = record;
    } finally {
      writes.count -= 1;
      if (writes.count === 0) {
        unsettled.delete(id);
        show(id, writes.onDisk);
      }
    }
  }

  return {
    ...store,
    async load() {
      const stored = await collection.getAll();
      byId.clear();
      for (const record of stored) byId.set(record.id, record);
      store.setState({ records: [...byId.values()].sort(compare) });
    },
    find: (id) => byId.get(id),
    put: (record) => write(record.id, record),
    remove: (id) => write(id, undefined),
    /** For what the disk refused but is better held until the app closes. */
    keepInMemory: (record) => show(record.id, record),
  };
}
