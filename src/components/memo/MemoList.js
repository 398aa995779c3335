import { FlashList } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { memoHref } from '../../hooks/navigation';
import { useDeletePrompts } from '../../hooks/useDeletePrompts';
import { useStores } from '../../hooks/useStores';
import { useVisibleMemos } from '../../hooks/useVisibleMemos';
import { space } from '../../utils/theme';
import { ADD_BUTTON_CLEARANCE } from '../common/AddButton';
import { Placard } from '../common/Placard';
import { MemoRow } from './MemoRow';

// With maintainVisibleContentPosition enabled, FlashList would scroll to follow a re-sorted row.
const NO_ANCHORING = { disabled: true };

// Pixels of rows rendered beyond the viewport. Until the results are scrolled, those rows would only
// slow down startup and every search keystroke.
const INITIAL_DRAW_DISTANCE = 20;
const SCROLLED_DRAW_DISTANCE = 250;

const getMemoId = (memo) => memo.id;

function useRowActions() {
  const { memos, swipes } = useStores();
  const { confirmMemo } = useDeletePrompts();
  return useMemo(() => {
    async function confirmAndErase(id) {
      const memo = memos.find(id);
      if (memo && (await confirmMemo(memo.title))) await memos.erase(id);
    }
    async function advanceBySwipe(id) {
      if (await swipes.advance(id)) swipes.markLearned();
    }
    return {
      open: (id) => router.navigate(memoHref(id)),
      advance: swipes.advance,
      delete: confirmAndErase,
      swipe: (outcome, id) => (outcome === 'advance' ? advanceBySwipe(id) : confirmAndErase(id)),
    };
  }, [memos, swipes, confirmMemo]);
}

export function MemoList({ touchedId }) {
  const { t } = useTranslation();
  const { memoList } = useStores();
  const { visible, filters, revealedId, hasMemos } = useVisibleMemos();
  const { finders } = filters;
  const actions = useRowActions();
  const listRef = useRef(null);
  const [scrolledFilters, setScrolledFilters] = useState(null);
  const hasScrolled = scrolledFilters === filters;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const scrollToMemo = useEffectEvent((id) => {
    const index = visible.findIndex((memo) => memo.id === id);
    if (index >= 0) listRef.current.scrollToIndex({ index, animated: false });
  });
  useEffect(() => {
    if (revealedId) scrollToMemo(revealedId);
  }, [revealedId]);

  const renderRow = useCallback(
    ({ item }) => <MemoRow listed={item} finders={finders} touchedId={touchedId} actions={actions} />,
    [finders, touchedId, actions],
  );

  function handleScroll({ nativeEvent }) {
    if (nativeEvent.contentOffset.y > 0) setScrolledFilters(filters);
  }

  function handleScrollBeginDrag() {
    memoList.fingerDown('scroll');
    Keyboard.dismiss();
  }

  return (
    <View style={styles.frame}>
      <FlashList
        ref={listRef}
        data={visible}
        renderItem={renderRow}
        keyExtractor={getMemoId}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        drawDistance={hasScrolled ? SCROLLED_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
        onScroll={handleScroll}
        onScrollBeginDrag={handleScrollBeginDrag}
        onScrollEndDrag={() => memoList.fingerUp('scroll')}
      />
      {visible.length === 0 && (
        <View style={StyleSheet.absoluteFill}>
          <Placard
            icon={hasMemos ? 'search' : 'flag-outline'}
            message={t(hasMemos ? 'list.noMatch' : 'list.empty')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginTop: space.xs },
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
