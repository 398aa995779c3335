import { createStore } from 'zustand';
import { t } from '../i18n';
import { FACTORY_SETTINGS } from '../services/settings';

export function createSettings({ device, toasts }) {
  const store = createStore(() => FACTORY_SETTINGS);
  let onDisk = FACTORY_SETTINGS;

  return {
    ...store,
    async load() {
      onDisk = await device.storage.getSettings();
      store.setState(onDisk);
    },
    async change(values) {
      store.setState(values);
      const wanted = store.getState();
      const isStored = await toasts.attempt(
        () => device.storage.setSettings(wanted),
        t('storage.changeNotSaved'),
      );
      if (isStored) onDisk = wanted;
      else if (store.getState() === wanted) store.setState(onDisk);
    },
  };
}
