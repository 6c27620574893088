import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { isWeekly } from '../../rules/badges';
import { localDay } from '../../rules/days';
import { selectToday } from '../../store/selectors/diary';
import type { BadgeStanding } from '../../store/thunks/history';
import { space } from '../../theme/scale';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Column, Line } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { EMBLEMS } from './emblems';

export function BadgeTile({ badge, progress, record }: BadgeStanding): ReactElement {
  const { t, say, dates } = useWords();
  const today = useStored(selectToday);
  const soFar = t('badges.progress', progress);
  return (
    <Card accessible testID={`badge-${badge}`} style={styles.tile}>
      <IconTile large icon={EMBLEMS[badge]} tone={record ? 'accent' : 'muted'} />
      <Text variant="strong" centered>
        {t(`badges.name.${badge}`)}
      </Text>
      <Text variant="caption" ink="muted" centered style={styles.rule}>
        {t(`badges.rule.${badge}`)}
      </Text>
      {record ? (
        <Column>
          <Text variant="control" ink="accent" centered>
            {t('badges.earnedOn', { date: dates.near(localDay(record.lastAwardedAt), today) })}
          </Text>
          {isWeekly(badge) && (
            <Text variant="caption" ink="muted" centered>
              {t('badges.weeks', { count: record.times })}
            </Text>
          )}
        </Column>
      ) : (
        <>
          <ProgressBar share={progress.done / progress.needed} />
          <Line
            gap="xs"
            collapsable={false}
            role="img"
            aria-label={say.labelled(t('badges.locked'), soFar)}
          >
            <Icon name="lock-closed" size={12} ink="muted" />
            <Text variant="caption" ink="muted">
              {soFar}
            </Text>
          </Line>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.md },
  rule: { flexGrow: 1 },
});
