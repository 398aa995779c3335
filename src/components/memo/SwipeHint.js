import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { space } from '../../utils/theme';
import { Icon } from '../common/Icon';
import { Words } from '../common/Words';

export function SwipeHint() {
  const { t } = useTranslation();
  if (!useStore(useStores().memoList, (list) => list.showsHint)) return null;
  return (
    <View style={styles.hint}>
      <Icon name="swap-horizontal" size={15} color="accent" />
      <Words kind="note" color="muted" style={styles.text}>
        {t('list.hint')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.gutter,
    paddingVertical: 2,
  },
  text: { flexShrink: 1 },
});
