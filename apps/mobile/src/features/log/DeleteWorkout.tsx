import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { deleteEdited } from '../../store/thunks/log';
import { Button } from '../../ui/Button';
import { Confirmation } from '../../ui/overlay/Confirmation';
import { useDisclosure } from '../../ui/overlay/useDisclosure';
import { useRecord } from '../badges/useRecord';

export function DeleteWorkout(): ReactElement {
  const { t } = useWords();
  const record = useRecord();
  const question = useDisclosure();
  return (
    <>
      <Button
        variant="quietDestructive"
        icon="trash-outline"
        label={t('log.delete')}
        testID="log-delete"
        onPress={question.open}
      />
      {question.isOpen && (
        <Confirmation
          title={t('log.deleteTitle')}
          detail={t('log.deleteDetail')}
          confirmLabel={t('common.delete')}
          onCancel={question.close}
          onConfirm={() => {
            question.close();
            void record('delete', deleteEdited(), { title: t('log.deleted') });
          }}
        />
      )}
    </>
  );
}
