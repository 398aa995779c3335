import { compareText } from '../utils/sorted';

export const MEMO_STATES = ['undecided', 'onHold', 'done'];
export const MEMO_CATEGORIES = ['purchase', 'maintenance', 'setup', 'post', 'other'];

const STATE_RANK = Object.fromEntries(MEMO_STATES.map((state, rank) => [state, rank]));

export const stateAfter = (state) => MEMO_STATES[(STATE_RANK[state] + 1) % MEMO_STATES.length];

export const compareMemos = (a, b) =>
  STATE_RANK[a.state] - STATE_RANK[b.state] ||
  compareText(b.updatedAt, a.updatedAt) ||
  compareText(a.id, b.id);

export function countByState(memos) {
  const counts = { undecided: 0, onHold: 0, done: 0 };
  for (const memo of memos) counts[memo.state] += 1;
  return counts;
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
