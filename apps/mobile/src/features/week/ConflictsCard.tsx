import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { Icon } from '../../ui/Icon';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { FindingCard } from './FindingCard';
import type { WeekProps } from './TallyGrid';

export function ConflictsCard({ week: { conflicts } }: WeekProps): ReactElement {
  const { t, say, dates } = useWords();
  return (
    <FindingCard
      title={t('week.conflicts')}
      value={t('amount.days', { count: conflicts.length })}
      testID="week-conflicts"
    >
      {conflicts.length === 0 && (
        <Text variant="caption" ink="muted">
          {t('week.noConflicts')}
        </Text>
      )}
      {conflicts.map(({ day, groups }) => (
        <Line key={day}>
          <Icon name="alert-circle" size={16} ink="warning" />
          <Column fill>
            <Text ink="muted">
              {say.labelled(dates.format(day, 'weekday'), say.subjects(groups))}
            </Text>
          </Column>
        </Line>
      ))}
    </FindingCard>
  );
}
