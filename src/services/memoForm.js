import { abbreviate, firstLine } from '../utils/text';
import { gatherReadings, readBody, readCharLimit, readPartNumber, readTitle } from './validation';

// A form is a memo as it stands in the editor: every field is text, valid or not.

export const blankForm = (category, defaultPostLimit) => ({
  category,
  title: '',
  body: '',
  partNumber: '',
  state: 'undecided',
  charLimit: String(defaultPostLimit),
});

export const formOf = (memo, defaultPostLimit) => ({
  category: memo.category,
  title: memo.title,
  body: memo.body,
  partNumber: memo.partNumber ?? '',
  state: memo.state,
  charLimit: String(memo.charLimit ?? (memo.category === 'post' ? '' : defaultPostLimit)),
});

/** A swipe made after the draft was kept is newer than the draft's state. */
export const formOfDraft = (draft, memo) =>
  memo && memo.stateChangedAt > draft.savedAt ? { ...draft.form, state: memo.state } : draft.form;

export const readPostLimit = ({ category, charLimit }) =>
  category === 'post' && charLimit.trim() ? readCharLimit(charLimit) : { value: null };

export const readMemoForm = (form) =>
  gatherReadings({
    category: { value: form.category },
    title: readTitle(form.title),
    body: readBody(form.body),
    partNumber: readPartNumber(form.partNumber),
    state: { value: form.state },
    charLimit: readPostLimit(form),
  });

/** A line to know the form by; empty when nothing is written in it. */
export const gistOf = (form) =>
  abbreviate(firstLine(form.title) || firstLine(form.body) || firstLine(form.partNumber), 60);
