import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import type { GroupStatus } from '../../rules/recovery';
import { Icon } from '../../ui/Icon';
import { Line } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { STATE_ICONS } from './stateLook';

export function GroupLine({ group, state, last, daysSince }: GroupStatus): ReactElement {
  const { t } = useWords();
  return (
    <Line testID={`home-group-${group}`}>
      <Icon name={STATE_ICONS[state]} size={16} ink={state} />
      <Text variant="control">{t(`subject.${group}`)}</Text>
      <Text variant="caption" ink="muted" style={styles.since}>
        {state === 'ready' && last
          ? t('amount.days', { count: daysSince })
          : t(`recovery.${state}`).toLowerCase()}
      </Text>
    </Line>
  );
}

const styles = StyleSheet.create({ since: { flex: 1, textAlign: 'right' } });
