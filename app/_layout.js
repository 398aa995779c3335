import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { AppShell } from '../src/components/common/AppShell';
import { usePalette } from '../src/hooks/usePalette';

export { RootCrash as ErrorBoundary } from '../src/components/common/CrashScreen';

// Puts the list under a screen opened by a link, so that back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootRoute() {
  const palette = usePalette();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <AppShell>
      <Stack
        screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: palette.page } }}
      >
        <Stack.Screen name="(tabs)" />
        {/* iOS 26 swipes back from anywhere, which would fight with turning the page. */}
        <Stack.Screen name="photo/[id]" options={{ gestureEnabled: false }} />
      </Stack>
    </AppShell>
  );
}
