import { parseAddress } from '@sycee/domain/addresses/parse-address';
import { ledgerError } from '@sycee/domain/api/ledger';
import { defineErrors, orRefusal, SyceeError } from '@sycee/domain/errors';
import { itemOf } from '@sycee/domain/money/item-asset';
import { parseAmount, parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import { parsePublicId } from '@sycee/domain/public-id';
import { looksLikePublicId } from '@/core/contacts/recipient';
import type { Position } from '@/core/wallet/positions';
import { useOwnAddress } from '@/core/wallet/use-own-address';
import { useNetworks } from '@/core/wallet/use-positions';
import { type Draft, railOf } from '../draft';
import type { Intent } from '../offer';

const intentError = defineErrors({
  id_needs_custodial: {
    en: 'A Sycee ID is paid from the custodial side, free.',
    zh: '向元宝 ID 转账需使用托管账户，免手续费。',
  },
  id_only: {
    en: '{{symbol}} can only go to a Sycee ID here.',
    zh: '{{symbol}} 目前只能转给元宝 ID。',
  },
  not_depositable: {
    en: 'Custodial accounts do not take {{symbol}} on {{chain}}.',
    zh: '托管账户不支持通过 {{chain}} 充值 {{symbol}}。',
  },
  below_minimum_deposit: {
    en: 'The minimum deposit is {{min}} {{symbol}}.',
    zh: '最低充值额为 {{min}} {{symbol}}。',
  },
});

/** Reads the draft's recipient and amount, each to a value or a refusal. */
export function useIntent(draft: Draft, position: Position | undefined) {
  const { side, toOwnSide, max } = draft;
  const rail = railOf(position, draft.chainKey);
  const symbol = position?.symbol ?? '';
  const networks = useNetworks().data;
  // Custody accepts any NFT on a chain that it supports, with no minimum.
  const isNft = itemOf(position?.tokenId ?? '') !== null;
  const hasMinimum = toOwnSide && side === 'self' && !isNft;
  const network = networks?.find(
    ({ chain, contract }) => chain === rail?.chain.key && (isNft || contract === rail.contract),
  );
  const own = useOwnAddress(
    side === 'self' ? 'custodial' : 'self',
    toOwnSide && network ? rail?.chain : undefined,
  );
  const toId = !toOwnSide && looksLikePublicId(draft.recipient);

  const recipient = orRefusal((): Pick<Intent, 'address' | 'publicId'> => {
    if (!toOwnSide && !draft.recipient.trim()) return {};
    if (toId) {
      const publicId =
        side === 'custodial'
          ? parsePublicId(draft.recipient)
          : orRefusal(() => parsePublicId(draft.recipient));
      if (typeof publicId === 'string' && side === 'self') throw intentError('id_needs_custodial');
      if (typeof publicId === 'string') return { publicId };
    }
    if (!rail) throw intentError('id_only', { symbol });
    if (!toOwnSide) return { address: parseAddress(draft.recipient, rail.chain) };
    if (networks && !network)
      throw intentError('not_depositable', { symbol, chain: rail.chain.name });
    return { address: own.data };
  });

  const amount = orRefusal(() => {
    if (!position) return undefined;
    if (draft.fiatAmount?.trim()) parseAmount(draft.fiatAmount, RATE_DECIMALS);
    if (!max && !draft.amount.trim()) return undefined;
    const places = toId || !rail ? position.decimals : rail.decimals;
    const decimal = max
      ? position.amount
      : toDecimal(parsePositiveAmount(draft.amount, places), places);
    const units = (text: string) => parseAmount(text, position.decimals);
    if (position.amount === '0' || units(decimal) > units(position.amount))
      throw ledgerError('insufficient_funds');
    if (hasMinimum && network && units(decimal) < units(network.minDeposit)) {
      throw intentError('below_minimum_deposit', { min: network.minDeposit, symbol });
    }
    return decimal;
  });

  const intent: Intent = {
    position,
    rail,
    max,
    ...(recipient instanceof SyceeError ? {} : recipient),
    amount: amount instanceof SyceeError ? undefined : amount,
  };
  return {
    intent,
    canMove: network !== undefined,
    recipientError: recipient instanceof SyceeError ? recipient : !own.data && own.error,
    amountError: amount instanceof SyceeError ? amount : undefined,
  };
}
