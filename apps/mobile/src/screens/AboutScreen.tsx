import type { ReactElement } from 'react';

import { useServices } from '../hooks/useServices';
import { useWords } from '../i18n/words';
import { Explainer } from '../ui/Explainer';
import { BackHeader } from '../ui/headers';
import { Column } from '../ui/layout';
import { Logo } from '../ui/Logo';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

export function AboutScreen(): ReactElement {
  const { t } = useWords();
  const { version } = useServices();
  return (
    <Screen readOnly header={<BackHeader title={t('about.title')} />}>
      <Column centered gap="xs">
        <Logo size={56} />
        <Text variant="heading">{t('common.appName')}</Text>
        <Text ink="muted">{t('about.version', { version })}</Text>
      </Column>
      <Explainer title={t('about.disclaimer')} text={t('common.disclaimer')} />
      <Explainer title={t('about.calories')} text={t('about.caloriesDetail')} />
      <Explainer title={t('body.aboutTitle')} text={t('body.about')} />
      <Explainer title={t('about.privacy')} text={t('about.privacyDetail')} />
    </Screen>
  );
}
