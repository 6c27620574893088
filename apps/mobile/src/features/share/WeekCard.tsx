import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { useStored } from '../../hooks/store';
import { useWords } from '../../i18n/words';
import { weekdayOf } from '../../rules/days';
import { selectProfile } from '../../store/selectors/diary';
import { themedStyles } from '../../theme/usePalette';
import { Logo } from '../../ui/Logo';
import { BodyFigure } from '../recovery/BodyFigure';
import type { WeekProps } from '../week/TallyGrid';
import { balanceText, tallyName } from '../week/weekWords';
import { CARD_SIZE, CardText, units } from './cardScale';

function TrainedBody({ week }: WeekProps): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { sex } = useStored(selectProfile);
  const groups = week.tally.filter(({ name }) => name !== 'cardio');
  const tones = Object.fromEntries(
    groups.filter(({ count }) => count > 0).map(({ name }) => [name, 'accent']),
  );
  return (
    <View style={styles.spread}>
      <BodyFigure sex={sex} height={units(184)} {...tones} />
      <View style={styles.tally}>
        {groups.map((line) => (
          <View key={line.name} style={styles.spread}>
            <CardText variant="control" ink={line.count > 0 ? 'text' : 'muted'}>
              {tallyName(words, line)}
            </CardText>
            <CardText variant="control" ink={line.count > 0 ? 'accent' : 'muted'}>
              {line.count > 0 ? `×${line.count}` : '–'}
            </CardText>
          </View>
        ))}
      </View>
    </View>
  );
}

function TrainedDays({ week }: WeekProps): ReactElement {
  const styles = useStyles();
  const { dates } = useWords();
  return (
    <View style={styles.spread}>
      {week.days.map((day) => {
        const isTrained = week.tally.some(({ days }) => days.includes(day));
        return (
          <View key={day} style={[styles.day, isTrained && styles.trainedDay]}>
            <CardText variant="label" ink={isTrained ? 'onTone' : 'muted'}>
              {dates.weekdayInitial(weekdayOf(day))}
            </CardText>
          </View>
        );
      })}
    </View>
  );
}

/** Opaque and never collapsed, as view-shot needs it. */
export function WeekCard({ week, ref }: WeekProps & { ref: Ref<View> }): ReactElement {
  const styles = useStyles();
  const { t, dates } = useWords();
  const figures = [
    [t('week.burned'), t('amount.kcal', { value: week.totalKcal })],
    [t('common.cardio'), t('amount.minutes', { value: week.cardioMinutes })],
    [t('week.balance'), balanceText(week.balance)],
  ];
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <View>
        <View style={styles.spread}>
          <CardText variant="caption" ink="muted">
            {dates.week(week.monday)}
          </CardText>
          <View style={styles.brand}>
            <Logo size={units(20)} />
            <CardText variant="control">{t('common.appName')}</CardText>
          </View>
        </View>
        <CardText variant="title">
          {week.sessionCount > 0
            ? t('amount.sessions', { count: week.sessionCount })
            : t('share.restWeek')}
        </CardText>
      </View>
      <TrainedDays week={week} />
      <TrainedBody week={week} />
      <View style={[styles.spread, styles.figures]}>
        {figures.map(([label, value]) => (
          <View key={label}>
            <CardText variant="caption" ink="muted">
              {label}
            </CardText>
            <CardText variant="strong">{value}</CardText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...CARD_SIZE,
    justifyContent: 'space-between',
    padding: units(24),
    backgroundColor: palette.surface,
  },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  brand: { flexDirection: 'row', alignItems: 'center', gap: units(5) },
  tally: { width: units(108), gap: units(8) },
  day: {
    width: units(39),
    height: units(30),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: units(10),
    backgroundColor: palette.raised,
  },
  trainedDay: { backgroundColor: palette.accent },
  figures: { padding: units(14), borderRadius: units(14), backgroundColor: palette.raised },
}));
