import { Detail } from '@/components/Card';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { formatAmount } from '@/core/format/numbers';
import { useWorth } from '@/core/wallet/use-worth';
import { sendWords } from '@/locales/send';
import { useWords } from '@/locales/use-words';
import type { Side } from '@/stores/settings';
import type { Offer } from '../offer';

export function FromDetail({ side }: { side: Side }) {
  const t = useWords(sendWords);
  const { name } = useActiveAccount();
  const parts = side === 'self' ? [name, t('selfCustody')] : [t('myAccount'), t('custodial')];
  return <Detail label={t('from')} value={parts.join(' · ')} />;
}

export function FeeDetail({ fee }: { fee: Offer['fee'] | undefined }) {
  const t = useWords(sendWords);
  const worth = useWorth();
  if (fee?.amount === '0') return <Detail label={t('fee')} value={t('free')} tone="up" />;
  const parts = fee
    ? [`${formatAmount(fee.amount)} ${fee.symbol}`, worth(fee.asset, fee.amount)]
    : ['—'];
  return <Detail label={t('networkFee')} value={parts.filter(Boolean).join(' · ')} />;
}
