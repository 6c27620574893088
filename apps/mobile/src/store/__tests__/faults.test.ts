import { screen } from '@testing-library/react-native';

import { generateDiary } from '../../../../../dev/samples/generateDiary';
import { backupOf, diaryBytes, givenDiary, stored } from '../../../test/diaryFile';
import { nextPick } from '../../../test/doubles/expoDocumentPicker';
import { sqliteHooks } from '../../../test/doubles/expoSqlite';
import { isShown, launch, settle, tap, textOf, type } from '../../../test/phone';
import { daysAgo, TODAY } from '../../../test/time';
import { workout } from '../../../test/workouts';
import { hideToast } from '../../ui/toast/Toasts';

const NOTE = '💪'.repeat(500);

const isFormKept = () => screen.getByTestId('log-note').props.value === NOTE;
const isInSettings = () => isShown('settings-erase');

async function fillForm(...taps) {
  await tap(...taps);
  await type({ 'log-weight': '72', 'log-note': NOTE });
}

async function restore() {
  await tap('settings-restore');
  if (isShown('confirm')) await tap('confirm');
}

const OPERATIONS = {
  save: {
    prepare: () => fillForm('home-log', 'log-group-legs', 'log-add-running'),
    attempt: () => tap('log-save'),
    toast: 'Could not save',
    isKept: isFormKept,
  },
  edit: {
    prepare: () => fillForm('home-session-0', 'log-yesterday', 'log-group-back'),
    attempt: () => tap('log-save'),
    toast: 'Could not save',
    isKept: isFormKept,
  },
  delete: {
    prepare: () => fillForm('home-session-0'),
    attempt: () => tap('log-delete', 'confirm'),
    toast: 'Could not delete',
    isKept: isFormKept,
  },
  restore: {
    prepare: () => tap('tab-settings'),
    attempt: restore,
    toast: 'Nothing was restored',
    isKept: isInSettings,
  },
  erase: {
    prepare: () => tap('tab-settings'),
    attempt: () => tap('settings-erase', 'confirm'),
    toast: 'Nothing was erased',
    isKept: isInSettings,
  },
};

beforeEach(async () => {
  // With these notes the sessions' page is full, so one more needs a new page.
  await givenDiary({
    workouts: [{ ...workout(daysAgo(2), 'core'), note: NOTE }, workout(TODAY, 'arms')],
  });
  nextPick.bytes = await backupOf(generateDiary({ today: TODAY, days: 56, seed: 4 }));
  await launch();
});

test.each(Object.entries(OPERATIONS))(
  'failing each statement of %s in turn leaves the diary as it was',
  async (_name, { prepare, attempt, toast, isKept }) => {
    await prepare();
    const before = diaryBytes();

    let failing = 0;
    for (let hasFailed = true; hasFailed; failing += 1) {
      let count = 0;
      hasFailed = false;
      sqliteHooks.beforeStatement = (source) => {
        if (count++ !== failing) return;
        // After the commit come only the screens' own reads, and the shrinking of an erased file.
        if (/^(SELECT|VACUUM)/.test(source) && !diaryBytes().equals(before)) return;
        hasFailed = true;
        throw new Error('disk I/O error');
      };
      await settle(hideToast);
      await attempt();
      expect([failing, diaryBytes().equals(before)]).toEqual([failing, hasFailed]);
      if (hasFailed)
        expect([textOf('toast'), isKept()]).toEqual([expect.stringContaining(toast), true]);
    }
    expect(failing).toBeGreaterThan(10);
  },
);

test.each(['save', 'edit', 'restore'])(
  'a full disk during %s is named, and loses nothing',
  async (name) => {
    const { prepare, attempt, isKept } = OPERATIONS[name];
    await prepare();
    const before = stored();
    sqliteHooks.beforeStatement = (source, database) => {
      // SQLite then refuses to grow the file, as it does when the disk has no room.
      if (source.includes('INSERT INTO session')) database.exec('PRAGMA max_page_count = 1');
    };
    await attempt();
    expect([textOf('toast'), isKept()]).toEqual([expect.stringContaining('storage is full'), true]);
    expect(stored()).toEqual(before);
  },
);
