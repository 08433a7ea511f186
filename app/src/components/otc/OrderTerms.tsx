import type { OrderBase } from '@sycee/domain/api/otc';
import type { ReactNode } from 'react';
import { formatFiat } from '@/core/format/numbers';
import { otcWords } from '@/locales/otc';
import { otcOrderWords } from '@/locales/otc-order';
import { useDates, useWords } from '@/locales/use-words';
import { Card, Detail } from '../Card';
import { NftIdentityCard } from './NftIdentityCard';
import { TextCard } from './TextCard';

/** What an order froze at creation. `children` are further `Detail` rows. */
export function OrderTerms({ order, children }: { order: OrderBase; children: ReactNode }) {
  const t = useWords(otcOrderWords);
  const tOtc = useWords(otcWords);
  const dates = useDates();
  return (
    <>
      <NftIdentityCard asset={order.asset} />
      <Card>
        <Detail label={tOtc('lockedPrice')} value={formatFiat(order.price, order.fiat)} />
        {children}
        <Detail label={tOtc('paymentMethod')} value={tOtc(order.paymentMethod)} />
        <Detail label={t('reference')} value={order.reference} />
        <Detail label={t('createdAt')} value={dates.dateTime(order.createdAt)} />
        {order.paidAt ? <Detail label={t('paidAt')} value={dates.dateTime(order.paidAt)} /> : null}
      </Card>
      <TextCard label={tOtc('terms')} text={order.terms} />
    </>
  );
}
