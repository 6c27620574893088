import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { usualEffort } from '../../rules/prefill';
import type { Group } from '../../rules/training';
import { selectAdvice, selectLastEfforts } from '../../store/selectors/home';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Line } from '../../ui/layout';
import { useDisclosure } from '../../ui/overlay/useDisclosure';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { OpensLog } from '../sessions/SessionList';
import { headlineText, suggestionText } from './adviceWords';
import { RecoveryMap } from './RecoveryMap';
import { RecoverySheet } from './RecoverySheet';

export function RecoveryCard({ onLog }: OpensLog): ReactElement {
  const words = useWords();
  const { t } = words;
  const advice = useStored(selectAdvice);
  const lastEfforts = useStored(selectLastEfforts);
  const sheet = useDisclosure();

  function logGroup(group: Group): void {
    sheet.close();
    onLog({ efforts: [usualEffort(group, lastEfforts)] });
  }

  return (
    <Card>
      <Column gap="md">
        <Touchable
          testID="home-recovery"
          accessibilityHint={t('recovery.open')}
          onPress={sheet.open}
        >
          <Column gap="md">
            <Column gap="xs">
              <Text variant="heading" testID="home-headline">
                {headlineText(words, advice.headline)}
              </Text>
              <Text ink="muted" testID="home-suggestion">
                {suggestionText(words, advice)}
              </Text>
              {advice.advisory && (
                <Line gap="xs">
                  <Icon name="information-circle" size={16} ink="warning" />
                  <Column fill>
                    <Text variant="caption" ink="warning" testID="home-advisory">
                      {t(`advice.${advice.advisory}`)}
                    </Text>
                  </Column>
                </Line>
              )}
            </Column>
            <RecoveryMap statuses={advice.statuses} />
          </Column>
        </Touchable>
        <Button
          icon="add"
          label={t('common.logWorkout')}
          testID="home-log"
          onPress={() => onLog()}
        />
      </Column>
      {sheet.isOpen && (
        <RecoverySheet statuses={advice.statuses} onChoose={logGroup} onClose={sheet.close} />
      )}
    </Card>
  );
}
