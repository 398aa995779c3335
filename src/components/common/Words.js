import { StyleSheet, Text } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { typeScale } from '../../utils/theme';

/** Text in one of the theme's styles. `color` is a palette name or a colour. */
export function Words({ kind = 'body', color = 'ink', style, ...props }) {
  const palette = usePalette();
  return <Text style={[styles[kind], { color: palette[color] ?? color }, style]} {...props} />;
}

const styles = StyleSheet.create({ ...typeScale });
