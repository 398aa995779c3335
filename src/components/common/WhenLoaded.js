import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Placard } from './Placard';

/** Shows its children once `loader` has read storage. A failed read never looks like no data. */
export function WhenLoaded({ loader, children }) {
  const { t } = useTranslation();
  const { isReady, error } = useStore(loader);

  useEffect(() => {
    if (!loader.getState().error) loader.load();
  }, [loader]);

  if (!error) return isReady ? children : null;
  return (
    <Placard
      icon="alert-circle-outline"
      message={t(error.code === 'newerFormat' ? 'storage.newerFormat' : 'storage.unreadable')}
      actionLabel={t('common.retry')}
      onAction={loader.load}
    />
  );
}
