import type { Speed } from '@sycee/domain/evm/facts';
import { useState } from 'react';
import { formatExact, formatMoney } from '@/core/format/numbers';
import type { Routes } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { EMPTY_INTENT } from '../offer';
import { useCustodialPricing } from './use-custodial-pricing';
import { useDraft } from './use-draft';
import { useIntent } from './use-intent';
import { useOwnPricing } from './use-own-pricing';
import { useSubmission } from './use-submission';

export type Send = ReturnType<typeof useSend>;
/** The state that token sends and NFT sends share. */
export type SendState = Omit<Send, 'positions' | 'requestError'>;

export function useSend(preset: Routes['Send'], onClose: () => void) {
  const { go } = useNavigator();
  const editing = useDraft(preset);
  const { side, tokenId } = editing.draft;
  const position = editing.positions.data?.find((each) => each.tokenId === tokenId);
  const { intent, ...read } = useIntent(editing.draft, position);
  const [speed, setSpeed] = useState<Speed>('normal');
  const own = useOwnPricing(side === 'self' ? intent : EMPTY_INTENT, speed);
  const custodial = useCustodialPricing(side === 'custodial' ? intent : EMPTY_INTENT);
  const pricing = side === 'self' ? own : custodial;

  const submission = useSubmission({
    draft: editing.draft,
    intent,
    pricing,
    describeOffer: ({ amount }) => (position ? formatMoney(amount, position, formatExact) : amount),
    onSent(receipt) {
      onClose();
      if (preset?.onSent) preset.onSent(receipt);
      else go('Transaction', receipt);
    },
  });

  return {
    ...editing,
    ...submission,
    intent,
    canMove: read.canMove,
    // A flow that waits for these funds must get them.
    recipientFixed: Boolean(preset?.toOwnSide && preset.onSent),
    speed,
    setSpeed,
    recipientError: editing.requestError || read.recipientError || pricing.recipientError,
    amountError: submission.frozen ? undefined : (read.amountError ?? pricing.amountError),
  };
}
