import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { themedStyles } from '../../hooks/usePalette';
import { useStores } from '../../hooks/useStores';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';
import { WhenLoaded } from './WhenLoaded';

const FONT_FILES = { WorkSans_400Regular, WorkSans_600SemiBold, WorkSans_700Bold, ...Ionicons.font };

/** What surrounds every screen. The splash screen stays until fonts and memos are in. */
export function AppShell({ children }) {
  const styles = useStyles();
  const { startup } = useStores();
  const hasRead = useStore(startup, ({ isReady, error }) => isReady || Boolean(error));
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const canDraw = hasRead && (hasFonts || Boolean(fontError));

  useEffect(() => {
    if (canDraw) hideSplash();
  }, [canDraw]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        {canDraw && (
          <WhenLoaded loader={startup}>
            {children}
            <ToastHost />
            <DialogHost />
          </WhenLoaded>
        )}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((palette) => ({
  root: { flex: 1, backgroundColor: palette.page },
}));
