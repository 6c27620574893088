import type { ReactElement } from 'react';

import { useStored } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useWords } from '../../i18n/words';
import { localDay } from '../../rules/days';
import { selectPreferences } from '../../store/selectors/phone';
import { backUp } from '../../store/thunks/backup';
import { eraseEverything } from '../../store/thunks/erase';
import { useDisclosure } from '../../ui/overlay/useDisclosure';
import { Row } from '../../ui/Row';
import { RowList } from '../../ui/RowList';
import { Section } from '../../ui/Section';
import { useRestore } from '../backup/useRestore';
import { EraseQuestion } from './EraseQuestion';

export function DataSection(): ReactElement {
  const { t, dates } = useWords();
  const attempt = useAttempt();
  const restore = useRestore();
  const erasing = useDisclosure();
  const { backupPreparedAt } = useStored(selectPreferences);
  return (
    <Section title={t('settings.data')}>
      <RowList>
        <Row
          icon="archive"
          testID="settings-backup"
          title={t('backup.backUp')}
          subtitle={
            backupPreparedAt === null
              ? t('backup.never')
              : t('backup.prepared', { date: dates.format(localDay(backupPreparedAt), 'fullDate') })
          }
          onPress={() => void attempt('backup', backUp())}
        />
        <Row
          icon="folder-open"
          testID="settings-restore"
          title={t('backup.restore')}
          subtitle={t('backup.restoreDetail')}
          onPress={restore.start}
        />
        <Row
          icon="trash"
          tone="danger"
          testID="settings-erase"
          title={t('settings.erase')}
          onPress={erasing.open}
        />
      </RowList>
      {restore.dialog}
      {erasing.isOpen && (
        <EraseQuestion
          title={t('settings.eraseTitle')}
          detail={t('settings.eraseDetail')}
          erase={eraseEverything}
          onClose={erasing.close}
        />
      )}
    </Section>
  );
}
