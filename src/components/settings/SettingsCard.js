import { View } from 'react-native';
import { themedStyles } from '../../hooks/usePalette';
import { corner, space } from '../../utils/theme';
import { IconDisc } from '../common/IconDisc';
import { Words } from '../common/Words';

export function SettingsCard({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Words role="heading" aria-level={2} kind="label" color="muted">
        {title}
      </Words>
      {children}
    </View>
  );
}

/** An icon, a name and a line about it. Children are the control or value at the end. */
export function IconRow({ icon, label, detail, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconDisc name={icon} diameter={40} color="ink" fill="well" />
      <View style={styles.content}>
        <View style={styles.text}>
          <Words>{label}</Words>
          <Words kind="note" color="muted">
            {detail}
          </Words>
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: space.md,
    padding: space.gutter,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
  row: { flexDirection: 'row', gap: space.md },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 150, alignSelf: 'flex-start' },
}));
