import { addDays, daysFrom, type Day } from './days';
import { groupStatuses, isRecent, suggest, type GroupStatus, type Suggestion } from './recovery';
import {
  entriesOn,
  GROUPS,
  isCardio,
  isDemanding,
  totalMinutes,
  type Group,
  type LastEfforts,
  type Session,
  type Subject,
} from './training';

export type Headline =
  | { kind: 'newDiary' | 'trainedToday' | 'recover' | 'allReady' }
  | { kind: 'restedLongest' | 'neverTrained'; groups: Group[] };

type Advisory = 'lightWalk' | 'tiredLegs';

/** All that Home's recovery card says. */
export type Advice = {
  headline: Headline;
  suggestion: Suggestion;
  advisory: Advisory | null;
  statuses: GroupStatus[];
};

const LEG_CARDIO: readonly Subject[] = ['running', 'cycling', 'jump_rope'];
const TIRING_MINUTES = 30;
const LONG_STRETCH_DAYS = 6;

function legsMayBeTired(today: Day, sessions: readonly Session[]): boolean {
  const tiring = entriesOn(addDays(today, -1), sessions).filter(
    (entry) => LEG_CARDIO.includes(entry.subject) && isDemanding(entry),
  );
  return totalMinutes(tiring) >= TIRING_MINUTES;
}

function isDueEasyDay(today: Day, sessions: readonly Session[]): boolean {
  const stretch = daysFrom(addDays(today, -LONG_STRETCH_DAYS), LONG_STRETCH_DAYS);
  return (
    entriesOn(today, sessions).length === 0 &&
    stretch.every((day) => entriesOn(day, sessions).some(isDemanding))
  );
}

function headlineAmong(candidates: GroupStatus[]): Headline {
  if (candidates.length === 0) return { kind: 'recover' };
  const pool = candidates.some(isRecent) ? candidates.filter(isRecent) : candidates;
  const longest = Math.max(...pool.map(({ daysSince }) => daysSince));
  const groups = pool.filter(({ daysSince }) => daysSince === longest).map(({ group }) => group);
  if (groups.length === GROUPS.length) return { kind: 'allReady' };
  return { kind: longest === Infinity ? 'neverTrained' : 'restedLongest', groups };
}

/** `sessions` are the diary's last four weeks. */
export function advise(today: Day, sessions: readonly Session[], lastEfforts: LastEfforts): Advice {
  const statuses = groupStatuses(today, sessions, lastEfforts);
  const plain = { statuses, suggestion: suggest(today, sessions), advisory: null };
  if (sessions.length === 0) return { ...plain, headline: { kind: 'newDiary' } };

  // An easy walk in the morning leaves the day's question open.
  if (entriesOn(today, sessions).some((entry) => !isCardio(entry) || isDemanding(entry))) {
    return { ...plain, headline: { kind: 'trainedToday' } };
  }

  const tiredLegs = legsMayBeTired(today, sessions);
  const headline = headlineAmong(
    statuses.filter(({ group, state }) => state === 'ready' && !(tiredLegs && group === 'legs')),
  );
  if (isDueEasyDay(today, sessions)) return { ...plain, headline, advisory: 'lightWalk' };
  return { ...plain, headline, advisory: tiredLegs ? 'tiredLegs' : null };
}
