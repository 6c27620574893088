import type { ReactElement } from 'react';

import { GuideText } from '../features/guides/GuideText';
import { subjectLook } from '../features/sessions/subjectLook';
import { useStored } from '../hooks/store';
import { GUIDES } from '../i18n/guides';
import { useWords } from '../i18n/words';
import { usualEffort } from '../rules/prefill';
import { selectLastEfforts } from '../store/selectors/home';
import { Button } from '../ui/Button';
import { BackHeader } from '../ui/headers';
import { Row } from '../ui/Row';
import { RowList } from '../ui/RowList';
import { Screen } from '../ui/Screen';
import type { StackProps } from './routes';

export function GuideScreen({ navigation, route }: StackProps<'guide'>): ReactElement {
  const { t, language } = useWords();
  const { subject } = route.params;
  const { title, summary, body } = GUIDES[language][subject];
  const efforts = [usualEffort(subject, useStored(selectLastEfforts))];
  return (
    <Screen header={<BackHeader title={title} />}>
      <RowList>
        <Row {...subjectLook(subject)} title={summary} />
      </RowList>
      <GuideText markdown={body} />
      <Button
        variant="secondary"
        icon="add"
        label={t('common.logWorkout')}
        testID="log-from-guide"
        onPress={() => navigation.navigate('log', { efforts })}
      />
    </Screen>
  );
}
