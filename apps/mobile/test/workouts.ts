import { sessionOf } from '../src/rules/sessionOf';

/** 'legs', 'legs light' or 'running vigorous 45' */
export function effort(text) {
  const [subject, intensity = 'moderate', minutes = '20'] = text.split(' ');
  return { subject, intensity, minutes: Number(minutes) };
}

export const workout = (date, ...efforts) => ({ date, efforts: efforts.map(effort) });

export function session(date, ...efforts) {
  const origin = { id: `${date} ${efforts}`, createdAt: 0, profileWeightKg: 70 };
  return sessionOf(origin, { ...workout(date, ...efforts), weightKg: null, note: null }, 0);
}

export function lastEffortsOf(sessions) {
  return Object.fromEntries(
    sessions.flatMap(({ date, entries }) =>
      entries.map((entry) => [entry.subject, { ...entry, date }]),
    ),
  );
}
