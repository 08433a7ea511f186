import { groupPublicId } from '@sycee/domain/public-id';
import { Avatar } from '@/components/Avatar';
import { Card, Detail } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { CertifiedMark } from '@/components/chat/marks';
import { Hero } from '@/components/Hero';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { formatAmount, formatExact, formatFiat } from '@/core/format/numbers';
import { useQuotes } from '@/core/prices/use-quotes';
import { chatMoneyWords } from '@/locales/chat-money';
import { useWords } from '@/locales/use-words';
import type { Payment } from '../hooks/use-payment-form';

export const figureOf = ({ amount, coin }: Payment) => `${formatExact(amount)} ${coin.symbol}`;

export function PaymentReview({ payment }: { payment: Payment }) {
  const t = useWords(chatMoneyWords);
  const { kind, coin, chat, recipient, note } = payment;
  const { fiat, quotes } = useQuotes();
  const price = quotes.get(coin.id)?.price;
  const name = recipient?.displayName ?? chat.name;
  return (
    <>
      <Hero
        picture={<CoinLogo asset={coin.id} symbol={coin.symbol} size={56} />}
        figure={figureOf(payment)}
        caption={price ? formatFiat(Number(payment.amount) * price, fiat) : undefined}
      />
      <ListRow
        card
        leading={<Avatar name={name} />}
        title={name}
        mark={!recipient && chat.certified && <CertifiedMark />}
        subtitle={
          recipient
            ? groupPublicId(recipient.publicId)
            : t('groupSize', { count: chat.memberCount })
        }
      />
      <Card>
        {!recipient && (
          <Detail label={t('shares')} value={`${payment.count} · ${t(payment.split)}`} />
        )}
        {note ? <Detail label={t(kind === 'transfer' ? 'note' : 'greeting')} value={note} /> : null}
        <Detail label={t('fee')} value={t('free')} tone="up" />
        <Detail label={t('balanceAfter')} value={`${formatAmount(payment.rest)} ${coin.symbol}`} />
      </Card>
      <Notice>{t(kind === 'transfer' ? 'transferFinal' : 'packetReturns')}</Notice>
    </>
  );
}
