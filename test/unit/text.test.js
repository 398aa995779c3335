import { searchAddress } from '../../src/services/webSearch';
import { formatBytes } from '../../src/utils/bytes';
import { abbreviate, countCharacters } from '../../src/utils/text';

test.each([
  ['🇯🇵👍🏽👨‍🔧', 3],
  ['\r\n', 1],
  ['走行会ありがとう!!🏁🏎', 12],
  ['走行会ありがとう!!🏁🏎\ufe0f', 12],
  ['か\u3099', 1],
  ['', 0],
])('%j counts as %i characters', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test('abbreviation never splits a grapheme cluster', () => {
  expect(abbreviate('ab👨‍🔧cd', 4)).toBe('ab…');
});

test.each([
  ['google', '#3775', 'https://www.google.com/search?q=%233775'],
  ['bing', 'A&B +1', 'https://www.bing.com/search?q=A%26B%20%2B1'],
  ['duckduckgo', 'ギヤ', 'https://duckduckgo.com/?q=%E3%82%AE%E3%83%A4'],
  ['google', 'A\ud83c', 'https://www.google.com/search?q=A%EF%BF%BD'],
])('the %s search URL encodes %j', (engine, query, expectedUrl) => {
  expect(searchAddress(engine, query)).toBe(expectedUrl);
});

test.each([
  [0, '0 KB'],
  [999_499, '999 KB'],
  [999_500, '1.0 MB'],
  [999_950_000, '1.00 GB'],
])('%i bytes are formatted as %s', (byteCount, expectedText) => {
  expect(formatBytes(byteCount)).toBe(expectedText);
});
