import { createStore } from 'zustand';
import { filterMemos, parseQuery } from '../services/search';

// A touch is cancelled a moment before the scroll or swipe that takes it over begins.
const HANDOVER_MS = 150;

const NO_FILTERS = { query: '', state: null, category: null };

/**
 * What the list is laid out from. `order` and `showsHint` stand still while Undo shows or a finger
 * is down; rows read their own memo, so they change colour where they are.
 */
export function createMemoList({ memos, swipes, flags }) {
  const store = createStore(() => ({ ...NO_FILTERS, order: [], showsHint: false, revealedId: null }));
  const fingers = new Set();
  let handover = null;

  function settle() {
    const { records } = memos.getState();
    const { order } = store.getState();
    if (fingers.size === 0 && !handover && !swipes.getState().undoable) {
      store.setState({ order: records, showsHint: records.length > 0 && !flags.find('swipeLearned') });
    } else if (records.length !== order.length) {
      store.setState({ order: order.filter((memo) => memos.find(memo.id)) });
    }
  }

  function endHandover() {
    clearTimeout(handover);
    handover = null;
    settle();
  }

  const setFilters = (filters) => store.setState({ ...filters, order: memos.getState().records });

  for (const source of [memos, swipes, flags]) source.subscribe(settle);

  return {
    ...store,
    setFilters,
    /** `kind` is 'touch', 'scroll' or 'swipe': each reports its own start and end. */
    fingerDown(kind) {
      fingers.add(kind);
    },
    fingerUp(kind) {
      if (!fingers.delete(kind)) return;
      clearTimeout(handover);
      handover = setTimeout(endHandover, HANDOVER_MS);
    },
    release() {
      fingers.clear();
      swipes.endUndo();
      endHandover();
    },
    /** Brings a new memo into view, clearing filters that hide it: out of sight, it would look lost. */
    reveal(memo) {
      const { query, state, category } = store.getState();
      const shown = filterMemos([memo], { state, category, finders: parseQuery(query) });
      if (shown.length === 0) setFilters(NO_FILTERS);
      store.setState({ revealedId: memo.id });
    },
  };
}
