import { getSwap, quoteSwap, type SwapQuote, type SwapRequest } from '@sycee/domain/api/swaps';
import { SyceeError } from '@sycee/domain/errors';
import { toDecimal } from '@sycee/domain/money/units';
import { verifySwapQuote } from '@sycee/domain/swaps/verify-quote';
import { useEffect, useEffectEvent } from 'react';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { useSwapText } from '@/components/swap/use-swap-text';
import { refresh } from '@/core/api/hooks';
import { useLockedQuote } from '@/core/quotes/use-locked-quote';
import { useServices } from '@/core/services-context';
import { useAcceptSwap } from '@/core/swaps/use-accept-swap';
import { type PlannedPayment, usePaymentPlan } from '@/core/swaps/use-payment-plan';
import type { OpenVault } from '@/core/vault/open-vault';
import { broadcast, type SignedSend } from '@/core/wallet/broadcast';
import { signPlan } from '@/core/wallet/send-plan';
import { useOwnAddress } from '@/core/wallet/use-own-address';
import { useNavigator } from '@/navigation/use-navigator';
import type { SelectedPair } from './use-pair-selection';

export interface SwapDraft {
  pair: SelectedPair | undefined;
  amountIn: bigint | undefined;
  slippageBps: number;
}

function useSwapRequest({ pair, amountIn, slippageBps }: SwapDraft): SwapRequest | undefined {
  const onChainPair = pair?.route.kind === 'reserves' ? pair : undefined;
  const refundAddress = useOwnAddress('self', onChainPair?.from.rails[0]?.chain).data;
  const recipient = useOwnAddress('self', onChainPair?.to.rails[0]?.chain).data;
  if (!pair || !amountIn) return undefined;
  const { from, to, route } = pair;
  const amount = toDecimal(amountIn, from.decimals);
  if (route.kind === 'ledger') return { from: from.tokenId, to: to.tokenId, amount };
  if (route.kind !== 'reserves' || !recipient || !refundAddress) return undefined;
  const { source, destination } = route;
  return {
    from: source.asset,
    to: destination.asset,
    amount,
    onChain: {
      fromChain: source.chain,
      toChain: destination.chain,
      recipient,
      refundAddress,
      slippageBps,
    },
  };
}

async function signPayment(
  vault: OpenVault,
  payment: PlannedPayment,
  summary: string,
): Promise<SignedSend> {
  const { accountId, chain, plan } = payment;
  return { accountId, chain, summary, ...signPlan(plan, await vault.privateKeys(accountId)) };
}

/** Quotes and accepts a swap against the reserves, and sends its payment if it is on chain. */
export function useReserveSwap(draft: SwapDraft) {
  const services = useServices();
  const { replace } = useNavigator();
  const { confirm } = usePinPrompt();
  const { summarizeSwap } = useSwapText();

  const acceptance = useAcceptSwap(({ id }) => replace('SwapDetail', { id }));
  const lock = useLockedQuote<SwapRequest, SwapQuote>({
    path: quoteSwap.path,
    request: useSwapRequest(draft),
    isHeld: acceptance.busy,
    async fetchQuote(body) {
      const reply = await services.api.call(quoteSwap, { body });
      verifySwapQuote(body, reply);
      return reply;
    },
    haveSameAmounts: (first, second) => first.amountOut === second.amountOut,
  });
  const { quote } = lock;
  const { payment, error: paymentError } = usePaymentPlan(quote);

  // A refusal is a quote's final reply, so another attempt needs another quote.
  const renewQuote = useEffectEvent(lock.renew);
  useEffect(() => {
    if (acceptance.refusal) renewQuote();
  }, [acceptance.refusal]);

  const canConfirm =
    lock.acceptable && !acceptance.busy && (quote?.addresses === null || payment !== undefined);

  function confirmSwap(): void {
    if (!quote || !canConfirm) return;
    const summary = summarizeSwap(payment?.terms ?? quote);
    acceptance.runFlow((sendQuote) =>
      confirm(summary, async (vault) => {
        const signedPayment = payment && (await signPayment(vault, payment, summary));
        // The deposit address is watched only once the quote is accepted, so this comes first.
        const reply = await sendQuote(quote.quoteId);
        try {
          if (signedPayment) await broadcast(services, signedPayment);
        } catch (error) {
          // The swap exists. Its screen says that the payment was not sent, and offers it again.
          if (!(error instanceof SyceeError)) throw error;
        }
        // The Wallet tab may have cached the swap as unpaid between the two requests.
        await refresh(services.queryClient, [getSwap]);
        return reply;
      }),
    );
  }

  const error = lock.error ?? lock.obstacle ?? paymentError;
  return { lock, payment, acceptance, error, canConfirm, confirmSwap };
}

export type ReserveSwap = ReturnType<typeof useReserveSwap>;
