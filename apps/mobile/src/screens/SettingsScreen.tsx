import type { ReactElement } from 'react';

import { RemindersSection } from '../features/reminders/RemindersSection';
import { AppearanceSection } from '../features/settings/AppearanceSection';
import { DataSection } from '../features/settings/DataSection';
import { PersonalSection } from '../features/settings/PersonalSection';
import { useServices } from '../hooks/useServices';
import { useWords } from '../i18n/words';
import { LargeHeader } from '../ui/headers';
import { Row } from '../ui/Row';
import { RowList } from '../ui/RowList';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import type { TabProps } from './routes';

export function SettingsScreen({ navigation }: TabProps<'settings'>): ReactElement {
  const { t } = useWords();
  const { version } = useServices();
  return (
    <Screen aboveTabs>
      <LargeHeader title={t('settings.title')} />
      <PersonalSection onEditProfile={() => navigation.navigate('profile')} />
      <RemindersSection />
      <AppearanceSection />
      <DataSection />
      <Section title={t('about.title')}>
        <RowList>
          <Row
            icon="information-circle"
            testID="settings-about"
            title={t('about.open')}
            subtitle={t('about.version', { version })}
            onPress={() => navigation.navigate('about')}
          />
        </RowList>
        <Text variant="caption" ink="muted" centered>
          {t('common.disclaimer')}
        </Text>
      </Section>
    </Screen>
  );
}
