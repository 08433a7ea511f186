import { findUser } from '@sycee/domain/api/auth';
import { custodyError, quoteWithdrawal, withdraw } from '@sycee/domain/api/custody';
import { ledgerError, sendTransfer } from '@sycee/domain/api/ledger';
import { defineErrors, hasCode } from '@sycee/domain/errors';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { toDecimal } from '@sycee/domain/money/units';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { useApi, useMe } from '@/core/api/hooks';
import { formatAmount } from '@/core/format/numbers';
import { useServices } from '@/core/services-context';
import { useBalances } from '@/core/wallet/use-positions';
import type { Intent, Offer, Pricing } from '../offer';

const feeError = defineErrors({
  fee_not_covered: {
    en: 'After the fee of {{fee}} {{symbol}} you can send up to {{max}} {{symbol}}.',
    zh: '扣除 {{fee}} {{symbol}} 手续费后，最多可发送 {{max}} {{symbol}}。',
  },
});

const REPRICE_EVERY_MS = 30_000;
/** Signing and waiting for a block. */
const BLOCKS_TO_ARRIVE = 3;

/** A free transfer to a Sycee ID, or a withdrawal at a quoted fee. */
export function useCustodialPricing({
  position,
  rail,
  address,
  publicId,
  amount,
  max,
}: Intent): Pricing {
  const { api } = useServices();
  const { confirm } = usePinPrompt();
  const me = useMe();
  const balances = useBalances().data;
  const asset = position?.tokenId ?? '';
  const destination = { asset, chain: rail?.chain.key ?? '', to: address ?? '' };
  const user = useApi(
    findUser,
    { params: { publicId: publicId ?? '' } },
    { enabled: Boolean(publicId) },
  );
  const quote = useApi(
    quoteWithdrawal,
    { body: destination },
    { enabled: Boolean(position && address), gcTime: 0, refetchInterval: REPRICE_EVERY_MS },
  );
  if (!position) return { loading: false };

  const units = (text: string) => parseAmount(text, position.decimals);
  const createOffer = (
    sent: string,
    fee: Offer['fee'],
    call: () => Promise<{ transactionId: string }>,
  ): Offer => ({
    amount: sent,
    fee,
    feeNotes: [],
    balanceAfter: toDecimal(
      units(position.amount) - units(sent) - (fee.asset === asset ? units(fee.amount) : 0n),
      position.decimals,
    ),
    async send(summary) {
      try {
        const reply = await confirm(summary, call);
        return reply && { id: reply.transactionId };
      } catch (error) {
        if (!hasCode(error, 'withdrawal_fee_changed')) throw error;
        await quote.refetch();
        return 'outdated';
      }
    },
  });

  if (publicId) {
    if (publicId === me?.publicId)
      return { loading: false, recipientError: ledgerError('transfer_to_self') };
    if (!user.data) return { loading: !user.error, recipientError: user.error };
    const offer = amount
      ? createOffer(amount, { amount: '0', symbol: position.symbol, asset }, () =>
          api.call(sendTransfer, { body: { to: publicId, asset, amount } }),
        )
      : undefined;
    return { loading: false, partyName: user.data.displayName, offer };
  }

  if (!address || !rail) return { loading: false };
  if (!quote.data) return { loading: !quote.error, recipientError: quote.error };
  const { route, fee, feeAsset, feeSymbol, min } = quote.data;
  if (route === 'own')
    return { loading: false, recipientError: custodyError('withdrawal_to_self') };
  const known = { loading: false, partyName: quote.data.partyName ?? undefined };
  const sent = max ? quote.data.max : amount;
  if (!sent) return known;
  if (sent === '0' || units(sent) > units(quote.data.max)) {
    return {
      ...known,
      amountError: feeError('fee_not_covered', {
        fee,
        max: quote.data.max,
        symbol: position.symbol,
      }),
    };
  }
  if (units(sent) < units(min))
    return {
      ...known,
      amountError: custodyError('withdrawal_too_small', { min, symbol: position.symbol }),
    };
  const feeBalance = balances?.find(({ tokenId }) => tokenId === feeAsset)?.amount ?? '0';
  const toCoinUnits = (text: string) => parseAmount(text, rail.chain.coin.decimals);
  if (feeAsset !== asset && balances && toCoinUnits(fee) > toCoinUnits(feeBalance)) {
    const details = { fee: formatAmount(fee), symbol: feeSymbol };
    return { ...known, amountError: custodyError('withdrawal_fee_short', details) };
  }
  const offer = createOffer(sent, { amount: fee, symbol: feeSymbol, asset: feeAsset }, () =>
    api.call(withdraw, { body: { ...destination, amount: sent, maxFee: fee } }),
  );
  return {
    ...known,
    offer:
      route === 'inside'
        ? offer
        : { ...offer, seconds: BLOCKS_TO_ARRIVE * rail.chain.blockSeconds },
  };
}
