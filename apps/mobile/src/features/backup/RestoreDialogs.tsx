import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import type { Comparison, RestoreProgress } from '../../store/thunks/restore';
import { space } from '../../theme/scale';
import { Column } from '../../ui/layout';
import { Confirmation } from '../../ui/overlay/Confirmation';
import { Overlay } from '../../ui/overlay/Overlay';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { RowList } from '../../ui/RowList';
import { Text } from '../../ui/Text';

type DiaryRowProps = { title: string; size: Comparison['current']; testID: string };

function DiaryRow({ size, ...row }: DiaryRowProps): ReactElement {
  const { t, dates } = useWords();
  return (
    <Row
      {...row}
      value={size ? t('amount.sessions', { count: size.sessionCount }) : t('backup.unreadable')}
      subtitle={size?.span ? dates.range(size.span.first, size.span.last) : undefined}
    />
  );
}

export type RestoreQuestionProps = Comparison & { answer: (isConfirmed: boolean) => void };

export function RestoreQuestion({ backup, current, answer }: RestoreQuestionProps): ReactElement {
  const { t } = useWords();
  return (
    <Confirmation
      title={t('backup.confirmTitle')}
      detail={t('backup.confirmDetail')}
      confirmLabel={t('backup.confirm')}
      onConfirm={() => answer(true)}
      onCancel={() => answer(false)}
    >
      <RowList>
        <DiaryRow title={t('backup.inFile')} size={backup} testID="restore-backup" />
        <DiaryRow title={t('backup.onPhone')} size={current} testID="restore-current" />
      </RowList>
    </Confirmation>
  );
}

export function RestoreMeter({ stage, share }: RestoreProgress): ReactElement {
  const label = useWords().t(`backup.${stage}`);
  return (
    <Overlay variant="dialog" label={label}>
      <Column gap="lg" style={styles.meter}>
        <Text variant="strong">{label}</Text>
        <ProgressBar share={share} label={label} />
      </Column>
    </Overlay>
  );
}

const styles = StyleSheet.create({ meter: { padding: space.xl } });
