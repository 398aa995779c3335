import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { newMemoHref } from '../../hooks/navigation';
import { useStores } from '../../hooks/useStores';
import { AddButton } from '../common/AddButton';
import { IconButton } from '../common/Button';
import { DamageNotice } from '../common/DamageNotice';
import { Screen } from '../common/Screen';
import { TopBar } from '../common/TopBar';
import { DraftNotice } from './DraftNotice';
import { CategoryFilter, StateFilter } from './MemoFilters';
import { MemoList } from './MemoList';
import { MemoSearch } from './MemoSearch';
import { SwipeHint } from './SwipeHint';

export function MemoListScreen() {
  const { t } = useTranslation();
  const { device, memoList } = useStores();
  const touchedId = useSharedValue(null);

  function touchDown({ nativeEvent }) {
    memoList.fingerDown('touch');
    if (nativeEvent.touches.length > 1) touchedId.set(null);
  }

  function touchUp({ nativeEvent }) {
    if (nativeEvent.touches.length === 0) memoList.fingerUp('touch');
  }

  const addMemo = () => router.navigate(newMemoHref(device.newId(), memoList.getState().category));

  return (
    <Screen
      isTab
      onTouchStart={touchDown}
      onTouchEnd={touchUp}
      onTouchCancel={() => memoList.fingerUp('touch')}
    >
      <TopBar isTab title="Pitflag">
        <IconButton
          label={t('settings.title')}
          icon="settings-outline"
          onPress={() => router.navigate('/settings')}
        />
      </TopBar>
      <MemoSearch />
      <StateFilter />
      <CategoryFilter />
      <DamageNotice />
      <DraftNotice />
      <SwipeHint />
      <MemoList touchedId={touchedId} />
      <AddButton testID="memo-add" label={t('list.add')} onPress={addMemo} />
    </Screen>
  );
}
