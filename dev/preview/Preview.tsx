import { App } from '@restbeat/mobile/App';
import { i18n } from '@restbeat/mobile/src/i18n/i18n';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { browserServices } from '../standIns/services';
import { HandoverDialog } from './HandoverDialog';
import { Panel } from './Panel';
import { tabTurn } from './tabTurn';
import { useSignal } from './useSignal';

const DESKTOP_WIDTH = 900;

// A browser picks its Chinese or Korean glyphs, and breaks lines, by the page's language.
i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

export function Preview(): ReactElement {
  const turn = useSignal(tabTurn);
  const isDesktop = useWindowDimensions().width >= DESKTOP_WIDTH;

  if (turn === 'waiting') {
    return (
      <main className="notice">
        Restbeat is open in another tab. Close that one to continue here.
      </main>
    );
  }
  return (
    <div className={isDesktop ? 'stage desktop' : 'stage'}>
      <div className="phone">{turn === 'ours' && <App services={browserServices} />}</div>
      {isDesktop && <Panel />}
      <HandoverDialog />
    </div>
  );
}
