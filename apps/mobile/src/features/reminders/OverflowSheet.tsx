import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { useWords } from '../../i18n/words';
import { EVERY_DAY } from '../../rules/days';
import { INTERVAL_THAT_ALWAYS_FITS } from '../../rules/reminders';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/overlay/Sheet';
import { Text } from '../../ui/Text';
import type { Overflow } from './useReminderEditor';

export function OverflowSheet({ resolveWith, abandon }: Overflow): ReactElement {
  const { t } = useWords();
  const { alarmLimit } = useServices();
  const intervalHours = INTERVAL_THAT_ALWAYS_FITS;
  return (
    <Sheet title={t('cause.tooManyAlarms')} onClose={abandon}>
      <Text ink="muted">{t('reminders.tooMany', { max: alarmLimit })}</Text>
      <Button
        label={t('reminders.everyHours', { count: intervalHours })}
        onPress={() => resolveWith({ intervalHours })}
      />
      <Button
        variant="secondary"
        label={t('reminders.everyDay')}
        onPress={() => resolveWith({ weekdays: EVERY_DAY })}
      />
    </Sheet>
  );
}
