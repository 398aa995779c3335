import * as fc from 'fast-check';
import { excerptOf, filterMemos, parseQuery } from '../../src/services/search';
import { aMemo } from '../support/records';

function isMatch(fields, query) {
  return filterMemos([aMemo({ title: '—', ...fields })], { finders: parseQuery(query) }).length === 1;
}

function getPrefixes(text) {
  return [...text].map((_, index) => text.slice(0, index + 1));
}

const PART_NUMBER_CASES = [
  ['MZW-438', 'ＭＺＷ－４３８'],
  ['MZW-438', 'mzw438'],
  ['MZW-438', 'mzw 438'],
  ['MZW-438', 'ＭＺＷー４３８'],
  ['MZW438', 'MZW-438'],
  ['MZW 438', 'mzw438'],
  ['ＭＺＷー４３８', 'mzw-438'],
  ['OP.1393', 'op1393'],
  ['OP.1393', 'OP-1393'],
  ['TRA3775', '#3775'],
  ['5×8×2.5mm', '5x8'],
];

const KANA_CASES = [
  ['ダンパー', 'ﾀﾞﾝﾊﾟｰ'],
  ['ダンパー', 'だんぱー'],
  ['ﾀﾞﾝﾊﾟｰ', 'ダンパー'],
  ['リヤデフのオイル交換', 'デフ　交換'],
  ['リヤデフのオイル交換', 'リア'],
  ['スパーギヤ', 'ギア'],
  ['スパーギア', 'ぎや'],
];

describe.each(['title', 'body', 'partNumber'])('in the %s', (field) => {
  test.each(PART_NUMBER_CASES)('%s matches every prefix of %s', (text, query) => {
    const unmatchedPrefixes = getPrefixes(query).filter((prefix) => !isMatch({ [field]: text }, prefix));
    expect(unmatchedPrefixes).toEqual([]);
  });

  test.each(KANA_CASES)('%s matches %s', (text, query) => {
    expect(isMatch({ [field]: text }, query)).toBe(true);
  });
});

test.each([
  ['スパーギヤ', 'スーパー'],
  ['55T', '5.5'],
  ['5.5 mm', '55'],
  ['more arms', 'rear'],
  ['Spur gear', 'spur pinion'],
])('%s does not match %s', (title, query) => {
  expect(isMatch({ title }, query)).toBe(false);
});

test.each(['.*', '[a-z]', 'sp?r', '(', '\\w', 'spur|x', '^spur'])('%s is not read as a pattern', (query) => {
  expect(isMatch({ title: 'Spur gear' }, query)).toBe(false);
});

test('query words match in any order and across fields', () => {
  expect(isMatch({ title: 'Spur', body: 'club shop', partNumber: 'MZW-438' }, '438 SHOP spur')).toBe(true);
});

test('a whitespace-only query matches every memo', () => {
  expect(isMatch({ title: 'Spur' }, ' 　')).toBe(true);
});

test('every substring of a body matches it', () => {
  const character = fc.constantFrom(...'abXＸ×019５ .-－ー#/_*(\\[アヤギリだﾀｰ交🏁\n');
  const text = fc.string({ unit: character, maxLength: 8 });
  const property = fc.property(text, text, text, (prefix, query, suffix) => {
    expect(isMatch({ body: prefix + query + suffix }, query)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

test('state and category filters combine', () => {
  const expected = aMemo({ state: 'done', category: 'setup' });
  const memos = [aMemo({ state: 'done' }), aMemo({ category: 'setup' }), expected];
  expect(filterMemos(memos, { state: 'done', category: 'setup', finders: [] })).toEqual([expected]);
});

describe('the row excerpt', () => {
  const memo = aMemo({ title: 'Service', body: '\nFront first\nthen the rear diff' });

  test('is the first non-empty line without a query', () => {
    expect(excerptOf(memo, [])).toBe('Front first');
  });

  test('is the line that matches the query', () => {
    expect(excerptOf(memo, parseQuery('DIFF'))).toBe('then the rear diff');
  });

  test('stays the first line when only the title matches', () => {
    expect(excerptOf(memo, parseQuery('service'))).toBe('Front first');
  });

  test('starts near a match at the end of a long line', () => {
    const longMemo = aMemo({ body: `${'check '.repeat(20)}the old diff` });
    expect(excerptOf(longMemo, parseQuery('diff'))).toBe('…the old diff');
  });
});
