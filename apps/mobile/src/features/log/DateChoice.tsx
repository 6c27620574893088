import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { addDays, EARLIEST_DAY, localDate, localDay, type Day } from '../../rules/days';
import { isSmallHours } from '../../rules/logForm';
import { selectTime, selectToday } from '../../store/selectors/diary';
import { selectEdited, selectForm, selectHasFault } from '../../store/selectors/log';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';
import { Icon } from '../../ui/Icon';
import { Column, Line } from '../../ui/layout';
import { Segmented } from '../../ui/Segmented';
import { Text } from '../../ui/Text';
import { useDatePicker } from '../forms/useDatePicker';
import { useFormChange } from './useFormChange';

const OTHER_DAY = 'other';

export function DateChoice(): ReactElement {
  const { t, dates } = useWords();
  const change = useFormChange();
  const picker = useDatePicker();
  const today = useStored(selectToday);
  const date = useStored((state) => selectForm(state).date);
  const isFuture = useStored((state) => selectHasFault(state, 'futureDate'));
  const isLateLog = useStored((state) => !selectEdited(state) && isSmallHours(selectTime(state)));
  const yesterday = addDays(today, -1);
  const isOther = date !== today && date !== yesterday;

  const setDate = (day: Day): void => change(() => ({ date: day }));

  function pickDate(): void {
    picker.ask({
      title: t('log.date'),
      request: {
        mode: 'date',
        value: localDate(date > today ? today : date),
        minimumDate: localDate(EARLIEST_DAY),
        maximumDate: localDate(today, '23:59'),
      },
      onPick: (picked) => setDate(localDay(picked)),
    });
  }

  return (
    <Column gap="xs">
      <Segmented
        label={t('log.date')}
        chosen={isOther ? OTHER_DAY : date}
        options={[
          { value: today, label: t('common.today'), testID: 'log-today' },
          { value: yesterday, label: t('common.yesterday'), testID: 'log-yesterday' },
          {
            value: OTHER_DAY,
            label: isOther ? dates.near(date, today, 'shortDate') : t('log.pickDate'),
            testID: 'log-pick-date',
          },
        ]}
        onChoose={(choice) => (choice === OTHER_DAY ? pickDate() : setDate(choice))}
      />
      {isFuture && <FieldError message={t('invalid.futureDate')} />}
      {isLateLog && date === today && (
        <Line>
          <Icon name="cloudy-night-outline" size={16} ink="muted" />
          <Column fill>
            <Text ink="muted">{t('log.smallHours')}</Text>
          </Column>
          <Button
            variant="quiet"
            label={t('log.smallHoursYes')}
            onPress={() => setDate(yesterday)}
          />
        </Line>
      )}
      {picker.sheet}
    </Column>
  );
}
