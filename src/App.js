import { useLocales } from 'expo-localization';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { PaletteContext } from './hooks/usePalette';
import { StoresContext } from './hooks/useStores';
import { i18n, languageFor } from './i18n';
import { routes } from './routes';
import { createStores } from './store';
import { palettes } from './utils/theme';

preventAutoHideAsync();

/** The whole app, on the device that its entry point hands in. */
export function App({ device }) {
  const [stores] = useState(() => createStores(device));
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const language = languageFor(useLocales());

  useEffect(() => stores.start(), [stores]);
  useEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [language]);

  return (
    <StoresContext value={stores}>
      <PaletteContext value={palette}>
        <ExpoRoot context={routes} />
      </PaletteContext>
    </StoresContext>
  );
}
