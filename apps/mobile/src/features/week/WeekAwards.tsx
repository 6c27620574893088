import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import type { Award } from '../../rules/badges';
import { localDay } from '../../rules/days';
import { selectToday } from '../../store/selectors/diary';
import { Row } from '../../ui/Row';
import { RowList } from '../../ui/RowList';
import { Section } from '../../ui/Section';
import { EMBLEMS } from '../badges/emblems';

type WeekAwardsProps = { awards: Award[]; onOpen: () => void };

export function WeekAwards({ awards, onOpen }: WeekAwardsProps): ReactElement {
  const { t, dates } = useWords();
  const today = useStored(selectToday);
  return (
    <Section title={t('week.badges')} link={{ label: t('week.seeAll'), onPress: onOpen }}>
      <RowList>
        {awards.length === 0 && (
          <Row
            icon="ribbon-outline"
            tone="muted"
            title={t('week.noBadges')}
            subtitle={t('week.noBadgesDetail')}
            onPress={onOpen}
          />
        )}
        {awards.map(({ badge, awardedAt }) => (
          <Row
            key={badge}
            icon={EMBLEMS[badge]}
            title={t(`badges.name.${badge}`)}
            subtitle={t('badges.earnedOn', { date: dates.near(localDay(awardedAt), today) })}
            onPress={onOpen}
          />
        ))}
      </RowList>
    </Section>
  );
}
