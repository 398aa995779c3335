import { useTranslation } from 'react-i18next';
import { goToMemos } from '../../hooks/navigation';
import { Placard } from './Placard';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

/** A screen for an address that leads nowhere. */
export function DeadEnd({ messageKey = 'fault.notFound' }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title="Pitflag" />
      <Placard
        icon="trail-sign-outline"
        message={t(messageKey)}
        actionLabel={t('common.toMemos')}
        onAction={goToMemos}
      />
    </Screen>
  );
}
