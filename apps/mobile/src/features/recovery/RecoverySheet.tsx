import type { ReactElement } from 'react';

import { useWords, type Words } from '../../i18n/words';
import type { GroupStatus } from '../../rules/recovery';
import type { Group } from '../../rules/training';
import { Sheet, type Closable } from '../../ui/overlay/Sheet';
import { Row } from '../../ui/Row';
import { RowList } from '../../ui/RowList';
import { Text } from '../../ui/Text';
import { STATE_ICONS } from './stateLook';

type RecoverySheetProps = Closable & { statuses: GroupStatus[]; onChoose: (group: Group) => void };

function explain({ t }: Words, { last, daysSince, daysThisWeek }: GroupStatus): string {
  if (!last) return t('recovery.never');
  const dayName = (['today', 'yesterday'] as const)[daysSince];
  const when = dayName ? t(`common.${dayName}`) : t('recovery.daysAgo', { count: daysSince });
  return [
    t('recovery.last', {
      when: when.toLowerCase(),
      intensity: t(`intensity.${last.intensity}`).toLowerCase(),
    }),
    t('recovery.daysThisWeek', { count: daysThisWeek }),
  ].join('\n');
}

export function RecoverySheet({ statuses, onChoose, onClose }: RecoverySheetProps): ReactElement {
  const words = useWords();
  const { t } = words;
  return (
    <Sheet title={t('recovery.title')} onClose={onClose}>
      <Text ink="muted">{t('recovery.rule')}</Text>
      <RowList>
        {statuses.map((status) => (
          <Row
            key={status.group}
            testID={`recovery-${status.group}`}
            icon={STATE_ICONS[status.state]}
            tone={status.state}
            title={t(`subject.${status.group}`)}
            value={t(`recovery.${status.state}`)}
            subtitle={explain(words, status)}
            onPress={() => onChoose(status.group)}
          />
        ))}
      </RowList>
    </Sheet>
  );
}
