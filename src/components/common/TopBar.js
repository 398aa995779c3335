import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goBack } from '../../hooks/navigation';
import { space } from '../../utils/theme';
import { IconButton } from './Button';
import { Words } from './Words';

/** A tab's large title, or a pushed screen's back button and title. Children go at the end. */
export function TopBar({ title, isTab, children }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, isTab && styles.tab]}>
      {!isTab && (
        <IconButton
          testID="back"
          label={t('common.back')}
          icon="chevron-back"
          color="accent"
          onPress={goBack}
        />
      )}
      <Words role="heading" kind={isTab ? 'display' : 'heading'} style={styles.title}>
        {title}
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  tab: { flexWrap: 'wrap', alignContent: 'center', paddingLeft: space.gutter },
  title: { flexGrow: 1, flexShrink: 1 },
});
