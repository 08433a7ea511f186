import { type CashOut, cancelCashOut, getCashOut, listCashOuts } from '@sycee/domain/api/cashout';
import { getBalances } from '@sycee/domain/api/ledger';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Button, IconButton } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Loaded } from '@/components/states';
import { useAction, useApi } from '@/core/api/hooks';
import { formatFiat } from '@/core/format/numbers';
import { useServices } from '@/core/services-context';
import { cashOutWords } from '@/locales/cashout';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { Receipt } from './components/Receipt';
import { useReceiptLines } from './hooks/use-receipt-lines';
import { headlineAmount } from './progress';

export function CashOutDetailScreen({ params }: ScreenProps<'CashOutDetail'>) {
  const t = useWords(cashOutWords);
  const linesOf = useReceiptLines();
  const { device } = useServices();
  const { back } = useNavigator();
  const loading = useApi(getCashOut, { params });
  const cashOut = loading.data;
  const cancelling = useAction(cancelCashOut, [getCashOut, listCashOuts, getBalances]);
  const [asking, setAsking] = useState(false);

  function share(shown: CashOut) {
    const heading = t('confirmCashOut', { amount: headlineAmount(shown) });
    const lines = linesOf(shown).map(({ label, value }) => `${label}: ${value}`);
    return device.share.text([`${heading} · ${t(shown.status)}`, ...lines].join('\n'));
  }

  const footer = (
    <>
      {cashOut?.status === 'requested' && (
        <Button
          kind="secondary"
          label={t('cancelCashOut')}
          needsConnection
          onPress={() => setAsking(true)}
        />
      )}
      <Button label={t('done')} onPress={back} />
    </>
  );
  return (
    <Screen
      title={t('cashOut')}
      actions={
        cashOut && <IconButton icon={Share} label={t('share')} onPress={() => share(cashOut)} />
      }
      footer={footer}
    >
      <Loaded from={loading}>{(shown) => <Receipt cashOut={shown} />}</Loaded>
      {asking && cashOut && (
        <ConfirmSheet
          danger
          title={t('cancelCashOut')}
          text={t('cancelText', { amount: formatFiat(cashOut.amount, cashOut.currency) })}
          confirmLabel={t('cancelCashOut')}
          onConfirm={() => cancelling.mutateAsync({ params })}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
