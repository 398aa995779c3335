import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { themedStyles } from '../../hooks/usePalette';
import { useStores } from '../../hooks/useStores';
import { corner, size, space } from '../../utils/theme';
import { IconButton } from '../common/Button';
import { TextBox } from '../common/Field';
import { Icon } from '../common/Icon';

export function MemoSearch() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { memoList } = useStores();
  const hasQuery = useStore(memoList, ({ query }) => query !== '');
  const input = useRef(null);
  const setQuery = (query) => memoList.setFilters({ query });

  useEffect(() => {
    if (!hasQuery) input.current.clear();
  }, [hasQuery]);

  return (
    <View style={styles.frame}>
      <TextBox
        ref={input}
        testID="memo-search"
        role="searchbox"
        label={t('list.search')}
        placeholder={t('list.search')}
        initialText={memoList.getState().query}
        autoCapitalize="none"
        spellCheck={false}
        enterKeyHint="search"
        style={[styles.input, hasQuery && styles.inputWithClearButton]}
        onChangeText={setQuery}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" size={18} color="muted" />
      </View>
      {hasQuery && (
        <IconButton
          label={t('list.clearSearch')}
          icon="close-circle"
          color="muted"
          style={styles.clear}
          onPress={() => setQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { justifyContent: 'center', marginHorizontal: space.gutter, marginBottom: 2 },
  input: {
    minHeight: size.touch,
    paddingLeft: 42,
    borderColor: palette.hairline,
    borderRadius: corner.pill,
  },
  inputWithClearButton: { paddingRight: size.touch },
  searchIcon: { position: 'absolute', left: 15, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
