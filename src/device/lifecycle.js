import { AppState } from 'react-native';

function onAppState(isWanted, listener) {
  const subscription = AppState.addEventListener('change', (state) => isWanted(state) && listener());
  return () => subscription.remove();
}

export const lifecycle = {
  onForeground: (listener) => onAppState((state) => state === 'active', listener),
  // Includes iOS's "inactive": an app closed from the switcher may get no further.
  onBackground: (listener) => onAppState((state) => state !== 'active', listener),
};
