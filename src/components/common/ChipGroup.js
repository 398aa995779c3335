import { ScrollView, View } from 'react-native';
import { themedStyles } from '../../hooks/usePalette';
import { corner, space } from '../../utils/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

function Chip({ option: { label, icon, count, tone }, isChosen, onPress }) {
  const styles = useStyles();
  const color = isChosen ? 'onInk' : 'muted';
  return (
    <Tappable role="radio" aria-checked={isChosen} style={styles.fill} onPress={onPress}>
      <View style={[styles.chip, tone && styles.counted, isChosen && styles.chosen]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Words kind="label" color={color}>
          {label}
        </Words>
        {tone && (
          <View style={[styles.count, { backgroundColor: tone.solid }]}>
            <Words kind="label" color={tone.onSolid}>
              {count}
            </Words>
          </View>
        )}
      </View>
    </Tappable>
  );
}

/** One choice among pills, which wrap, or with `scrolls` stay on one line from edge to edge. */
export function ChipGroup({ label, options, value, onChange, scrolls }) {
  const styles = useStyles();
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.group, scrolls ? styles.line : styles.wrapped]}>
      {options.map((option) => (
        <Chip
          key={option.label}
          option={option}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.fill}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', columnGap: 6 },
  fill: { flexGrow: 1 },
  line: { flexGrow: 1, paddingHorizontal: space.gutter },
  wrapped: { flexWrap: 'wrap' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 7,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.pill,
    backgroundColor: palette.card,
  },
  counted: { paddingLeft: 10, paddingRight: 5 },
  chosen: { borderColor: palette.ink, backgroundColor: palette.ink },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: corner.pill,
  },
}));
