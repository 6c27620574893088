import { signal } from '../standIns/signal';
import { loadRequestedSample } from './sampleLoading';

/** A browser lets one tab at a time open the database file. */
export const tabTurn = signal<'asking' | 'waiting' | 'ours'>('asking');

/** Long enough for a reload, whose old page is still letting go. */
const PATIENCE_MS = 500;

const timer = setTimeout(() => tabTurn.set('waiting'), PATIENCE_MS);

void navigator.locks.request('restbeat-diary', async () => {
  clearTimeout(timer);
  await loadRequestedSample();
  tabTurn.set('ours');
  // Held until the tab closes.
  return new Promise(() => undefined);
});
