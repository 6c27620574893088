import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import type { StackRoutes } from '../screens/routes';
import { usePalette } from '../theme/usePalette';
import { DiaryStack } from './DiaryStack';
import { useReminderTaps } from './useReminderTaps';

export function DiaryNavigation(): ReactElement {
  const { scheme, ground } = usePalette();
  const navigator = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  useReminderTaps(navigator, isReady);
  // The app draws its own bars, so only the colour behind the screens matters.
  const theme = useMemo(
    () => ({
      ...DarkTheme,
      dark: scheme === 'dark',
      colors: { ...DarkTheme.colors, background: ground },
    }),
    [scheme, ground],
  );
  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <DiaryStack />
    </NavigationContainer>
  );
}
