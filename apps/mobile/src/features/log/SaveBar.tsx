import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { selectLiveKcal, selectLiveMinutes } from '../../store/selectors/log';
import { saveLog } from '../../store/thunks/log';
import { Button } from '../../ui/Button';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useRecord } from '../badges/useRecord';

export function SaveBar(): ReactElement {
  const { t } = useWords();
  const record = useRecord();
  const minutes = useStored(selectLiveMinutes);
  const kcal = useStored(selectLiveKcal);
  return (
    <Line>
      <Column fill accessible aria-live="polite">
        <Text variant="label" ink="muted" tight>
          {t('amount.minutes', { value: minutes })}
        </Text>
        <Text variant="heading" testID="log-total" tight>
          {t('amount.kcal', { value: kcal })}
        </Text>
      </Column>
      <Button
        label={t('common.save')}
        testID="log-save"
        style={styles.save}
        onPress={() => void record('save', saveLog(), { title: t('log.saved') })}
      />
    </Line>
  );
}

const styles = StyleSheet.create({ save: { minWidth: '42%' } });
