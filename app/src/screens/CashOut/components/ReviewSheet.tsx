import { bankCodeOf, groupedNumber } from '@sycee/domain/cashout/bank-details';
import Landmark from 'lucide-react-native/icons/landmark';
import { Button } from '@/components/Button';
import { Card, Detail } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { IconDisc } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { formatFiat } from '@/core/format/numbers';
import { cashOutWords } from '@/locales/cashout';
import { useWords } from '@/locales/use-words';
import type { CashOutPlan } from '../hooks/use-cash-out';
import { useFeeText } from '../hooks/use-fee-text';

interface ReviewSheetProps {
  plan: CashOutPlan;
  onConfirm(): unknown;
  onClose(): void;
}

export function ReviewSheet({ plan, onConfirm, onClose }: ReviewSheetProps) {
  const t = useWords(cashOutWords);
  const feeText = useFeeText();
  const { currency, holder, details } = plan.account;
  const amount = formatFiat(plan.amount, currency);
  const bankCode = bankCodeOf(details);
  return (
    <Sheet
      title={t('review')}
      onClose={onClose}
      footer={
        <Button label={t('confirmCashOut', { amount })} needsConnection onPress={onConfirm} />
      }
    >
      <Hero picture={<IconDisc of={Landmark} size={72} />} figure={amount} />
      <Card>
        <Detail label={t('holder')} value={holder} />
        <Detail
          label={t(details.kind === 'iban' ? 'iban' : 'accountNumber')}
          value={groupedNumber(details)}
        />
        {bankCode ? <Detail label={t('bankCode')} value={bankCode} /> : null}
      </Card>
      <Card>
        <Detail label={t('fee')} value={feeText({ fee: plan.fee, currency })} />
        <Detail label={t('bankGets')} value={formatFiat(plan.payout, currency)} />
        <Detail label={t('arrives')} value={t('days', { count: plan.businessDays })} />
      </Card>
      <Notice>{t('cancellable')}</Notice>
    </Sheet>
  );
}
