import type { Speed } from '@sycee/domain/evm/facts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { isUnanswered } from '@/core/api/client';
import { shortRecipient } from '@/core/contacts/recipient';
import { useContacts } from '@/core/contacts/use-contacts';
import { formatExact, formatMoney } from '@/core/format/numbers';
import { sendWords } from '@/locales/send';
import { useWords } from '@/locales/use-words';
import type { Routes } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import type { Intent, Offer } from '../offer';
import { useCustodialPricing } from './use-custodial-pricing';
import { useDraft } from './use-draft';
import { useIntent } from './use-intent';
import { useOwnPricing } from './use-own-pricing';

const NOTHING: Intent = { max: false };

export type Send = ReturnType<typeof useSend>;

export function useSend(preset: Routes['Send'], onClose: () => void) {
  const t = useWords(sendWords);
  const { go } = useNavigator();
  const editing = useDraft(preset);
  const { side, tokenId, toOwnSide } = editing.draft;
  const position = editing.positions.data?.find((each) => each.tokenId === tokenId);
  const { intent, ...read } = useIntent(editing.draft, position);
  const [speed, setSpeed] = useState<Speed>('normal');
  const own = useOwnPricing(side === 'self' ? intent : NOTHING, speed);
  const custodial = useCustodialPricing(side === 'custodial' ? intent : NOTHING);
  const pricing = side === 'self' ? own : custodial;

  const recipient = intent.address ?? intent.publicId ?? '';
  const contact = useContacts().find((saved) => saved.recipient === recipient);
  const ownSideName = t(side === 'self' ? 'myCustodial' : 'mySelfCustody');
  const partyName = toOwnSide ? ownSideName : (contact?.name ?? pricing.partyName);

  const sending = useMutation({
    mutationFn(offer: Offer) {
      const amount = position ? formatMoney(offer.amount, position, formatExact) : offer.amount;
      return offer.send(t('summary', { amount, to: partyName ?? shortRecipient(recipient) }));
    },
    onSuccess(receipt) {
      if (!receipt || receipt === 'outdated') return;
      onClose();
      if (preset?.onSent) preset.onSent(receipt);
      else go('Transaction', receipt);
    },
  });
  // Until the server has answered, only the very same offer may be tried again.
  const unanswered = isUnanswered(sending.error);
  const frozen = sending.isPending || unanswered;

  return {
    ...editing,
    intent,
    recipient,
    partyName,
    ownSideName,
    canMove: read.canMove,
    // A flow that waits for these funds must get them.
    recipientFixed: Boolean(preset?.toOwnSide && preset.onSent),
    speed,
    setSpeed,
    offer: frozen ? sending.variables : pricing.offer,
    pricing: pricing.loading,
    recipientError: editing.requestError || read.recipientError || pricing.recipientError,
    amountError: frozen ? undefined : (read.amountError ?? pricing.amountError),
    sending,
    unanswered,
    frozen,
  };
}
