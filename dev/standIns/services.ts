import config from '@restbeat/mobile/app.json';
import type { Services } from '@restbeat/mobile/src/device/services';

import { pickBackupInBrowser } from './backupPicker';
import { movableClock } from './clock';
import { DateInput } from './DateInput';
import { memoryInbox, memoryScheduler } from './reminders';
import { browserSharing, handover } from './sharing';

const SYSTEM_SETTINGS = {
  title: 'System settings',
  text: 'A phone opens its settings for Restbeat here. In the preview, the panel holds the permission.',
};

export const browserServices: Services = {
  clock: movableClock,
  scheduler: memoryScheduler,
  inbox: memoryInbox,
  // That of iOS, the stricter of the two.
  alarmLimit: 64,
  sharing: browserSharing,
  datePicker: { kind: 'inline', Picker: DateInput },
  pickBackup: pickBackupInBrowser,
  openSystemSettings: () => Promise.resolve(handover.set(SYSTEM_SETTINGS)),
  matchAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
  version: config.expo.version,
};
