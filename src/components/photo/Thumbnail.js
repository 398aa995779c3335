import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent. Cached in memory only, so that a deleted photo leaves no copy on disk. */
export function Thumbnail({ uri }) {
  if (!uri) return null;
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      accessibilityLabel=""
      cachePolicy="memory"
      enforceEarlyResizing
      style={[StyleSheet.absoluteFill, styles.inert]}
    />
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
