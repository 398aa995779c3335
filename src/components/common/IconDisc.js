import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { corner } from '../../utils/theme';
import { Icon } from './Icon';

/** An icon on a tinted circle. `color` and `fill` are palette names or colours. */
export function IconDisc({ name, diameter, color = 'accent', fill = 'accentSoft', style }) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.disc,
        { width: diameter, height: diameter, backgroundColor: palette[fill] ?? fill },
        style,
      ]}
    >
      <Icon name={name} color={color} size={Math.round(diameter * 0.36 + 6)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
});
