import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import type { GroupStatus } from '../../rules/recovery';
import { selectProfile } from '../../store/selectors/diary';
import { space } from '../../theme/scale';
import { Column } from '../../ui/layout';
import { useIsCramped, useIsNarrow } from '../../ui/useRoom';
import { DeferredBodyFigure } from './BodyFigure';
import { GroupLine } from './GroupLine';

type RecoveryMapProps = { statuses: GroupStatus[] };

/** The figure, with the six groups listed beside it. */
export function RecoveryMap({ statuses }: RecoveryMapProps): ReactElement {
  const { t, say } = useWords();
  const sex = useStored((state) => selectProfile(state).sex);
  const isCramped = useIsCramped();
  const height = useIsNarrow() && !isCramped ? 96 : 156;

  const states = [...new Set(statuses.map(({ state }) => state))].map((state) => {
    const groups = statuses.filter((status) => status.state === state).map(({ group }) => group);
    return say.labelled(t(`recovery.${state}`), say.subjects(groups, 'and'));
  });
  const tones = Object.fromEntries(statuses.map(({ group, state }) => [group, state]));

  return (
    <View style={[styles.map, !isCramped && styles.sideBySide]}>
      <View
        collapsable={false}
        role="img"
        aria-label={t('recovery.figure', { states: states.join('; ') })}
        style={styles.figure}
      >
        <DeferredBodyFigure sex={sex} height={height} {...tones} />
      </View>
      <Column gap="sm" fill={!isCramped}>
        {statuses.map((status) => (
          <GroupLine key={status.group} {...status} />
        ))}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  figure: { alignSelf: 'center' },
});
