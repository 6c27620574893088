import type { ReactElement } from 'react';

import { useWords, type Words } from '../../i18n/words';
import { balanceShortfall, type Balance } from '../../rules/balance';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { FindingCard } from './FindingCard';
import type { WeekProps } from './TallyGrid';
import { balanceText } from './weekWords';

function balanceHint({ t }: Words, balance: Balance): string {
  const { upper, lower } = balanceShortfall(balance);
  if (upper > 0 && lower > 0) return t('week.needsBoth');
  if (upper > 0) return t('week.needsUpper', { count: upper });
  return lower > 0 ? t('week.needsLower', { count: lower }) : t('week.balanced');
}

export function BalanceCard({ week: { balance } }: WeekProps): ReactElement {
  const words = useWords();
  const entries = balance.upper + balance.lower;
  return (
    <FindingCard title={words.t('week.balance')} value={balanceText(balance)} testID="week-balance">
      {entries > 0 ? (
        <ProgressBar share={balance.upper / entries} restTone="muted" />
      ) : (
        <ProgressBar share={0} />
      )}
      <Text variant="caption" ink="muted">
        {balanceHint(words, balance)}
      </Text>
    </FindingCard>
  );
}
