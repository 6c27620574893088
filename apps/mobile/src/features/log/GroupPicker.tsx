import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { splitOf, SPLITS, toggleGroup, toggleSplit } from '../../rules/prefill';
import { conflictingGroups } from '../../rules/recovery';
import { GROUPS, groupsOf } from '../../rules/training';
import { selectToday } from '../../store/selectors/diary';
import { selectEntries, selectForm } from '../../store/selectors/log';
import { Caution } from '../../ui/Caution';
import { Chip } from '../../ui/Chip';
import { Grid } from '../../ui/Grid';
import { STATE_ICONS } from '../recovery/stateLook';
import { useFormChange } from './useFormChange';
import { useRestingGroups } from './useRestingGroups';

export const GroupPicker = memo(function GroupPicker(): ReactElement {
  const { t, say } = useWords();
  const change = useFormChange();
  const picked = useStored((state) => groupsOf(selectEntries(state)), shallowEqual);
  const date = useStored((state) => selectForm(state).date);
  const isToday = useStored(selectToday) === date;
  const resting = useRestingGroups(date);
  const conflicts = conflictingGroups(picked, resting);

  return (
    <>
      <Grid columns={3} gap="sm">
        {GROUPS.map((group) => {
          const label = t(`subject.${group}`);
          const restingMark = resting.includes(group) && {
            icon: STATE_ICONS.resting,
            'aria-label': say.labelled(label, t('recovery.resting')),
          };
          return (
            <Chip
              key={group}
              {...restingMark}
              iconInk="resting"
              label={label}
              checked={picked.includes(group)}
              testID={`log-group-${group}`}
              onPress={() =>
                change(({ entries }, last) => ({ entries: toggleGroup(entries, group, last) }))
              }
            />
          );
        })}
      </Grid>
      <Grid columns={4} gap="xs">
        {SPLITS.map((split) => (
          <Chip
            key={split}
            variant="pill"
            label={t(`log.split.${split}`)}
            checked={splitOf(picked) === split}
            testID={`log-split-${split}`}
            onPress={() =>
              change(({ entries }, last) => ({ entries: toggleSplit(entries, split, last) }))
            }
          />
        ))}
      </Grid>
      {conflicts.length > 0 && (
        <Caution
          testID="log-conflict"
          message={t(isToday ? 'log.conflict' : 'log.earlierConflict', {
            groups: say.subjects(conflicts, 'and'),
          })}
        />
      )}
    </>
  );
});
