import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { goToMemos } from '../../hooks/navigation';
import { Placard } from './Placard';
import { Screen } from './Screen';

function Crash({ actionKey, onAction }) {
  const { t } = useTranslation();
  useEffect(() => {
    hideSplash();
  }, []);
  return (
    <Screen>
      <Placard
        icon="construct-outline"
        message={t('fault.crashed')}
        actionLabel={t(actionKey)}
        onAction={onAction}
      />
    </Screen>
  );
}

/** The error boundary of a pushed screen, which can be left. */
export const ScreenCrash = () => <Crash actionKey="common.toMemos" onAction={goToMemos} />;

/** The error boundary of a tab or the root, which can only be drawn again. */
export const RootCrash = ({ retry }) => <Crash actionKey="common.retry" onAction={retry} />;
