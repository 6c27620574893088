import { useState, type ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { dotted, percent } from '../../i18n/phrases';
import { useWords } from '../../i18n/words';
import { selectProfile } from '../../store/selectors/diary';
import { readEstimates } from '../../store/thunks/history';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { RowList } from '../../ui/RowList';
import { Section } from '../../ui/Section';
import { rangeWarning } from './estimateWords';

const FIRST_PAGE = 10;

export function EstimateList(): ReactElement {
  const words = useWords();
  const { t, say, dates } = words;
  const { unitSystem } = useStored(selectProfile);
  const [shown, setShown] = useState(FIRST_PAGE);
  // One more than is shown tells whether there are more.
  const estimates = useDiaryQuery(readEstimates, shown + 1) ?? [];
  return (
    <Section title={t('body.estimates')}>
      <RowList>
        {estimates.slice(0, shown).map((estimate) => (
          <Row
            key={estimate.id}
            testID="estimate"
            title={dotted(say.weight(estimate.weightKg, unitSystem), percent(estimate.bodyFatPct))}
            value={dates.format(estimate.date, 'fullDate')}
            subtitle={dotted(
              `${t('body.bmi')} ${estimate.bmi.toFixed(1)}`,
              t(estimate.sessionId ? 'body.fromSession' : 'body.fromProfile'),
              rangeWarning(words, estimate),
            )}
          />
        ))}
      </RowList>
      {estimates.length > shown && (
        <Button
          variant="secondary"
          label={t('body.showMore')}
          onPress={() => setShown(shown * 2)}
        />
      )}
    </Section>
  );
}
