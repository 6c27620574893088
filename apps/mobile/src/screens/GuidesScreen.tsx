import type { ReactElement } from 'react';

import { subjectLook } from '../features/sessions/subjectLook';
import { useDiaryQuery } from '../hooks/useDiaryQuery';
import { GUIDES } from '../i18n/guides';
import { useWords } from '../i18n/words';
import { CARDIO_TYPES, GROUPS, SUBJECTS } from '../rules/training';
import { readUnlockedGuides } from '../store/thunks/history';
import { BlankCard } from '../ui/BlankCard';
import { LargeHeader } from '../ui/headers';
import { Row } from '../ui/Row';
import { RowList } from '../ui/RowList';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import type { TabProps } from './routes';

const SHELVES = [
  { name: 'strength', subjects: GROUPS },
  { name: 'cardio', subjects: CARDIO_TYPES },
] as const;

export function GuidesScreen({ navigation }: TabProps<'guides'>): ReactElement {
  const { t, language } = useWords();
  const unlocked = useDiaryQuery(readUnlockedGuides, undefined);
  const shelves = SHELVES.map(({ name, subjects }) => ({
    name,
    subjects: subjects.filter((subject) => unlocked?.includes(subject)),
  })).filter(({ subjects }) => subjects.length > 0);

  return (
    <Screen aboveTabs>
      <LargeHeader title={t('guides.title')} />
      {unlocked?.length === 0 && (
        <BlankCard
          icon="book-outline"
          title={t('guides.empty')}
          detail={t('guides.hint')}
          action={{ label: t('common.logWorkout'), onPress: () => navigation.navigate('log') }}
        />
      )}
      {shelves.map(({ name, subjects }) => (
        <Section key={name} title={t(`common.${name}`)}>
          <RowList>
            {subjects.map((subject) => (
              <Row
                key={subject}
                {...subjectLook(subject)}
                testID={`guide-${subject}`}
                title={GUIDES[language][subject].title}
                subtitle={GUIDES[language][subject].summary}
                onPress={() => navigation.navigate('guide', { subject })}
              />
            ))}
          </RowList>
        </Section>
      ))}
      {shelves.length > 0 && unlocked?.length !== SUBJECTS.length && (
        <Text ink="muted" centered>
          {t('guides.hint')}
        </Text>
      )}
    </Screen>
  );
}
