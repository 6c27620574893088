import { useEffect, type ReactElement } from 'react';

import { LeaveGuard } from '../features/forms/LeaveGuard';
import { ProfileFields } from '../features/profile/ProfileFields';
import { useProfileEditor } from '../features/profile/useProfileEditor';
import { useWords } from '../i18n/words';
import { Button } from '../ui/Button';
import { BackHeader } from '../ui/headers';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import type { StackProps } from './routes';

/** Onboarding's second step, and later the way to edit the same answers. */
export function ProfileScreen({
  navigation,
  route,
}: StackProps<'setup' | 'profile'>): ReactElement {
  const { t } = useWords();
  const { fields, hasChanges, isSaved, rejectedSaves, save } = useProfileEditor();
  const isOnboarding = route.name === 'setup';

  useEffect(() => {
    // Onboarding needs no leaving: the navigator drops it as soon as there is a profile.
    if (isSaved && !isOnboarding) navigation.goBack();
  }, [isSaved, isOnboarding, navigation]);

  return (
    <Screen
      header={<BackHeader title={t(isOnboarding ? 'profile.setupTitle' : 'profile.title')} />}
      footer={
        <Button
          label={t(isOnboarding ? 'profile.finish' : 'common.save')}
          testID="profile-save"
          onPress={save}
        />
      }
      rejectedSaves={rejectedSaves}
    >
      <Text ink="muted">{t('profile.intro')}</Text>
      <ProfileFields {...fields} />
      <Text variant="caption" ink="muted">
        {t('common.disclaimer')}
      </Text>
      <LeaveGuard when={hasChanges && !isSaved} />
    </Screen>
  );
}
