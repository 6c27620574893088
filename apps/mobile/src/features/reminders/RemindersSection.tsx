import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { REMINDER_KINDS } from '../../rules/reminders';
import { selectRemindersBlocked } from '../../store/selectors/phone';
import { Button } from '../../ui/Button';
import { RowList } from '../../ui/RowList';
import { Section } from '../../ui/Section';
import { ReminderRow } from './ReminderRow';
import { useSystemSettings } from './usePermissionBanner';

export function RemindersSection(): ReactElement {
  const { t } = useWords();
  const openSettings = useSystemSettings();
  const isBlocked = useStored(selectRemindersBlocked);
  return (
    <Section title={t('reminders.title')}>
      {isBlocked && (
        <Button
          variant="secondary"
          icon="notifications"
          label={t('reminders.allow')}
          onPress={openSettings}
        />
      )}
      <RowList>
        {REMINDER_KINDS.map((kind) => (
          <ReminderRow key={kind} kind={kind} />
        ))}
      </RowList>
    </Section>
  );
}
