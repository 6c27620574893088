import { useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAttempt } from '../../hooks/useAttempt';
import { useWords } from '../../i18n/words';
import { shareCard, shareText } from '../../store/thunks/share';
import { radius, space } from '../../theme/scale';
import { themedStyles } from '../../theme/usePalette';
import { Button } from '../../ui/Button';
import { Grid } from '../../ui/Grid';
import { Sheet, type Closable } from '../../ui/overlay/Sheet';
import { Text } from '../../ui/Text';
import type { WeekProps } from '../week/TallyGrid';
import { CARD_SIZE } from './cardScale';
import { WeekCard } from './WeekCard';
import { weekText } from './weekText';

const SHARE_OF_SCREEN_HEIGHT = 0.53;

/** It stays open during a share, since iOS may capture a blank if the card is out of sight. */
export function ShareSheet({ week, onClose }: WeekProps & Closable): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const attempt = useAttempt();
  const card = useRef<View>(null);
  const { width, height } = useWindowDimensions();
  const scale = Math.min(
    (width - space.xxl) / CARD_SIZE.width,
    (height * SHARE_OF_SCREEN_HEIGHT) / CARD_SIZE.height,
  );
  const text = weekText(words, week);

  function sendCard(): void {
    if (card.current) void attempt('share', shareCard(card.current, text));
  }

  return (
    <Sheet
      title={t('share.title')}
      onClose={onClose}
      footer={
        <Grid>
          <Button
            variant="secondary"
            icon="text"
            label={t('share.text')}
            testID="share-text"
            onPress={() => void attempt('share', shareText(text))}
          />
          <Button icon="image" label={t('share.card')} testID="share-card" onPress={sendCard} />
        </Grid>
      }
    >
      <View
        accessible
        role="img"
        aria-label={text}
        style={[
          styles.preview,
          { width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale },
        ]}
      >
        <View style={{ transform: [{ scale }] }}>
          <WeekCard ref={card} week={week} />
        </View>
      </View>
      <Text variant="caption" ink="muted" centered>
        {t('share.privacy')}
      </Text>
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  preview: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
}));
