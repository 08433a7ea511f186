import type { Swap, SwapTermsView, SwapToken } from '@sycee/domain/api/swaps';
import { formatExact } from '@/core/format/numbers';
import { useChainName } from '@/core/wallet/use-chains';
import { swapWords } from '@/locales/swap';
import { useWords } from '@/locales/use-words';

export const STATUS_TONES = {
  pending: 'warn',
  refunding: 'warn',
  completed: 'up',
  failed: 'down',
  cancelled: 'muted',
} as const;
export type StatusKey = keyof typeof STATUS_TONES;

export function getStatusKey({ status, failure }: Swap): StatusKey {
  if (status === 'awaiting_payment' || status === 'paying_out') return 'pending';
  return failure === 'cancelled' ? failure : status;
}

export const formatTokenAmount = (
  amount: string,
  token: { symbol: string },
  format = formatExact,
) => `${format(amount)} ${token.symbol}`;

export function useSwapText() {
  const t = useWords(swapWords);
  const getChainName = useChainName();

  /** `100 USDT on Ethereum` */
  function describeAmount(value: string, token: SwapToken): string {
    const amount = formatTokenAmount(value, token);
    return token.chain ? t('amountOnChain', { amount, chain: getChainName(token.chain) }) : amount;
  }

  const summarizeSwap = ({ from, to, amountIn, amountOut }: SwapTermsView) =>
    t('pinSummary', {
      input: describeAmount(amountIn, from),
      output: describeAmount(amountOut, to),
    });

  return { describeAmount, summarizeSwap };
}
