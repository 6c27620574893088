import type { ReactElement } from 'react';

import { useRestore } from '../features/backup/useRestore';
import { EraseQuestion } from '../features/settings/EraseQuestion';
import { TroublePage } from '../features/trouble/TroublePage';
import { useStoreDispatch } from '../hooks/store';
import { useWords } from '../i18n/words';
import type { OpeningFailure } from '../store/slices/diary';
import { startAfresh } from '../store/thunks/erase';
import { startUp } from '../store/thunks/lifecycle';
import { Button } from '../ui/Button';
import { useDisclosure } from '../ui/overlay/useDisclosure';
import { showToast } from '../ui/toast/Toasts';

type FailedStartScreenProps = { failure: OpeningFailure };

export function FailedStartScreen({ failure }: FailedStartScreenProps): ReactElement {
  const { t } = useWords();
  const dispatch = useStoreDispatch();
  const restore = useRestore();
  const erasing = useDisclosure();

  async function tryAgain(): Promise<void> {
    if (!(await dispatch(startUp()))) showToast({ kind: 'failure', title: t('trouble.stillShut') });
  }

  return (
    <TroublePage title={t(`trouble.${failure}`)} detail={t(`trouble.${failure}Detail`)}>
      <Button label={t('trouble.tryAgain')} onPress={() => void tryAgain()} />
      <Button variant="secondary" label={t('backup.restore')} onPress={restore.start} />
      <Button
        variant="quietDestructive"
        label={t('trouble.afresh')}
        testID="start-afresh"
        onPress={erasing.open}
      />
      {restore.dialog}
      {erasing.isOpen && (
        <EraseQuestion
          title={t('trouble.afreshTitle')}
          detail={t('trouble.afreshDetail')}
          erase={startAfresh}
          onClose={erasing.close}
        />
      )}
    </TroublePage>
  );
}
