import { createStore } from 'zustand';

const BRIEF_MS = 3000;
export const TIME_TO_READ_MS = 6000;

/** One toast at a time: { lines, action: { label, run or href }, state, duration }. */
export function createToasts() {
  const store = createStore(() => ({ toast: null }));
  let timer;

  function dismiss() {
    clearTimeout(timer);
    store.setState({ toast: null });
  }

  function show(toast) {
    clearTimeout(timer);
    timer = setTimeout(dismiss, toast.duration ?? BRIEF_MS);
    store.setState({ toast });
  }

  const warn = (message) => show({ lines: [message], duration: TIME_TO_READ_MS });

  return {
    ...store,
    show,
    dismiss,
    warn,
    say: (message) => show({ lines: [message] }),
    /** Whether `work` succeeded. If not, the user is told `message`. */
    async attempt(work, message) {
      try {
        await work();
        return true;
      } catch {
        warn(message);
        return false;
      }
    },
  };
}
