import type { OrderPayment } from '@sycee/domain/api/merchant-orders';
import { Button } from '@/components/Button';
import { Card, Detail } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { Field } from '@/components/fields';
import { Hero } from '@/components/Hero';
import { ScanButton } from '@/components/sheet/ScanSheet';
import { Sheet } from '@/components/sheet/Sheet';
import { TransferErrorNotice } from '@/components/TransferErrorNotice';
import { formatCoins } from '@/core/merchant/amounts';
import { useChainName } from '@/core/wallet/use-chains';
import { useWorth } from '@/core/wallet/use-worth';
import { orderWords } from '@/locales/merchant-orders';
import { useWords } from '@/locales/use-words';
import { useRefund } from '../hooks/use-refund';

interface RefundSheetProps {
  payment: OrderPayment;
  amount: string;
  onClose(): void;
}

export function RefundSheet({ payment, amount, onClose }: RefundSheetProps) {
  const t = useWords(orderWords);
  const { task, plan, recipientText, changeRecipient, ...actions } = useRefund(
    payment,
    amount,
    onClose,
  );
  const { asset, symbol } = payment;
  const chainName = useChainName()(payment.chain ?? '');
  const fiatValue = useWorth()(asset, amount);
  const figure = formatCoins(amount, symbol);

  const footer = plan ? (
    <Button
      label={t('refundAmount', { amount: figure })}
      needsConnection
      onPress={actions.confirmRefund}
    />
  ) : (
    <Button
      label={t('review')}
      needsConnection
      disabled={recipientText.trim() === ''}
      busy={task.busy}
      onPress={actions.reviewRefund}
    />
  );
  return (
    <Sheet
      title={t('refund')}
      onClose={onClose}
      onBack={plan && recipientText ? () => changeRecipient(recipientText) : undefined}
      footer={footer}
    >
      <Hero
        picture={<CoinLogo asset={asset} symbol={symbol} size={56} />}
        figure={figure}
        caption={fiatValue}
      />
      {plan ? (
        <>
          <TransferErrorNotice error={task.error} />
          <Card>
            <Detail label={t('to')} value={plan.recipientLabel} />
            {plan.networkFee ? <Detail label={t('chain')} value={chainName} /> : null}
            <Detail
              label={t(plan.networkFee ? 'networkFee' : 'fee')}
              value={plan.networkFee ?? t('free')}
              tone={plan.networkFee ? 'ink' : 'up'}
            />
          </Card>
        </>
      ) : (
        <Field
          label={t('refundTo')}
          hint={t('refundToHint', { chain: chainName })}
          error={task.error}
          value={recipientText}
          onChangeText={changeRecipient}
          autoCapitalize="none"
          autoCorrect={false}
          trailing={<ScanButton tone="accent" onCode={changeRecipient} />}
        />
      )}
    </Sheet>
  );
}
