import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { LANGUAGE_NAMES } from '../../i18n/i18n';
import { useWords } from '../../i18n/words';
import { LANGUAGE_CHOICES } from '../../rules/language';
import { selectLanguageChoice } from '../../store/selectors/phone';
import { chooseLanguage } from '../../store/thunks/profile';
import { ChoiceRow } from '../../ui/ChoiceRow';

export function LanguageRow(): ReactElement {
  const { t } = useWords();
  const attempt = useAttempt();
  return (
    <ChoiceRow
      icon="language"
      testID="settings-language"
      label={t('settings.language')}
      options={LANGUAGE_CHOICES.map((value) => ({
        value,
        label: value === 'system' ? t('settings.system') : LANGUAGE_NAMES[value],
        testID: `language-${value}`,
      }))}
      chosen={useStored(selectLanguageChoice)}
      onChoose={(choice) => void attempt('save', chooseLanguage(choice))}
    />
  );
}
