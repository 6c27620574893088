import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useWords } from '../../i18n/words';
import { selectIsBackupDue } from '../../store/selectors/home';
import { backUp, dismissBackupOffer } from '../../store/thunks/backup';
import { Card } from '../../ui/Card';
import { Column, Line } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { SquareButton } from '../../ui/SquareButton';

export function BackupOffer(): ReactElement | null {
  const { t } = useWords();
  const attempt = useAttempt();
  if (!useStored(selectIsBackupDue)) return null;
  return (
    <Card variant="flush">
      <Line>
        <Column fill>
          <Row
            icon="archive"
            tone="muted"
            title={t('home.backupOffer')}
            subtitle={t('home.backupOfferDetail')}
            end={false}
            onPress={() => void attempt('backup', backUp())}
          />
        </Column>
        <SquareButton
          bare
          icon="close"
          ink="muted"
          label={t('home.dismiss')}
          onPress={() => void attempt('save', dismissBackupOffer())}
        />
      </Line>
    </Card>
  );
}
