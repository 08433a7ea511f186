import { getBalances } from '@sycee/domain/api/ledger';
import { getCheckout } from '@sycee/domain/api/merchant-checkout';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { isUnanswered } from '@/core/api/client';
import { refresh, useApi } from '@/core/api/hooks';
import { formatCoins } from '@/core/merchant/amounts';
import { useServices } from '@/core/services-context';
import { useTask } from '@/core/use-task';
import { orderWords } from '@/locales/merchant-orders';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

interface PaymentTerms {
  storeName: string;
  asset: string;
  symbol: string;
  amount: string;
}

export type BalancePayment = ReturnType<typeof useBalancePayment>;

function isLessThan(left: string, right: string): boolean {
  const places = Math.max(...[left, right].map((text) => text.split('.')[1]?.length ?? 0));
  return parseAmount(left, places) < parseAmount(right, places);
}

/** Asks for the PIN, runs `sendRequest`, and replaces the screen with the receipt. */
export function useBalancePayment(
  terms: PaymentTerms,
  sendRequest: () => Promise<{ transactionId: string }>,
) {
  const t = useWords(orderWords);
  const { queryClient } = useServices();
  const { replace } = useNavigator();
  const { confirm } = usePinPrompt();
  const task = useTask();
  const balances = useApi(getBalances, undefined, { keep: true }).data;
  const balance =
    balances && (balances.find(({ tokenId }) => tokenId === terms.asset)?.amount ?? '0');
  const figure = formatCoins(terms.amount, terms.symbol);
  // After a lost reply the balance may already be debited, and the retry must stay possible.
  const isRetry = isUnanswered(task.error);

  async function sendPayment(): Promise<void> {
    try {
      const reply = await confirm(
        t('paySummary', { amount: figure, store: terms.storeName }),
        sendRequest,
      );
      if (reply) replace('Transaction', { id: reply.transactionId });
    } finally {
      refresh(queryClient, [getBalances, getCheckout]);
    }
  }

  return {
    ...terms,
    figure,
    balance,
    isRetry,
    isBalanceTooLow:
      !isRetry && !task.busy && balance !== undefined && isLessThan(balance, terms.amount),
    error: task.error,
    clearError: task.clearError,
    confirmPayment: () => task.run(sendPayment),
  };
}
