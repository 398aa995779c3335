import { MEMO_CATEGORIES, hasFields, newMemo, reviseMemo } from '../services/memo';
import { blankForm, formOf, formOfDraft, gistOf, readMemoForm } from '../services/memoForm';
import { timestamp } from '../utils/days';
import { createAutosave } from './autosave';

/** One visit to the editor. Null when `id` names nothing and no category for a new memo is given. */
export function openMemoEditor({ device, memos, memoList, settings, badge }, id, newCategory) {
  const original = memos.find(id);
  const draft = memos.drafts.find(id);
  if (!original && !draft && !MEMO_CATEGORIES.includes(newCategory)) return null;
  const { defaultPostLimit } = settings.getState();

  function openingForm() {
    if (draft) return formOfDraft(draft, original);
    return original ? formOf(original, defaultPostLimit) : blankForm(newCategory, defaultPostLimit);
  }

  function memoWith(fields) {
    if (original && hasFields(original, fields)) return original;
    const stored = memos.find(id);
    return stored ? reviseMemo(stored, fields, timestamp()) : newMemo(id, fields, timestamp());
  }

  async function commit(fields) {
    const memo = memoWith(fields);
    if (memo !== memos.find(id)) await memos.put(memo);
  }

  /** A title rubbed out letter by letter was saved on the way down; the memo gets all of it back. */
  async function restoreTitle(problems) {
    if (!original || problems.title?.cause !== 'titleMissing') return;
    const { title, category, body, partNumber, state, charLimit } = memos.find(id);
    if (title !== original.title)
      await commit({ title: original.title, category, body, partNumber, state, charLimit });
  }

  const autosave = createAutosave({
    id,
    initialForm: openingForm(),
    read: readMemoForm,
    commit,
    afterDraft: restoreTitle,
    isBlank: (form) => !gistOf(form) && !memos.find(id),
    drafts: memos.drafts,
    lifecycle: device.lifecycle,
  });

  return {
    ...autosave,
    original,
    isFromDraft: Boolean(draft),
    attach() {
      memoList.release();
      const allowPrompt = badge.deferPrompt();
      const detach = autosave.attach();
      return () => {
        detach();
        allowPrompt();
        if (!original && memos.find(id)) memoList.reveal(memos.find(id));
      };
    },
    /** A memo that was there before this visit only loses its draft. */
    async discard() {
      await autosave.abandon();
      await (original ? memos.discardDraft(id) : memos.erase(id));
    },
    async erase() {
      await autosave.abandon();
      const isErased = await memos.erase(id);
      // The editor stays open, so its text needs saving after all.
      if (!isErased) autosave.change({});
      return isErased;
    },
  };
}
