import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, typeScale } from '../utils/theme';

/** Includes the home bar, and grows with the system's text size. */
export function useTabBarHeight() {
  const { fontScale } = useWindowDimensions();
  return size.tabBar + typeScale.tag.lineHeight * (fontScale - 1) + useSafeAreaInsets().bottom;
}
