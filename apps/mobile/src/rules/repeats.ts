import type { Day } from './days';
import { conflictingGroups, restingGroups } from './recovery';
import { groupsOf, subjectsOf, type Session } from './training';

const MOST_OFFERED = 3;

type Habit = { latest: Session; times: number };

/**
 * The latest session of each of the most frequent combinations. `sessions` are the diary's last
 * four weeks, oldest first.
 */
export function workoutsToRepeat(today: Day, sessions: readonly Session[]): Session[] {
  const habits = new Map<string, Habit>();
  for (const session of sessions) {
    const combination = subjectsOf(session.entries).join();
    habits.set(combination, { latest: session, times: (habits.get(combination)?.times ?? 0) + 1 });
  }

  const resting = restingGroups(today, sessions);
  const canWait = ({ latest }: Habit): boolean => {
    const groups = groupsOf(latest.entries);
    const restingCount = conflictingGroups(groups, resting).length;
    return latest.date === today || restingCount > groups.length / 2;
  };
  const dueFirst = (a: Habit, b: Habit): number => Number(canWait(a)) - Number(canWait(b));
  // In a rotation the workouts are equally frequent, and the one done longest ago comes next.
  const oldestFirst = (a: Habit, b: Habit): number =>
    sessions.indexOf(a.latest) - sessions.indexOf(b.latest);

  return [...habits.values()]
    .sort((a, b) => b.times - a.times || dueFirst(a, b) || oldestFirst(a, b))
    .slice(0, MOST_OFFERED)
    .sort(dueFirst)
    .map(({ latest }) => latest);
}
