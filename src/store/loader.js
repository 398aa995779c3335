import { createStore } from 'zustand';

/** Tracks a read that screens wait for. It runs once, or again after a failure. */
export function createLoader(read) {
  const store = createStore(() => ({ isReady: false, error: null }));
  let attempt;

  async function run() {
    try {
      await read();
      store.setState({ isReady: true, error: null });
    } catch (error) {
      attempt = undefined;
      store.setState({ error });
    }
    return store.getState().isReady;
  }

  return { ...store, load: () => (attempt ??= run()) };
}
