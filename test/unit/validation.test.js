import { blankForm, readMemoForm } from '../../src/services/memoForm';
import { readCaption } from '../../src/services/validation';

function parseField(field, text) {
  const { fields, problems } = readMemoForm({ ...blankForm('post', 140), title: 'Title', [field]: text });
  return { value: fields?.[field], cause: problems[field]?.cause };
}

describe.each([
  ['title', 100],
  ['body', 10_000],
  ['partNumber', 64],
])('the %s limit of %i', (field, limit) => {
  test('counts grapheme clusters', () => {
    const text = '👨‍🔧'.repeat(limit);
    expect(parseField(field, text).value).toBe(text);
  });

  test('rejects one character more', () => {
    expect(parseField(field, 'a'.repeat(limit + 1)).cause).toBe(`${field}TooLong`);
  });
});

test.each(['', '   ', '　\n', '\u200b'])('the title %j is missing', (text) => {
  expect(parseField('title', text).cause).toBe('titleMissing');
});

test.each([' MZW-438\r\n', '　MZW-438\t', '\u200eMZW-438\u200b'])('the part number %j is trimmed', (text) => {
  expect(parseField('partNumber', text).value).toBe('MZW-438');
});

test('a blank part number is null', () => {
  expect(parseField('partNumber', '  ').value).toBeNull();
});

test.each(['A\tB', 'A\nB', 'A\u0000', 'A\u202eB', 'A\ud83c'])('the part number %j is unprintable', (text) => {
  expect(parseField('partNumber', text).cause).toBe('partNumberUnprintable');
});

test.each([
  ['１４０', 140],
  [' 140 ', 140],
  ['1', 1],
  ['10,000', 10_000],
  ['', null],
])('the character limit %j is parsed as %s', (text, expectedLimit) => {
  expect(parseField('charLimit', text).value).toBe(expectedLimit);
});

test.each(['0', '1.5', '1,5', 'abc', '-1', '1e3', '0x10', '10001'])(
  'the character limit %j is invalid',
  (text) => {
    expect(parseField('charLimit', text).cause).toBe('charLimitInvalid');
  },
);

test('the character limit is ignored outside the Post category', () => {
  const form = { ...blankForm('setup', 140), title: 'Title', charLimit: 'abc' };
  expect(readMemoForm(form).fields.charLimit).toBeNull();
});

test('a caption of 501 characters is too long', () => {
  expect(readCaption('a'.repeat(501)).problem).toEqual({ cause: 'captionTooLong', limit: 500, length: 501 });
});
