import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { themedStyles, usePalette } from '../../hooks/usePalette';
import { useRowSwipe } from '../../hooks/useRowSwipe';
import { useRecord, useStores, useToday } from '../../hooks/useStores';
import { naturalDay } from '../../i18n/dates';
import { stateAfter } from '../../services/memo';
import { excerptOf } from '../../services/search';
import { dayOf } from '../../utils/days';
import { STATE_ICONS, corner, space, typeface } from '../../utils/theme';
import { IconDisc } from '../common/IconDisc';
import { Tappable } from '../common/Tappable';
import { Words } from '../common/Words';
import { SwipeBackdrop } from './SwipeBackdrop';

function Summary({ record, finders }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const excerpt = useMemo(() => excerptOf(record, finders), [record, finders]);
  return (
    <>
      <Words kind="strong" numberOfLines={1}>
        {record.title}
      </Words>
      {excerpt !== '' && (
        <Words kind="detail" color="muted" numberOfLines={1}>
          {excerpt}
        </Words>
      )}
      <View style={styles.metadata}>
        <View style={styles.category}>
          <Words kind="tag" color="muted">
            {t(`category.${record.category}`)}
          </Words>
        </View>
        <Words kind="note" color="muted">
          {naturalDay(dayOf(record.updatedAt), today)}
        </Words>
        {Boolean(record.partNumber) && (
          <Words kind="note" numberOfLines={1} style={styles.partNumber}>
            {record.partNumber}
          </Words>
        )}
      </View>
    </>
  );
}

function StateButton({ state, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = usePalette().states[state];
  const name = t(`state.${state}`);
  return (
    <Tappable
      aria-label={t('list.stateButton', { state: name, next: t(`state.${stateAfter(state)}`) })}
      style={styles.stateButton}
      onPress={onPress}
    >
      <IconDisc name={STATE_ICONS[state]} diameter={34} color={tone.text} fill={tone.soft} />
      <Words kind="tag" color={tone.text}>
        {name}
      </Words>
    </Tappable>
  );
}

/** `listed` is the memo as it was when the list was laid out; the row shows it as it is now. */
export const MemoRow = memo(function MemoRow({ listed, finders, touchedId, actions }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { id } = listed;
  const record = useRecord(useStores().memos, id) ?? listed;
  const { gesture, offset, isArmed, uncovered, onLayout, unlessDragged } = useRowSwipe({
    id,
    touchedId,
    onSwipe: actions.swipe,
  });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.slot} onLayout={onLayout}>
        {uncovered && <SwipeBackdrop state={uncovered} offset={offset} isArmed={isArmed} />}
        <Animated.View style={slide}>
          <View testID="memo-row" style={styles.card}>
            <View
              testID="state-bar"
              style={[styles.bar, { backgroundColor: palette.states[record.state].solid }]}
            />
            <Tappable
              style={styles.summary}
              dims={!uncovered}
              onPress={unlessDragged(() => actions.open(id))}
              accessibilityActions={[
                { name: 'advance', label: t('list.nextState') },
                { name: 'delete', label: t('common.delete') },
              ]}
              onAccessibilityAction={(event) => actions[event.nativeEvent.actionName](id)}
            >
              <Summary record={record} finders={finders} />
            </Tappable>
            <StateButton state={record.state} onPress={unlessDragged(() => actions.advance(id))} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const useStyles = themedStyles((palette) => ({
  slot: { marginHorizontal: space.gutter, marginBottom: 6 },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.field,
    backgroundColor: palette.card,
  },
  bar: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 6 },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 200, minHeight: 76, paddingLeft: 18, paddingVertical: 7 },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginTop: space.xs,
  },
  category: {
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: corner.pill,
    backgroundColor: palette.well,
  },
  partNumber: { flexShrink: 1, fontFamily: typeface.semibold, letterSpacing: 0.4 },
  stateButton: { minWidth: 78, alignItems: 'center', gap: 2, padding: space.sm },
}));
