import { View } from 'react-native';
import { themedStyles } from '../../hooks/usePalette';
import { useTabBarHeight } from '../../hooks/useTabBarHeight';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

/** The stock bar has a fixed height, which cuts off large text. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const minHeight = useTabBarHeight();

  function open({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { minHeight, paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        const isOpen = index === state.index;
        const color = isOpen ? 'accent' : 'muted';
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={isOpen}
            style={styles.tab}
            onPress={() => open(route)}
          >
            <Icon name={isOpen ? icon : `${icon}-outline`} color={color} size={22} />
            <Words kind="tag" color={color}>
              {title}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1 },
}));
