import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { filterMemos, parseQuery, searchTextOf } from '../services/search';
import { useStores } from './useStores';

const WARM_UP_DELAY_MS = 200;
const WARM_UP_BATCH = 400;

/** Folds the memos' text in short turns after the first paint, so that the first keystroke need not. */
function warmUpSearch(memos) {
  let timer = setTimeout(foldFrom, WARM_UP_DELAY_MS, 0);
  function foldFrom(start) {
    const end = start + WARM_UP_BATCH;
    memos.slice(start, end).forEach(searchTextOf);
    if (end < memos.length) timer = setTimeout(foldFrom, 0, end);
  }
  return () => clearTimeout(timer);
}

export function useVisibleMemos() {
  const { memoList, memos } = useStores();
  const { order, query, state, category, revealedId } = useStore(memoList);
  const finders = useMemo(() => parseQuery(query), [query]);
  const filters = useMemo(() => ({ state, category, finders }), [state, category, finders]);
  const visible = useMemo(() => filterMemos(order, filters), [order, filters]);

  useEffect(() => warmUpSearch(memos.getState().records), [memos]);

  return { visible, filters, revealedId, hasMemos: order.length > 0 };
}
