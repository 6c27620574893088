import { Component, type ReactElement, type ReactNode } from 'react';

import { useWords } from '../../i18n/words';
import { Button } from '../../ui/Button';
import { TroublePage } from './TroublePage';

function CrashPage({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useWords();
  return (
    <TroublePage title={t('trouble.crashed')} detail={t('trouble.crashedDetail')}>
      <Button label={t('trouble.backHome')} onPress={onLeave} />
    </TroublePage>
  );
}

type CrashState = { hasCrashed: boolean };

/** When a screen throws, offers to mount its children afresh, which leads to Home. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  override state: CrashState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashPage onLeave={() => this.setState({ hasCrashed: false })} />;
  }
}
