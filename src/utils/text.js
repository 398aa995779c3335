import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// Hermes has no Intl.Segmenter, and spreading a string miscounts most emoji.
export const countCharacters = countGraphemes;
export const splitCharacters = splitGraphemes;

/** Evens out width and case. The NFC pass is for iOS, whose NFKC leaves ﾃﾞ as two code points. */
export const fold = (text) => text.normalize('NFKC').normalize('NFC').toLowerCase();

export const firstLine = (text) => /\S.*/.exec(text)?.[0].trimEnd() ?? '';

/** For display only: laying out thousands of characters to show one line is slow. */
export function abbreviate(text, most = 120) {
  if (text.length <= most) return text;
  let kept = '';
  for (const character of splitCharacters(text)) {
    if (kept.length + character.length > most) break;
    kept += character;
  }
  return `${kept}…`;
}

/** Replaces each half of a broken surrogate pair, on which encodeURIComponent throws. */
export const mendSurrogates = (text) =>
  text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (unit) =>
    unit.length === 2 ? unit : '\ufffd',
  );
