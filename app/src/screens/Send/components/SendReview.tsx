import { speeds } from '@sycee/domain/evm/facts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Detail } from '@/components/Card';
import { Segmented } from '@/components/choices';
import { Hero } from '@/components/Hero';
import { Text } from '@/components/Text';
import { PositionLogo, UnverifiedMark } from '@/components/wallet/PositionRow';
import { fullRecipient } from '@/core/contacts/recipient';
import { formatAmount, formatExact, formatMoney } from '@/core/format/numbers';
import type { Position } from '@/core/wallet/positions';
import { useWorth } from '@/core/wallet/use-worth';
import { sendWords } from '@/locales/send';
import { useDates, useWords } from '@/locales/use-words';
import type { Send } from '../hooks/use-send';
import { FeeDetail, FromDetail } from './OfferDetails';

export function SendReview({
  send,
  position,
  warning,
}: {
  send: Send;
  position: Position;
  warning: ReactNode;
}) {
  const t = useWords(sendWords);
  const dates = useDates();
  const { offer, draft, intent } = send;
  const chain = intent.rail?.chain;
  const amount = offer?.amount ?? intent.amount ?? '0';
  return (
    <>
      <Hero
        picture={<PositionLogo position={position} size={56} />}
        figure={formatMoney(amount, position, formatExact)}
        caption={useWorth()(position.asset, amount)}
      >
        <UnverifiedMark position={position} />
      </Hero>
      <Card role="group" aria-label={t('to')}>
        <View className="gap-0.5">
          <Text size="label" tone="muted">
            {t('to')}
          </Text>
          {send.partyName ? <Text weight="semibold">{send.partyName}</Text> : null}
          <Text weight="medium">{fullRecipient(send.recipient)}</Text>
        </View>
      </Card>
      {warning}
      {draft.side === 'self' && chain?.family !== 'tron' && !send.unanswered && (
        <Segmented
          options={speeds.map((value) => ({ value, label: t(value) }))}
          value={send.speed}
          onChange={send.setSpeed}
        />
      )}
      {offer && (
        <Card>
          <FromDetail side={draft.side} />
          {chain && offer.seconds ? <Detail label={t('chain')} value={chain.name} /> : null}
          <FeeDetail fee={offer.fee} />
          {offer.feeNotes.map((note) => (
            <Detail
              key={note.label}
              label={t(note.label)}
              value={`${formatAmount(note.amount)} ${offer.fee.symbol}`}
              tone="muted"
            />
          ))}
          <Detail
            label={t('arrivesIn')}
            value={
              offer.seconds ? t('about', { time: dates.duration(offer.seconds) }) : t('instantly')
            }
          />
          <Detail label={t('balanceAfter')} value={formatMoney(offer.balanceAfter, position)} />
        </Card>
      )}
    </>
  );
}
