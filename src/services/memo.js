import { bisect, compareText } from '../utils/sorted';

export const MEMO_STATES = ['undecided', 'onHold', 'done'];
export const MEMO_CATEGORIES = ['purchase', 'maintenance', 'setup', 'post', 'other'];

const STATE_RANK = Object.fromEntries(MEMO_STATES.map((state, rank) => [state, rank]));

export const stateAfter = (state) => MEMO_STATES[(STATE_RANK[state] + 1) % MEMO_STATES.length];

export const compareMemos = (a, b) =>
  STATE_RANK[a.state] - STATE_RANK[b.state] ||
  compareText(b.updatedAt, a.updatedAt) ||
  compareText(a.id, b.id);

/** `sortedMemos` must be in compareMemos order: the state boundaries are found by binary search. */
export function countByState(sortedMemos) {
  const onHoldIndex = bisect(sortedMemos, (memo) => memo.state === 'undecided');
  const doneIndex = bisect(sortedMemos, (memo) => memo.state !== 'done');
  return { undecided: onHoldIndex, onHold: doneIndex - onHoldIndex, done: sortedMemos.length - doneIndex };
}

export const newMemo = (id, fields, now) => ({
  ...fields,
  id,
  createdAt: now,
  updatedAt: now,
  stateChangedAt: now,
});

export const hasFields = (memo, fields) =>
  Object.entries(fields).every(([name, value]) => memo[name] === value);

/** The same memo when nothing differs, so that its dates stay. */
export function reviseMemo(memo, fields, now) {
  if (hasFields(memo, fields)) return memo;
  const revised = { ...memo, ...fields, updatedAt: now };
  return revised.state === memo.state ? revised : { ...revised, stateChangedAt: now };
}

export const advanceMemo = (memo, now) => reviseMemo(memo, { state: stateAfter(memo.state) }, now);

export const duplicateMemo = (memo, id, now) => newMemo(id, { ...memo, state: 'undecided' }, now);
