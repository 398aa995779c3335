import { advanceMemo, compareMemos, countByState, duplicateMemo, reviseMemo } from '../../src/services/memo';
import { aMemo } from '../support/records';

const NOW = '2027-01-15T12:00:00.000Z';

test.each([
  ['undecided', 'onHold'],
  ['onHold', 'done'],
  ['done', 'undecided'],
])('%s advances to %s and updates both timestamps', (state, expectedState) => {
  const memo = aMemo({ state });
  expect(advanceMemo(memo, NOW)).toEqual({
    ...memo,
    state: expectedState,
    updatedAt: NOW,
    stateChangedAt: NOW,
  });
});

test('memos sort by state, then by newest update', () => {
  const expected = [
    aMemo({ state: 'undecided', updatedAt: '2026-02-01T00:00:00.000Z' }),
    aMemo({ state: 'undecided', updatedAt: '2026-01-01T00:00:00.000Z' }),
    aMemo({ state: 'onHold', updatedAt: '2026-03-01T00:00:00.000Z' }),
    aMemo({ state: 'done', updatedAt: '2026-04-01T00:00:00.000Z' }),
  ];
  expect(expected.toReversed().sort(compareMemos)).toEqual(expected);
});

test.each([
  [[], { undecided: 0, onHold: 0, done: 0 }],
  [['undecided', 'undecided', 'done'], { undecided: 2, onHold: 0, done: 1 }],
  [['onHold', 'done', 'done'], { undecided: 0, onHold: 1, done: 2 }],
])('the states %j are counted as %j', (states, expectedCounts) => {
  expect(countByState(states.map((state) => aMemo({ state })))).toEqual(expectedCounts);
});

test('a text edit does not update stateChangedAt', () => {
  const memo = aMemo();
  expect(reviseMemo(memo, { body: 'New' }, NOW)).toEqual({ ...memo, body: 'New', updatedAt: NOW });
});

test('a duplicate is a new undecided memo with the same text', () => {
  const memo = aMemo({ state: 'done', body: 'Ride height 5 mm' });
  expect(duplicateMemo(memo, 'copy', NOW)).toEqual({
    ...memo,
    id: 'copy',
    state: 'undecided',
    createdAt: NOW,
    updatedAt: NOW,
    stateChangedAt: NOW,
  });
});
