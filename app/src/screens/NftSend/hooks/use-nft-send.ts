import { parsePaymentRequest } from '@sycee/domain/addresses/payment-request';
import { nftError } from '@sycee/domain/api/nfts';
import type { Chain } from '@sycee/domain/chains/chain';
import { hasCode, orRefusal, SyceeError } from '@sycee/domain/errors';
import type { Speed } from '@sycee/domain/evm/facts';
import { itemOf } from '@sycee/domain/money/item-asset';
import { publicIdOfLink } from '@sycee/domain/public-id';
import { useState } from 'react';
import { looksLikePublicId } from '@/core/contacts/recipient';
import type { Position } from '@/core/wallet/positions';
import { useChains } from '@/core/wallet/use-chains';
import type { Routes } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import type { Draft } from '@/screens/Send/draft';
import { useCustodialPricing } from '@/screens/Send/hooks/use-custodial-pricing';
import { useIntent } from '@/screens/Send/hooks/use-intent';
import type { SendState } from '@/screens/Send/hooks/use-send';
import { useSubmission } from '@/screens/Send/hooks/use-submission';
import { EMPTY_INTENT } from '@/screens/Send/offer';
import { useItemPricing } from './use-item-pricing';

/** Represents the NFT as a position of one indivisible unit, which the Send hooks accept. */
function createPosition(asset: string, name: string, chains: Chain[]): Position | undefined {
  const item = itemOf(asset);
  if (!item) return undefined;
  const rails = chains
    .filter(({ key }) => key === item.chain)
    .map((chain) => ({ chain, contract: item.contract, decimals: 0 }));
  return {
    tokenId: asset,
    asset,
    symbol: 'NFT',
    name,
    decimals: 0,
    amount: '1',
    rails,
    shelf: 'shown',
  };
}

/** Extracts the recipient from a QR code or URI. Any requested token and amount are ignored. */
function extractRecipient(text: string, chain: Chain | undefined): string {
  const publicId = publicIdOfLink(text.trim()) ?? text;
  if (looksLikePublicId(publicId)) return publicId;
  const request = parsePaymentRequest(text, chain);
  if (chain && request.chain.key !== chain.key) {
    throw nftError('nft_wrong_chain', { requested: request.chain.name, chain: chain.name });
  }
  return request.to;
}

export function useNftSend(
  { asset, side, toOwnSide = false }: Routes['NftSend'],
  name: string,
): SendState {
  const { replace } = useNavigator();
  const position = createPosition(asset, name, useChains() ?? []);
  const [draft, setDraft] = useState<Draft>({
    side,
    toOwnSide,
    recipient: '',
    amount: '1',
    max: false,
  });
  const [requestError, setRequestError] = useState<SyceeError>();
  const [speed, setSpeed] = useState<Speed>('normal');
  const { intent, canMove, recipientError } = useIntent(draft, position);
  const selfPricing = useItemPricing(side === 'self' ? intent : EMPTY_INTENT, speed);
  const custodialPricing = useCustodialPricing(side === 'custodial' ? intent : EMPTY_INTENT);
  const pricing = side === 'self' ? selfPricing : custodialPricing;
  const submission = useSubmission({
    draft,
    intent,
    pricing,
    describeOffer: () => name,
    onSent: (receipt) => replace('Transaction', receipt),
  });

  function updateDraft(changes: Partial<Draft>) {
    setRequestError(undefined);
    setDraft((previous) => ({ ...previous, ...changes }));
  }

  function takeRequest(text: string) {
    const result = orRefusal(() => extractRecipient(text, intent.rail?.chain));
    updateDraft({ recipient: result instanceof SyceeError ? text : result });
    if (result instanceof SyceeError) setRequestError(result);
  }

  // Unlike a token, an NFT cannot be sent from the other side instead.
  const intentError = hasCode(recipientError, 'id_needs_custodial')
    ? nftError('nft_needs_custody')
    : recipientError;

  return {
    ...submission,
    draft,
    intent,
    change: updateDraft,
    takeRequest,
    canMove,
    recipientFixed: toOwnSide,
    speed,
    setSpeed,
    recipientError: requestError || intentError || pricing.recipientError,
    amountError: submission.frozen ? undefined : pricing.amountError,
  };
}
