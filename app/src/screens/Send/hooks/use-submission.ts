import { useMutation } from '@tanstack/react-query';
import { isUnanswered } from '@/core/api/client';
import { shortRecipient } from '@/core/contacts/recipient';
import { useContacts } from '@/core/contacts/use-contacts';
import { sendWords } from '@/locales/send';
import { useWords } from '@/locales/use-words';
import type { Routes } from '@/navigation/routes';
import type { Draft } from '../draft';
import type { Intent, Offer, Pricing } from '../offer';

interface SubmissionOptions {
  draft: Draft;
  intent: Intent;
  pricing: Pricing;
  /** Names what is sent, for the PIN prompt. */
  describeOffer(offer: Offer): string;
  onSent(receipt: Routes['Transaction']): void;
}

/** Resolves the recipient's display name and submits the reviewed offer. */
export function useSubmission({
  draft,
  intent,
  pricing,
  describeOffer,
  onSent,
}: SubmissionOptions) {
  const t = useWords(sendWords);
  const recipient = intent.address ?? intent.publicId ?? '';
  const contact = useContacts().find((saved) => saved.recipient === recipient);
  const ownSideName = t(draft.side === 'self' ? 'myCustodial' : 'mySelfCustody');
  const partyName = draft.toOwnSide ? ownSideName : (contact?.name ?? pricing.partyName);

  const sending = useMutation({
    mutationFn(offer: Offer) {
      const to = partyName ?? shortRecipient(recipient);
      return offer.send(t('summary', { amount: describeOffer(offer), to }));
    },
    onSuccess(receipt) {
      if (receipt && receipt !== 'outdated') onSent(receipt);
    },
  });
  // Until the server has responded, only the identical offer may be retried.
  const unanswered = isUnanswered(sending.error);
  const frozen = sending.isPending || unanswered;

  return {
    recipient,
    partyName,
    ownSideName,
    offer: frozen ? sending.variables : pricing.offer,
    pricing: pricing.loading,
    sending,
    unanswered,
    frozen,
  };
}
