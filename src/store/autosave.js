import { createStore } from 'zustand';
import { timestamp } from '../utils/days';
import { createSerialQueue } from '../utils/serialQueue';

// Counted from the first unsaved keystroke, so that typing without a pause is saved too.
const SAVE_WITHIN_MS = 300;

/**
 * A form that saves itself. `read(form)` gives { fields, problems }: good fields go to `commit`,
 * and a form with problems goes to `drafts`.
 */
export function createAutosave({ id, initialForm, read, commit, afterDraft, isBlank, drafts, lifecycle }) {
  const store = createStore(() => ({
    form: initialForm,
    ...read(initialForm),
    isDirty: Boolean(drafts.find(id)),
    failure: null,
  }));
  const enqueue = createSerialQueue();
  let timer = null;

  async function persist() {
    const { form, fields, problems, isDirty } = store.getState();
    if (!isDirty) return;
    const draft = { id, form, savedAt: timestamp() };
    try {
      if (fields) {
        // An older draft is brought up to date first, so that a stop cannot leave it over newer text.
        if (drafts.find(id)) await drafts.put(draft);
        await commit(fields);
        if (drafts.find(id)) await drafts.remove(id);
      } else if (isBlank?.(form)) {
        await drafts.remove(id);
      } else {
        await drafts.put(draft);
        await afterDraft?.(problems);
      }
      store.setState((now) => ({ isDirty: now.isDirty && now.form !== form, failure: null }));
    } catch (error) {
      drafts.keepInMemory(draft);
      store.setState({ failure: error.code === 'tooLarge' ? 'tooLarge' : 'full' });
    }
  }

  function save() {
    clearTimeout(timer);
    timer = null;
    return enqueue(persist);
  }

  return {
    ...store,
    id,
    initialForm,
    save,
    change(values) {
      const form = { ...store.getState().form, ...values };
      store.setState({ form, ...read(form), isDirty: true });
      timer ??= setTimeout(save, SAVE_WITHIN_MS);
    },
    /** Gives up what is unsaved, once any write under way has ended. */
    abandon: () => enqueue(() => store.setState({ isDirty: false, failure: null, problems: {} })),
    /** Saves on going to the background, and when the returned function is called. */
    attach() {
      const stopListening = lifecycle.onBackground(save);
      return () => {
        stopListening();
        return save();
      };
    },
  };
}
