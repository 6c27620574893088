import { PixelRatio, Share, StyleSheet } from 'react-native';

import { givenDiary } from '../test/diaryFile';
import { shareSheet } from '../test/doubles/expoSharing';
import { filesOnPhone } from '../test/doubles/storage';
import { camera } from '../test/doubles/viewShot';
import { isShown, launch, relaunch, tap } from '../test/phone';
import { daysAgo } from '../test/time';
import { workout } from '../test/workouts';

const WEEK_TEXT = `Restbeat weekly pulse
4 Jan – 10 Jan 2027

1 session · 460 kcal · 2 rest days
Muscle groups: Legs ×1
Cardio: 30 min
Upper to lower: 0 : 1
Recovery conflicts: 0 days`;

const share = jest.spyOn(Share, 'share');

beforeEach(async () => {
  share.mockReset().mockResolvedValue({ action: Share.dismissedAction });
  const trained = workout(daysAgo(1), 'legs', 'running moderate 30');
  await givenDiary({ workouts: [{ ...trained, weightKg: 70, note: 'Private' }] });
  await launch();
  await tap('tab-week', 'week-share');
});

test('the text holds the week and nothing private, and a cancel is no failure', async () => {
  await tap('share-text');
  expect(share.mock.calls).toEqual([[{ message: WEEK_TEXT }]]);
  expect(isShown('toast')).toBe(false);
});

test('the card goes out as a PNG 1080 pixels wide, which the next start removes', async () => {
  await tap('share-card');
  const { width, backgroundColor } = StyleSheet.flatten(camera.captured.style);
  expect(PixelRatio.getPixelSizeForLayoutSize(width)).toBe(1080);
  expect([camera.captured.collapsable, backgroundColor]).toEqual([false, '#141821']);
  expect(shareSheet.files).toMatchObject([{ name: 'snapshot.png', mimeType: 'image/png' }]);
  await relaunch();
  expect(filesOnPhone()).toEqual(['restbeat.db']);
});

test('a card that cannot be rendered is shared as text', async () => {
  camera.fails = true;
  await tap('share-card');
  expect(share.mock.calls).toEqual([[{ message: WEEK_TEXT }]]);
  expect(shareSheet.files).toEqual([]);
});

test('a share that never settles locks nothing, and a second one on top is no failure', async () => {
  share.mockReturnValue(new Promise(() => undefined));
  shareSheet.isOpen = true;
  await tap('share-text', 'share-card', 'close');
  expect([isShown('week-share'), isShown('toast')]).toEqual([true, false]);
});
