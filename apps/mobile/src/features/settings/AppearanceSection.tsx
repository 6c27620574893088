import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStored } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useWords } from '../../i18n/words';
import { ACCENTS, APPEARANCES, type Preferences } from '../../rules/preferences';
import { selectPreferences } from '../../store/selectors/phone';
import { changePreferences } from '../../store/thunks/preferences';
import { ACCENT_COLORS } from '../../theme/palette';
import { radius, size } from '../../theme/scale';
import { usePalette } from '../../theme/usePalette';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Line } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Segmented } from '../../ui/Segmented';
import { Touchable } from '../../ui/Touchable';

export function AppearanceSection(): ReactElement {
  const { t } = useWords();
  const attempt = useAttempt();
  const { scheme } = usePalette();
  const preferences = useStored(selectPreferences);
  const prefer = (change: Partial<Preferences>): void =>
    void attempt('save', changePreferences(change));

  return (
    <Section title={t('settings.appearance')}>
      <Card variant="snug">
        <Field label={t('settings.theme')}>
          <Segmented
            label={t('settings.theme')}
            options={APPEARANCES.map((value) => ({
              value,
              label: t(`settings.${value}`),
              testID: `theme-${value}`,
            }))}
            chosen={preferences.appearance}
            onChoose={(appearance) => prefer({ appearance })}
          />
        </Field>
        <Field label={t('settings.accent')}>
          <Line wrap role="radiogroup" aria-label={t('settings.accent')}>
            {ACCENTS.map((accent) => (
              <Touchable
                key={accent}
                role="radio"
                aria-label={t(`settings.accents.${accent}`)}
                aria-checked={accent === preferences.accent}
                testID={`accent-${accent}`}
                onPress={() => prefer({ accent })}
                style={[styles.swatch, { backgroundColor: ACCENT_COLORS[accent][scheme] }]}
              >
                {accent === preferences.accent && <Icon name="checkmark" size={24} ink="onTone" />}
              </Touchable>
            ))}
          </Line>
        </Field>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
