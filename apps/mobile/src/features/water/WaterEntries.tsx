import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { GLASS_ML } from '../../rules/water';
import { selectWater } from '../../store/selectors/diary';
import { addWater } from '../../store/thunks/water';
import { BlankCard } from '../../ui/BlankCard';
import { RowList } from '../../ui/RowList';
import { useRecord } from '../badges/useRecord';
import { WaterRow } from './WaterRow';

export function WaterEntries(): ReactElement {
  const { t } = useWords();
  const record = useRecord();
  const { entries } = useStored(selectWater);

  if (entries.length === 0) {
    const onPress = (): void => void record('save', addWater({ amountMl: GLASS_ML }));
    return (
      <BlankCard
        title={t('water.empty')}
        detail={t('water.emptyDetail')}
        action={{ label: t('water.addGlass'), onPress }}
      />
    );
  }
  return (
    <RowList>
      {entries.map((entry) => (
        <WaterRow key={entry.id} {...entry} />
      ))}
    </RowList>
  );
}
