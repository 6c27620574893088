import type { ReactElement } from 'react';

import { handover } from '../standIns/sharing';
import { useSignal } from './useSignal';

export function HandoverDialog(): ReactElement | null {
  const shown = useSignal(handover);
  if (!shown) return null;
  return (
    <dialog
      lang="en"
      className="handover"
      aria-label={shown.title}
      ref={(dialog) => dialog?.showModal()}
      onClose={() => handover.set(null)}
    >
      <h2>{shown.title} (stand-in)</h2>
      {shown.text && <pre>{shown.text}</pre>}
      {shown.image && <img src={shown.image} alt="The shared card" />}
      <form method="dialog">
        <button>Close</button>
      </form>
    </dialog>
  );
}
