import {
  type PaymentRequest,
  parsePaymentRequest,
  requestedAmount,
} from '@sycee/domain/addresses/payment-request';
import type { Chain } from '@sycee/domain/chains/chain';
import { defineErrors } from '@sycee/domain/errors';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { divide, pow10, RATE_DECIMALS, roundToPlaces, toDecimal } from '@sycee/domain/money/units';
import { publicIdOfLink } from '@sycee/domain/public-id';
import { looksLikePublicId } from '@/core/contacts/recipient';
import type { Position, Rail } from '@/core/wallet/positions';
import type { Side } from '@/stores/settings';

const draftError = defineErrors({
  requested_token_unheld: {
    en: 'This asks for a token that this side of your wallet does not hold on {{chain}}.',
    zh: '该请求需要的代币，当前账户在 {{chain}} 上并未持有。',
  },
});

export interface Draft {
  side: Side;
  tokenId?: string;
  /** Which chain a custodial asset leaves on. */
  chainKey?: string;
  recipient: string;
  toOwnSide: boolean;
  /** In the token. It alone says what is sent, so flipping the unit cannot change it. */
  amount: string;
  /** What was typed in fiat, if that is where `amount` came from. */
  fiatAmount?: string;
  max: boolean;
  /** The chain that a scan or paste moved the form to. */
  switchedTo?: string;
}

export const railOf = (
  position: Position | undefined,
  chainKey: string | undefined,
): Rail | undefined =>
  position?.rails.find(({ chain }) => chain.key === chainKey) ?? position?.rails[0];

function positionFor(
  { chain, contract }: PaymentRequest,
  positions: Position[],
  current?: Position,
) {
  const onChain = positions.filter(({ rails }) =>
    rails.some(
      (rail) =>
        rail.chain.key === chain.key && (contract === undefined || rail.contract === contract),
    ),
  );
  if (contract !== undefined) {
    if (!onChain[0]) throw draftError('requested_token_unheld', { chain: chain.name });
    return onChain[0];
  }
  return onChain.find(
    (other) => other === current || (other.asset !== null && other.asset === current?.asset),
  );
}

/** The draft after a scan or a pasted request, which may name another chain, token and amount. */
export function withRequest(
  draft: Draft,
  text: string,
  positions: Position[],
  chains: Chain[],
): Draft {
  const current = positions.find(({ tokenId }) => tokenId === draft.tokenId);
  const recipient = publicIdOfLink(text.trim()) ?? text;
  if (looksLikePublicId(recipient)) {
    return {
      ...draft,
      recipient,
      toOwnSide: false,
      side: 'custodial',
      tokenId: current?.asset ?? undefined,
    };
  }
  const selected = railOf(current, draft.chainKey)?.chain;
  const request = parsePaymentRequest(text, selected, chains);
  const { chain, to } = request;
  const position = positionFor(request, positions, current);
  const decimals = railOf(position, chain.key)?.decimals ?? 0;
  const units = position && requestedAmount(request, decimals);
  const keepsAmount = units === undefined && position === current;
  return {
    ...draft,
    ...(!keepsAmount && {
      amount: units ? toDecimal(units, decimals) : '',
      fiatAmount: undefined,
      max: false,
    }),
    tokenId: position?.tokenId,
    chainKey: chain.key,
    recipient: to,
    toOwnSide: false,
    // A bare address names no chain, so only a request can hold the token list to one.
    switchedTo: chain !== selected && (selected || text.includes(':')) ? chain.name : undefined,
  };
}

const PLACES_FROM_FIAT = 8;

/** The token amount that a fiat amount buys at the shown price. The review shows it before the PIN. */
export function amountFromFiat(fiatText: string, price: number, decimals: number): string {
  const rate = parseAmount(price.toFixed(RATE_DECIMALS), RATE_DECIMALS);
  const units = divide(parseAmount(fiatText, RATE_DECIMALS) * pow10(decimals), rate, 'down');
  return toDecimal(roundToPlaces(units, decimals, PLACES_FROM_FIAT, 'down'), decimals);
}
