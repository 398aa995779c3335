import { t } from '../i18n';
import { compareMemos, duplicateMemo } from '../services/memo';
import { timestamp } from '../utils/days';
import { compareText } from '../utils/sorted';
import { createRecordStore } from './records';

const newestDraftFirst = (a, b) => compareText(b.savedAt, a.savedAt) || compareText(a.id, b.id);

export function createMemos({ device, toasts }) {
  const memos = createRecordStore(device.storage.memos, compareMemos);
  const drafts = createRecordStore(device.storage.memoDrafts, newestDraftFirst);

  return {
    ...memos,
    drafts,
    discardDraft: (id) => toasts.attempt(() => drafts.remove(id), t('storage.changeNotSaved')),
    erase: (id) =>
      toasts.attempt(async () => {
        // The draft goes first, or a stop in between would offer the deleted memo back.
        if (drafts.find(id)) await drafts.remove(id);
        await memos.remove(id);
      }, t('storage.memoNotDeleted')),
    /** The copy's id, or null if it could not be stored. */
    async duplicate(id) {
      const copy = duplicateMemo(memos.find(id), device.newId(), timestamp());
      if (!(await toasts.attempt(() => memos.put(copy), t('storage.memoNotSaved')))) return null;
      toasts.say(t('editor.duplicated'));
      return copy.id;
    },
  };
}
