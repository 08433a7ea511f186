import type { ReactNode } from 'react';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card, Detail } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { TransferErrorNotice } from '@/components/TransferErrorNotice';
import { formatAmount } from '@/core/format/numbers';
import { useWorth } from '@/core/wallet/use-worth';
import { orderWords } from '@/locales/merchant-orders';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import type { BalancePayment } from '../hooks/use-balance-payment';

interface PaymentReviewProps {
  payment: BalancePayment;
  badge?: ReactNode;
  /** More `Detail` rows. */
  children?: ReactNode;
}

export function PaymentReview({ payment, badge, children }: PaymentReviewProps) {
  const t = useWords(orderWords);
  const { go } = useNavigator();
  const { storeName, asset, symbol, balance } = payment;
  const fiatValue = useWorth()(asset, payment.amount);
  const openDeposit = () => go('Receive', { side: 'custodial', tokenId: asset });
  return (
    <>
      <Hero
        picture={<Avatar name={storeName} size={56} />}
        figure={payment.figure}
        caption={fiatValue}
      >
        {badge}
      </Hero>
      <TransferErrorNotice error={payment.error} />
      {payment.isBalanceTooLow && (
        <Notice tone="warn" action={{ label: t('deposit'), onPress: openDeposit }}>
          {t('balanceTooLow', { symbol })}
        </Notice>
      )}
      <Card>
        <Detail label={t('to')} value={storeName} />
        {children}
        <Detail label={t('balance')} value={balance ? `${formatAmount(balance)} ${symbol}` : '—'} />
        <Detail label={t('fee')} value={t('free')} tone="up" />
      </Card>
    </>
  );
}

export function PayButton({ payment }: { payment: BalancePayment }) {
  const t = useWords(orderWords);
  return (
    <Button
      label={payment.isRetry ? t('retry') : t('payAmount', { amount: payment.figure })}
      needsConnection
      disabled={payment.isBalanceTooLow}
      onPress={payment.confirmPayment}
    />
  );
}
