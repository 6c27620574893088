import { useState, type ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { dotted, percent } from '../../i18n/phrases';
import { useWords } from '../../i18n/words';
import type { Estimate } from '../../rules/bodyFat';
import { addMonths, daysBetween, EARLIEST_DAY, type Day } from '../../rules/days';
import { selectProfile, selectToday } from '../../store/selectors/diary';
import { readBodyTrend } from '../../store/thunks/history';
import { BlankCard } from '../../ui/BlankCard';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { LineChart } from '../../ui/LineChart';
import { Segmented } from '../../ui/Segmented';
import { Text } from '../../ui/Text';
import { rangeWarning } from './estimateWords';

const PERIODS = ['quarter', 'year', 'all'] as const;
type Period = (typeof PERIODS)[number];

function startOf(period: Period, today: Day): Day {
  return period === 'all' ? EARLIEST_DAY : addMonths(today, period === 'year' ? -12 : -3);
}

function Lines({ estimates }: { estimates: Estimate[] }): ReactElement {
  const words = useWords();
  const { t, say, dates } = words;
  const { unitSystem } = useStored(selectProfile);
  const [first, last] = [estimates[0], estimates.at(-1)];
  if (!first || !last || first === last)
    return (
      <BlankCard
        icon="analytics-outline"
        title={t('body.noTrend')}
        detail={t('body.noTrendDetail')}
      />
    );

  const warning = estimates.map((estimate) => rangeWarning(words, estimate)).find(Boolean);
  const lines = [
    {
      figure: 'weightKg',
      name: t('profile.weight'),
      show: (kg: number) => say.weight(kg, unitSystem),
    },
    { figure: 'bodyFatPct', name: dotted(t('body.fat'), warning), show: percent },
  ] as const;
  const [from, to] = [dates.format(first.date, 'fullDate'), dates.format(last.date, 'fullDate')];

  return (
    <Card>
      {lines.map(({ figure, name, show }) => (
        <Column
          key={figure}
          gap="sm"
          accessible
          role="img"
          aria-label={t('body.chart', {
            name,
            from,
            to,
            first: show(first[figure]),
            last: show(last[figure]),
          })}
        >
          <Text variant="label" ink="muted">
            {name}
          </Text>
          <LineChart
            points={estimates.map(({ date, [figure]: y }) => ({
              x: daysBetween(first.date, date),
              y,
              label: show(y),
            }))}
          />
        </Column>
      ))}
      <Text variant="caption" ink="muted" centered>
        {dates.range(first.date, last.date)}
      </Text>
    </Card>
  );
}

export function BodyTrend(): ReactElement {
  const { t } = useWords();
  const [period, setPeriod] = useState<Period>('quarter');
  const estimates = useDiaryQuery(readBodyTrend, startOf(period, useStored(selectToday)));
  return (
    <>
      <Segmented
        label={t('body.period')}
        options={PERIODS.map((value) => ({
          value,
          label: t(`body.${value}`),
          testID: `body-${value}`,
        }))}
        chosen={period}
        onChoose={setPeriod}
      />
      {estimates && <Lines estimates={estimates} />}
    </>
  );
}
