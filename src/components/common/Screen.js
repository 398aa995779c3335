import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../hooks/usePalette';
import { space } from '../../utils/theme';

/** The page, clear of the status bar and, unless a tab bar sees to it, of the home bar. */
export function Screen({ isTab, children, ...props }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.page, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}
      {...props}
    >
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** The row of actions at the foot of a screen. */
export function ActionBar({ children }) {
  return <View style={useStyles().actions}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
}));
