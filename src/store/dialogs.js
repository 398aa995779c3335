import { createStore } from 'zustand';

/** One question at a time: { icon, title, message, choices, cancelLabel, isSheet }. */
export function createDialogs() {
  const store = createStore(() => ({ question: null, isOpen: false }));
  let resolve;
  let chosen = null;

  return {
    ...store,
    /** Resolves to the chosen value, or null when cancelled. */
    ask(question) {
      resolve?.(null);
      store.setState({ question, isOpen: true });
      return new Promise((settle) => {
        resolve = settle;
      });
    },
    choose(value) {
      chosen = value;
      store.setState({ isOpen: false });
    },
    /** Called once the dialog is off the screen: until then iOS cannot present a picker. */
    deliver() {
      if (!store.getState().isOpen) resolve?.(chosen);
    },
  };
}
