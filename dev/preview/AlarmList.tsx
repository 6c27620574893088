import { reminderWording } from '@restbeat/mobile/src/i18n/reminderWording';
import type { ReactElement } from 'react';

import { playTap, scheduled } from '../standIns/reminders';
import { useSignal } from './useSignal';

const DAY_NAMES = ['Daily', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export function AlarmList(): ReactElement {
  const alarms = useSignal(scheduled);
  return (
    <>
      <h2>Scheduled reminders: {alarms.length}</h2>
      <ul aria-label="Scheduled reminders">
        {alarms.map((alarm) => (
          <li key={alarm.id}>
            <p>
              <b>
                {DAY_NAMES[alarm.weekday ?? 0]} {alarm.time} {alarm.title}
              </b>{' '}
              {alarm.body}
            </p>
            <button onClick={() => playTap(alarm, false)}>Tap</button>
            {alarm.kind === 'water' && (
              <button onClick={() => playTap(alarm, true)}>{reminderWording.addGlass()}</button>
            )}
          </li>
        ))}
      </ul>
    </>
  );
}
