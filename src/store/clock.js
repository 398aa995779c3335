import { createStore } from 'zustand';
import { currentDay, millisecondsToMidnight } from '../utils/days';

/** Keeps "Today" true in an app that stays open, or asleep, over midnight. */
export function createClock({ device }) {
  const store = createStore(() => ({ today: currentDay() }));
  let timer;

  function refresh() {
    clearTimeout(timer);
    timer = setTimeout(refresh, millisecondsToMidnight());
    store.setState({ today: currentDay() });
  }

  return {
    ...store,
    start() {
      refresh();
      const stopListening = device.lifecycle.onForeground(refresh);
      return () => {
        stopListening();
        clearTimeout(timer);
      };
    },
  };
}
