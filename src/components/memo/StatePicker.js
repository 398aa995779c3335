import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { MEMO_STATES } from '../../services/memo';
import { STATE_ICONS, corner } from '../../utils/theme';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Words } from '../common/Words';

/** Three coloured segments; the chosen one is filled. */
export function StatePicker({ label, value, onChange }) {
  const { t } = useTranslation();
  const { states } = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {MEMO_STATES.map((state) => {
        const isChosen = state === value;
        const tone = states[state];
        const color = isChosen ? tone.onSolid : tone.text;
        return (
          <Tappable
            key={state}
            role="radio"
            aria-checked={isChosen}
            style={[styles.segment, { backgroundColor: isChosen ? tone.solid : tone.soft }]}
            onPress={() => onChange(state)}
          >
            <Icon name={STATE_ICONS[state]} color={color} size={16} />
            <Words kind="label" color={color}>
              {t(`state.${state}`)}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, overflow: 'hidden', borderRadius: corner.field },
  segment: { flexGrow: 1, minWidth: '28%', flexDirection: 'row', alignItems: 'center', gap: 5, padding: 6 },
});
