import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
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

  function handleTouchStart({ nativeEvent }) {
    memoList.fingerDown('touch');
    if (nativeEvent.touches.length > 1) touchedId.set(null);
  }

  function handleTouchEnd({ nativeEvent }) {
    if (nativeEvent.touches.length === 0) memoList.fingerUp('touch');
  }

  const addMemo = () => router.navigate(newMemoHref(device.newId(), memoList.getState().category));

  return (
    <Screen
      isTab
      onTouchStart={handleTouchStart}
      onTouchEnd={handleTouchEnd}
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
      <ScrollView style={styles.notices} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
        <DamageNotice />
        <DraftNotice />
        <SwipeHint />
      </ScrollView>
      <MemoList touchedId={touchedId} />
      <AddButton testID="memo-add" label={t('list.add')} onPress={addMemo} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Without maxHeight, notices at a large text size push the list off the screen.
  notices: { flexGrow: 0, maxHeight: '36%' },
});
