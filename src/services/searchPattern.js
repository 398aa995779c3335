// Turns one folded word of a query into a pattern for the ways that the same thing gets written.
// Every pattern also matches the word itself, and no typed character has a meaning of its own.

const DASHES = '\\-\u2010-\u2015\u2212ー';
const MARKS = `${DASHES}._/#・。`;
const ANY_SEPARATORS = `[${MARKS} \\t]*`;

const MARK = new RegExp(`[${MARKS}]`);
const DASH = new RegExp(`[${DASHES}]`);
const ONLY_MARKS = new RegExp(`^[${MARKS}]+$`);
const KATAKANA = /[ァ-ヶ]/;
const I_COLUMN = /[イキギシジチヂニヒビピミリィ]/;
const DIGIT = /\d/;
const LETTER = /[a-z×]/;
const HIRAGANA_TO_KATAKANA = 0x60;

const shift = (character, by) => String.fromCharCode(character.charCodeAt(0) + by);
const toKatakana = (text) => text.replace(/[ぁ-ゖ]/g, (kana) => shift(kana, HIRAGANA_TO_KATAKANA));
const literal = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

export const isOnlySeparators = (word) => ONLY_MARKS.test(word);

function spellings(character, previous) {
  if (DASH.test(character)) return DASH.source;
  if ('x×'.includes(character)) return '[x×]';
  // ギヤ and ギア, リヤ and リア.
  if ('アヤ'.includes(character) && I_COLUMN.test(previous)) return '[アあヤや]';
  if (KATAKANA.test(character)) return `[${character}${shift(character, -HIRAGANA_TO_KATAKANA)}]`;
  return literal(character);
}

/** What a memo may hold at a place in the word where the query holds the separators `typed`. */
function gap(before, typed, after) {
  // 5.5 is a measure, not the part number 55.
  const isDecimal = typed === '.' && /(^|\D)\d\d?$/.test(before) && /^\d\d?(\D|$)/.test(after);
  if (isDecimal) return `[.${DASHES}]`;
  if (typed) return ANY_SEPARATORS;

  const sides = [before.at(-1), after[0]];
  const digits = sides.filter((side) => DIGIT.test(side)).length;
  const letters = sides.filter((side) => LETTER.test(side)).length;
  // No space inside a word or a short number, or "rear" would find "more arms" and 35 "3 5mm".
  if (letters === 2) return `[${MARKS}]?`;
  if (digits === 2) return /\d{5}/.test(before + after) ? ANY_SEPARATORS : `${DASH.source}?`;
  return digits + letters === 2 ? ANY_SEPARATORS : '';
}

export function patternFor(foldedWord) {
  // The first keystroke of "#3775" stands for any number.
  if (foldedWord === '#') return /[#\d]/;
  if (isOnlySeparators(foldedWord)) return new RegExp(literal(foldedWord));

  const word = toKatakana(foldedWord);
  let source = '';
  let end = 0;
  for (let index = 0; index < word.length; index += 1) {
    const character = word[index];
    const previous = word[index - 1] ?? '';
    const isLongVowel = character === 'ー' && KATAKANA.test(previous);
    if (MARK.test(character) && !isLongVowel) continue;
    if (source) source += gap(word.slice(0, end), word.slice(end, index), word.slice(index));
    source += spellings(character, previous);
    end = index + 1;
  }
  return new RegExp(source);
}

const SEPARATOR_RUN = new RegExp(`[${MARKS}\\s]+`, 'g');

export const withoutSeparators = (foldedText) => foldedText.replace(SEPARATOR_RUN, '');
