import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes } from '../utils/theme';

export const PaletteContext = createContext(palettes.light);

export const usePalette = () => use(PaletteContext);

/** Makes a hook that gives the StyleSheet for the current palette, built once per palette. */
export function themedStyles(build) {
  const sheets = {};
  const sheetFor = (palette) => (sheets[palette.scheme] ??= StyleSheet.create(build(palette)));
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
