import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { selectPreferences } from '../store/selectors/phone';
import { paletteOf, type Palette } from '../theme/palette';
import { useStored } from './store';
import { useServices } from './useServices';

export function usePreferredPalette(): Palette {
  const appearance = useStored((state) => selectPreferences(state).appearance);
  const accent = useStored((state) => selectPreferences(state).accent);
  const { matchAppearance } = useServices();
  useEffect(() => matchAppearance(appearance), [matchAppearance, appearance]);

  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return useMemo(() => paletteOf(scheme, accent), [scheme, accent]);
}
