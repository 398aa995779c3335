import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { Button } from './Button';
import { Notice } from './Notice';

export function DamageNotice() {
  const { t } = useTranslation();
  const { damage } = useStores();
  if (!useStore(damage, (report) => report.isNew)) return null;
  return (
    <Notice isError message={t('storage.damaged')}>
      <Button kind="link" label={t('common.ok')} onPress={damage.acknowledge} />
    </Notice>
  );
}
