import { createStore } from 'zustand';
import { t } from '../i18n';
import { advanceMemo } from '../services/memo';
import { timestamp } from '../utils/days';

/** Steps a memo to its next state. `undoable` is the latest step, for as long as its toast shows. */
export function createSwipes({ memos, toasts, flags }) {
  const store = createStore(() => ({ undoable: null }));
  const write = (memo) => toasts.attempt(() => memos.put(memo), t('storage.changeNotSaved'));

  function endUndo() {
    if (store.getState().undoable) toasts.dismiss();
  }

  async function undo() {
    const { undoable } = store.getState();
    if (undoable) await write(undoable.before);
  }

  async function advance(id) {
    const before = memos.find(id);
    if (!before) return false;
    const after = advanceMemo(before, timestamp());
    const toast = {
      lines: [after.title, t(`state.${after.state}`)],
      state: after.state,
      action: { label: t('list.undo'), run: undo },
    };
    store.setState({ undoable: { before, after, toast } });
    toasts.show(toast);
    return write(after);
  }

  toasts.subscribe(({ toast }) => {
    const { undoable } = store.getState();
    if (undoable && undoable.toast !== toast) store.setState({ undoable: null });
  });

  // Any other change to the memo ends the offer: an edit, a delete, a failed write or the undo itself.
  memos.subscribe(() => {
    const after = store.getState().undoable?.after;
    if (after && memos.find(after.id) !== after) endUndo();
  });

  return {
    ...store,
    advance,
    undo,
    endUndo,
    markLearned() {
      if (!flags.find('swipeLearned')) flags.raise('swipeLearned');
    },
  };
}
