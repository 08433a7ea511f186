import { getSwap, type SwapDetail, swapError } from '@sycee/domain/api/swaps';
import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { SwapReview } from '@/components/swap/SwapReview';
import { useSwapText } from '@/components/swap/use-swap-text';
import { refresh } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { needsPayment } from '@/core/swaps/status';
import { type PlannedPayment, usePaymentPlan } from '@/core/swaps/use-payment-plan';
import { useSignAndSend } from '@/core/wallet/use-sign-and-send';
import { swapWords } from '@/locales/swap';
import { useWords } from '@/locales/use-words';

/** Resumes a swap that was accepted and never paid. */
export function PaymentSheet({ swap, onClose }: { swap: SwapDetail; onClose(): void }) {
  const t = useWords(swapWords);
  const { api, queryClient } = useServices();
  const { summarizeSwap } = useSwapText();
  const signer = useSignAndSend();
  const { payment, error: planError } = usePaymentPlan(swap);

  async function sendPayment({ accountId, chain, plan, terms }: PlannedPayment): Promise<void> {
    // Another device may have paid or cancelled since this screen last polled.
    const latest = await api.call(getSwap, { params: { id: swap.id } });
    if (!needsPayment(latest)) throw swapError('swap_not_payable');
    await signer.send({ accountId, chain, plan, summary: summarizeSwap(terms) });
  }

  const sending = useMutation({
    mutationFn: sendPayment,
    onSettled: () => refresh(queryClient, [getSwap]),
  });
  const footer = (
    <>
      <ErrorNotice error={sending.error ?? planError} />
      <Button
        needsConnection
        label={t('confirmSwap')}
        disabled={!payment}
        busy={sending.isPending}
        onPress={() => payment && sending.mutate(payment)}
      />
    </>
  );
  return (
    <Sheet title={t('review')} onClose={onClose} footer={footer}>
      <SwapReview terms={payment?.terms ?? swap} payment={payment} />
    </Sheet>
  );
}
