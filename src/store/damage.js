import { createStore } from 'zustand';

/** Whether storage holds damaged values that the user has not been told about. */
export function createDamageReport({ device, flags }) {
  const store = createStore(() => ({ isNew: false }));
  const known = () => flags.find('damageSeen')?.keys ?? [];
  const unseen = () => device.storage.getDamaged().filter((key) => !known().includes(key));
  const check = () => store.setState({ isNew: unseen().length > 0 });

  return {
    ...store,
    check,
    acknowledge() {
      flags.raise('damageSeen', { keys: [...known(), ...unseen()] });
      check();
    },
  };
}
