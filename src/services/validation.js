import { countCharacters, fold, mendSurrogates } from '../utils/text';

export const LIMITS = { title: 100, body: 10_000, partNumber: 64, caption: 500, charLimit: 10_000 };

// Shop pages wrap part numbers in zero-width and direction marks, which come along with a paste.
const FIRST_TO_LAST_VISIBLE =
  /[^\s\u200b-\u200f\u202a-\u202e\u2060-\u2069](?:[^]*[^\s\u200b-\u200f\u202a-\u202e\u2060-\u2069])?/;
const UNPRINTABLE = /[\u0000-\u001f\u007f-\u009f\u200b\u200e\u200f\u2028-\u202e\u2060-\u2069\ufeff]/;
const WHOLE_NUMBER = /^(\d+|\d{1,3}(,\d{3})+)$/;

// Each reader takes what was typed and gives { value } or { problem: { cause, …details } }.

function readWithin(field, text) {
  const limit = LIMITS[field];
  const length = text.length > limit ? countCharacters(text) : 0;
  return length > limit ? { problem: { cause: `${field}TooLong`, limit, length } } : { value: text };
}

export function readTitle(text) {
  const title = text.trim();
  return FIRST_TO_LAST_VISIBLE.test(title)
    ? readWithin('title', title)
    : { problem: { cause: 'titleMissing' } };
}

export const readBody = (text) => readWithin('body', text);

export const readCaption = (text) => readWithin('caption', text);

export const trimPartNumber = (text) => FIRST_TO_LAST_VISIBLE.exec(text)?.[0] ?? '';

export function readPartNumber(text) {
  const partNumber = trimPartNumber(text);
  if (!partNumber) return { value: null };
  if (UNPRINTABLE.test(partNumber) || mendSurrogates(partNumber) !== partNumber) {
    return { problem: { cause: 'partNumberUnprintable' } };
  }
  return readWithin('partNumber', partNumber);
}

export function readCharLimit(text) {
  const digits = fold(text).trim();
  const value = WHOLE_NUMBER.test(digits) ? Number(digits.replaceAll(',', '')) : NaN;
  const limit = LIMITS.charLimit;
  return value >= 1 && value <= limit ? { value } : { problem: { cause: 'charLimitInvalid', limit } };
}

/** Joins readings by field name. `fields` is null unless every one is good. */
export function gatherReadings(readings) {
  const fields = {};
  const problems = {};
  for (const [name, { value, problem }] of Object.entries(readings)) {
    if (problem) problems[name] = problem;
    else fields[name] = value;
  }
  return { fields: Object.keys(problems).length > 0 ? null : fields, problems };
}
