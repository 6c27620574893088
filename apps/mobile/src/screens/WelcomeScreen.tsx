import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRestore } from '../features/backup/useRestore';
import { LanguageRow } from '../features/settings/LanguageRow';
import { useWords } from '../i18n/words';
import { Button } from '../ui/Button';
import { Column } from '../ui/layout';
import { Logo } from '../ui/Logo';
import { Row } from '../ui/Row';
import { RowList } from '../ui/RowList';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import type { StackProps } from './routes';

export function WelcomeScreen({ navigation }: StackProps<'welcome'>): ReactElement {
  const { t } = useWords();
  const restore = useRestore();
  return (
    <Screen
      footer={
        <>
          <Button
            label={t('welcome.start')}
            testID="onboarding-start"
            onPress={() => navigation.navigate('setup')}
          />
          <Button
            variant="quiet"
            label={t('backup.restore')}
            testID="onboarding-restore"
            onPress={restore.start}
          />
        </>
      }
    >
      <Column centered gap="xs" style={styles.brand}>
        <Logo size={72} />
        <Text headingLevel={1} variant="title">
          {t('common.appName')}
        </Text>
        <Text variant="reading" ink="muted" centered>
          {t('welcome.tagline')}
        </Text>
      </Column>
      <RowList>
        <LanguageRow />
      </RowList>
      <Text variant="caption" ink="muted" centered>
        {t('common.disclaimer')}
      </Text>
      <RowList>
        <Row
          icon="body"
          tone="ready"
          title={t('welcome.advice')}
          subtitle={t('welcome.adviceDetail')}
        />
        <Row icon="flash" title={t('welcome.fast')} subtitle={t('welcome.fastDetail')} />
        <Row
          icon="lock-closed"
          tone="resting"
          title={t('welcome.private')}
          subtitle={t('welcome.privateDetail')}
        />
      </RowList>
      {restore.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { flexGrow: 1, justifyContent: 'center' } });
