import type { ReactElement } from 'react';

import { daysAhead, movableClock, returnToForeground } from '../standIns/clock';
import { notificationsAllowed } from '../standIns/reminders';
import { captureFails } from '../standIns/sharing';
import type { Signal } from '../standIns/signal';
import { AlarmList } from './AlarmList';
import { requestSample } from './sampleLoading';
import { useSignal } from './useSignal';

const SAMPLE_DAYS = { None: 0, 'Eight weeks': 56, 'Ten years': 3652 };

function Toggle({ label, value }: { label: string; value: Signal<boolean> }): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={useSignal(value)}
        onChange={({ target }) => {
          value.set(target.checked);
          returnToForeground();
        }}
      />
      {label}
    </label>
  );
}

export function Panel(): ReactElement {
  const ahead = useSignal(daysAhead);
  return (
    <aside lang="en" className="panel" aria-label="Preview controls">
      <h1>Restbeat preview</h1>
      <p>The phone app on real SQLite. This panel is no part of it.</p>

      <h2>Sample diary</h2>
      <p>Loading one replaces the diary in this browser.</p>
      <div className="buttons">
        {Object.entries(SAMPLE_DAYS).map(([name, days]) => (
          <button key={name} onClick={() => requestSample(days)}>
            {name}
          </button>
        ))}
      </div>

      <h2>Date</h2>
      <p>
        It is {new Date(movableClock.now()).toDateString()}. Log a workout, then move on a day to
        see the advice.
      </p>
      <div className="buttons">
        <button onClick={() => daysAhead.set(ahead + 1)}>Next day</button>
        <button onClick={() => daysAhead.set(ahead + 7)}>A week on</button>
        <button disabled={ahead === 0} onClick={() => daysAhead.set(0)}>
          Real date
        </button>
      </div>

      <h2>Phone</h2>
      <Toggle label="Notifications allowed" value={notificationsAllowed} />
      <Toggle label="Card rendering fails" value={captureFails} />
      <AlarmList />
    </aside>
  );
}
