import { Pressable, StyleSheet } from 'react-native';
import { size } from '../../utils/theme';

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, dims = true, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && dims && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center', userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
