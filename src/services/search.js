import { abbreviate, firstLine, fold, splitCharacters } from '../utils/text';
import { isOnlySeparators, patternFor, withoutSeparators } from './searchPattern';
import { LIMITS } from './validation';

const LINE_BREAK = /[\n\r\u2028\u2029]/;
const COLUMNS_IN_A_ROW = 34;
const LEAD_IN = 8;

/** A function from folded text to the place of the word in it, or -1. */
function finderFor(word) {
  if (word.length > LIMITS.title) return (text) => text.indexOf(word);
  // Built at first use: of a page pasted as a query, few words are ever tried.
  let pattern;
  return (text) => text.search((pattern ??= patternFor(word)));
}

export function parseQuery(query) {
  const words = [...new Set(fold(query).split(/\s+/))].filter(Boolean);
  const telling = words.filter((word) => !isOnlySeparators(word));
  return (telling.length > 0 ? telling : words).map(finderFor);
}

function foldHeading({ title, partNumber }) {
  if (!partNumber) return fold(title);
  const folded = fold(partNumber);
  return `${fold(title)}\n${folded}\n${withoutSeparators(folded)}`;
}

const searchTexts = new WeakMap();

export function searchTextOf(memo) {
  let text = searchTexts.get(memo);
  if (text === undefined) {
    text = [foldHeading(memo), fold(memo.body)].join('\n');
    searchTexts.set(memo, text);
  }
  return text;
}

export function filterMemos(memos, { state, category, finders }) {
  if (!state && !category && finders.length === 0) return memos;
  return memos.filter(
    (memo) =>
      (!state || memo.state === state) &&
      (!category || memo.category === category) &&
      finders.every((find) => find(searchTextOf(memo)) >= 0),
  );
}

/** Drops the start of a line whose hit would fall beyond the row's edge. */
function fromNearHit(line, foldedLine, hit) {
  const columns = hit + foldedLine.slice(0, hit).replace(/[ -\u2e7f]/g, '').length;
  if (columns < COLUMNS_IN_A_ROW) return line.trim();
  let skipped = 0;
  let foldedSkipped = 0;
  for (const character of splitCharacters(line)) {
    if (foldedSkipped >= hit - LEAD_IN) break;
    skipped += character.length;
    foldedSkipped += line.length === foldedLine.length ? character.length : fold(character).length;
  }
  return `…${line.slice(skipped).trim()}`;
}

/** The body line that a row shows: the one that explains the hit, or else the first. */
export function excerptOf(memo, finders) {
  const opening = abbreviate(firstLine(memo.body));
  if (finders.length === 0) return opening;

  const onRow = `${foldHeading(memo)}\n${fold(opening)}`;
  const unexplained = finders.filter((find) => find(onRow) < 0);
  const foldedLines = fold(memo.body).split(LINE_BREAK);
  for (const find of [...unexplained, ...finders]) {
    const index = foldedLines.findIndex((line) => find(line) >= 0);
    if (index < 0) continue;
    const line = memo.body.split(LINE_BREAK)[index];
    return abbreviate(fromNearHit(line, foldedLines[index], find(foldedLines[index])));
  }
  return opening;
}
