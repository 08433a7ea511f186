import type { ReactNode } from 'react';
import { Detail } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { PositionLogo, UnverifiedMark } from '@/components/wallet/PositionRow';
import { formatExact, formatMoney } from '@/core/format/numbers';
import type { Position } from '@/core/wallet/positions';
import { useWorth } from '@/core/wallet/use-worth';
import { sendWords } from '@/locales/send';
import { useWords } from '@/locales/use-words';
import { useScreenSize } from '@/theme/use-screen-size';
import type { Send } from '../hooks/use-send';
import { ReviewTerms } from './ReviewTerms';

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
  const { isShort } = useScreenSize();
  const { offer, intent } = send;
  const amount = offer?.amount ?? intent.amount ?? '0';
  return (
    <>
      <Hero
        picture={!isShort && <PositionLogo position={position} size={56} />}
        figure={formatMoney(amount, position, formatExact)}
        caption={useWorth()(position.asset, amount)}
      >
        <UnverifiedMark position={position} />
      </Hero>
      <ReviewTerms send={send} warning={warning}>
        {offer && (
          <Detail label={t('balanceAfter')} value={formatMoney(offer.balanceAfter, position)} />
        )}
      </ReviewTerms>
    </>
  );
}
