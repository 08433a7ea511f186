import { speeds } from '@sycee/domain/evm/facts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Detail } from '@/components/Card';
import { Segmented } from '@/components/choices';
import { Text } from '@/components/Text';
import { fullRecipient } from '@/core/contacts/recipient';
import { formatAmount } from '@/core/format/numbers';
import { sendWords } from '@/locales/send';
import { useDates, useWords } from '@/locales/use-words';
import type { SendState } from '../hooks/use-send';
import { FeeDetail, FromDetail } from './OfferDetails';

interface ReviewTermsProps {
  send: SendState;
  warning: ReactNode;
  /** Additional `Detail` rows. */
  children?: ReactNode;
}

/** The recipient, warning, speed and fee of a review. */
export function ReviewTerms({ send, warning, children }: ReviewTermsProps) {
  const t = useWords(sendWords);
  const dates = useDates();
  const { offer, draft, intent } = send;
  const chain = intent.rail?.chain;
  return (
    <>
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
            label={t(offer.seconds ? 'arrivesIn' : 'arrives')}
            value={
              offer.seconds ? t('about', { time: dates.duration(offer.seconds) }) : t('instantly')
            }
          />
          <FromDetail side={draft.side} />
          {children}
        </Card>
      )}
    </>
  );
}
