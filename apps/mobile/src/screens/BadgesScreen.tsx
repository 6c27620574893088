import type { ReactElement } from 'react';

import { BadgeTile } from '../features/badges/BadgeTile';
import { useDiaryQuery } from '../hooks/useDiaryQuery';
import { useWords } from '../i18n/words';
import { isWeekly } from '../rules/badges';
import { readBadges } from '../store/thunks/history';
import { Grid } from '../ui/Grid';
import { BackHeader } from '../ui/headers';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';

export function BadgesScreen(): ReactElement {
  const { t } = useWords();
  const standings = useDiaryQuery(readBadges, undefined);
  return (
    <Screen readOnly header={<BackHeader title={t('badges.title')} />}>
      {standings &&
        (['weekly', 'milestones'] as const).map((shelf) => (
          <Section key={shelf} title={t(`badges.${shelf}`)}>
            <Grid>
              {standings
                .filter(({ badge }) => isWeekly(badge) === (shelf === 'weekly'))
                .map((standing) => (
                  <BadgeTile key={standing.badge} {...standing} />
                ))}
            </Grid>
          </Section>
        ))}
    </Screen>
  );
}
