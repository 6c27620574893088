import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DEFAULT_PREFERENCES } from '../rules/preferences';
import { paletteOf, type Palette } from './palette';

export const PaletteContext = createContext(paletteOf('dark', DEFAULT_PREFERENCES.accent));

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook for styles that depend on the palette. They are built once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new WeakMap<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}
