import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../utils/theme';
import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Words } from './Words';

/** Fills a screen that has nothing else to show, and says what to do next. */
export function Placard({ icon, message, actionLabel, onAction }) {
  return (
    <ScrollView contentContainerStyle={styles.placard}>
      <IconDisc name={icon} diameter={72} />
      <Words color="muted" style={styles.message}>
        {message}
      </Words>
      {actionLabel && <Button kind="primary" label={actionLabel} onPress={onAction} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  placard: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gutter,
    padding: space.lg,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
  message: { maxWidth: 290, textAlign: 'center' },
  action: { paddingHorizontal: space.lg },
});
