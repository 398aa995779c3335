import { useMemo } from 'react';
import { t } from '../i18n';
import { useStores } from './useStores';

/** Asks before something is deleted. Each resolves to true if the user confirmed. */
export function useDeletePrompts() {
  const { dialogs } = useStores();
  return useMemo(() => {
    const confirm = (title, label = t('common.delete')) =>
      dialogs.ask({
        icon: 'trash-outline',
        title,
        message: t('common.permanent'),
        choices: [{ label, value: true, kind: 'danger' }],
      });
    return {
      confirmMemo: (title) => confirm(t('list.deleteTitle', { title })),
      confirmDraft: (title) => confirm(t('draft.discardTitle', { title }), t('common.discard')),
      confirmPhotos: (count) => confirm(t('photo.deleteTitle', { count })),
    };
  }, [dialogs]);
}
