import { findUser } from '@sycee/domain/api/auth';
import { quoteWithdrawal } from '@sycee/domain/api/custody';
import { merchantError } from '@sycee/domain/api/merchant-errors';
import {
  getOrder,
  type OrderPayment,
  type RefundDestination,
  refundPayment,
} from '@sycee/domain/api/merchant-orders';
import { useState } from 'react';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { useAction } from '@/core/api/hooks';
import { fullRecipient, looksLikePublicId, parseRecipient } from '@/core/contacts/recipient';
import { formatCoins } from '@/core/merchant/amounts';
import { useServices } from '@/core/services-context';
import { useTask } from '@/core/use-task';
import { orderWords } from '@/locales/merchant-orders';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

interface RefundPlan {
  destination: RefundDestination;
  recipientLabel: string;
  /** Undefined if the refund settles in the ledger. */
  networkFee?: string;
}

export function useRefund(payment: OrderPayment, amount: string, onSent: () => void) {
  const t = useWords(orderWords);
  const { api } = useServices();
  const { go } = useNavigator();
  const { confirm } = usePinPrompt();
  const refunding = useAction(refundPayment, [getOrder]);
  const task = useTask();
  const [recipientText, setRecipientText] = useState('');
  const [enteredPlan, setEnteredPlan] = useState<RefundPlan>();
  const plan: RefundPlan | undefined = payment.payerName
    ? { destination: { kind: 'payer' }, recipientLabel: payment.payerName }
    : enteredPlan;

  async function buildPlan(): Promise<RefundPlan> {
    const recipient = parseRecipient(recipientText);
    if (looksLikePublicId(recipient)) {
      const { displayName } = await api.call(findUser, { params: { publicId: recipient } });
      return {
        destination: { kind: 'account', publicId: recipient },
        recipientLabel: `${displayName} · ${fullRecipient(recipient)}`,
      };
    }
    if (recipient === payment.sender) throw merchantError('refund_to_sender');
    const body = { asset: payment.asset, chain: payment.chain ?? '', to: recipient };
    const { route, fee, feeSymbol } = await api.call(quoteWithdrawal, { body });
    return {
      destination: { kind: 'address', address: recipient, maxFee: fee },
      recipientLabel: fullRecipient(recipient),
      networkFee: route === 'chain' ? formatCoins(fee, feeSymbol) : undefined,
    };
  }

  async function sendRefund({ destination, recipientLabel }: RefundPlan): Promise<void> {
    const summary = t('refundSummary', {
      amount: formatCoins(amount, payment.symbol),
      recipient: recipientLabel,
    });
    const input = { params: { id: payment.id }, body: { destination } };
    const reply = await confirm(summary, () => refunding.mutateAsync(input));
    if (!reply) return;
    onSent();
    go('Transaction', { id: reply.transactionId });
  }

  return {
    task,
    plan,
    recipientText,
    changeRecipient(text: string) {
      task.clearError();
      setEnteredPlan(undefined);
      setRecipientText(text);
    },
    reviewRefund: () => task.run(async () => setEnteredPlan(await buildPlan())),
    confirmRefund: () => plan && task.run(() => sendRefund(plan)),
  };
}
