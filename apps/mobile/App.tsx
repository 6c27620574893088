import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import type { Services } from './src/device/services';
import { useFollowSystemLanguage } from './src/hooks/useFollowSystemLanguage';
import { usePreferredPalette } from './src/hooks/usePreferredPalette';
import { ServicesContext } from './src/hooks/useServices';
import { useCurrentWords, WordsContext } from './src/i18n/words';
import { Gate } from './src/navigation/Gate';
import { createStore } from './src/store/createStore';
import { PaletteContext } from './src/theme/usePalette';
import { OverlayHost } from './src/ui/overlay/OverlayHost';
import { Toasts } from './src/ui/toast/Toasts';

function Surroundings({ children }: { children: ReactNode }): ReactElement {
  const palette = usePreferredPalette();
  useFollowSystemLanguage();
  return (
    <WordsContext value={useCurrentWords()}>
      <PaletteContext value={palette}>
        <SafeAreaProvider
          initialMetrics={initialWindowMetrics}
          style={{ backgroundColor: palette.ground }}
        >
          <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
          <OverlayHost>{children}</OverlayHost>
          <Toasts />
        </SafeAreaProvider>
      </PaletteContext>
    </WordsContext>
  );
}

type AppProps = { services: Services };

export function App({ services }: AppProps): ReactElement {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <Surroundings>
          <Gate />
        </Surroundings>
      </StoreProvider>
    </ServicesContext>
  );
}
