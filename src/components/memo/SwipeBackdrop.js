import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { usePalette } from '../../hooks/usePalette';
import { STATE_ICONS, corner, space } from '../../utils/theme';
import { Icon } from '../common/Icon';
import { Words } from '../common/Words';

function Side({ direction, fill, color, icon, label, offset, isArmed }) {
  const visibility = useAnimatedStyle(() => ({ opacity: offset.get() * direction > 0 ? 1 : 0 }));
  const swell = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isArmed.get() ? 1.1 : 0.9, { duration: 110 }) }],
  }));
  const alignItems = direction > 0 ? 'flex-start' : 'flex-end';
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.side, { alignItems, backgroundColor: fill }, visibility]}
    >
      <Animated.View style={[styles.sign, swell]}>
        <Icon name={icon} color={color} size={22} />
        <Words kind="label" color={color}>
          {label}
        </Words>
      </Animated.View>
    </Animated.View>
  );
}

/** What a dragged row uncovers: the coming state on the left, Delete on the right. */
export function SwipeBackdrop({ state, ...drag }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { solid, onSolid } = palette.states[state];
  return (
    <>
      <Side
        direction={1}
        fill={solid}
        color={onSolid}
        icon={STATE_ICONS[state]}
        label={t(`state.${state}`)}
        {...drag}
      />
      <Side
        direction={-1}
        fill={palette.danger}
        color="onInk"
        icon="trash"
        label={t('common.delete')}
        {...drag}
      />
    </>
  );
}

const styles = StyleSheet.create({
  side: {
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    borderRadius: corner.field,
    userSelect: 'none',
  },
  sign: { minWidth: 64, alignItems: 'center' },
});
