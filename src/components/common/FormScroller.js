import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '../../utils/theme';

// Leaves room under the caret for a field's message or the counter.
const CARET_CLEARANCE = 88;

export function FormScroller({ children }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.gutter, paddingTop: space.xs },
});
