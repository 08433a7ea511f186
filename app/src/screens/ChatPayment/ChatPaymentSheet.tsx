import { useState } from 'react';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { Sheet } from '@/components/sheet/Sheet';
import { Loaded } from '@/components/states';
import { useSay } from '@/components/Toasts';
import type { ChatEngine } from '@/core/chat/engine';
import { useChatAction } from '@/core/chat/use-chat';
import { chatWords } from '@/locales/chat';
import { chatMoneyWords } from '@/locales/chat-money';
import { useWords } from '@/locales/use-words';
import type { SheetProps } from '@/navigation/routes';
import { PaymentFields } from './components/PaymentFields';
import { figureOf, PaymentReview } from './components/PaymentReview';
import { type Payment, usePaymentForm } from './hooks/use-payment-form';

function pay(
  engine: ChatEngine,
  { kind, chat, recipient, coin, amount, count, split, note }: Payment,
) {
  const money = { asset: coin.id, amount };
  return kind === 'transfer' && recipient
    ? engine.sendTransfer(chat.id, { ...money, recipientId: recipient.id }, note)
    : engine.sendPacket(chat.id, { ...money, count, split }, note);
}

/** Form, review, PIN. The card in the conversation is the receipt. */
export function ChatPaymentSheet({ params, onClose }: SheetProps<'ChatPayment'>) {
  const t = useWords(chatMoneyWords);
  const title = useWords(chatWords)(params.kind);
  const say = useSay();
  const { confirm } = usePinPrompt();
  const form = usePaymentForm(params);
  const [reviewed, setReviewed] = useState<Payment>();

  const paying = useChatAction(async (engine, payment: Payment) => {
    const summary = t(payment.kind === 'transfer' ? 'confirmTransfer' : 'confirmPacket', {
      amount: figureOf(payment),
      name: payment.recipient?.displayName ?? payment.chat.name,
    });
    const paid = await confirm(summary, () => pay(engine, payment));
    if (paid?.paidBefore) say(t('alreadyDone'));
    if (paid) onClose();
  });
  function edit(): void {
    paying.reset();
    setReviewed(undefined);
  }

  if (!reviewed) {
    const next = (
      <Button
        label={t('review')}
        needsConnection
        disabled={!form.payment}
        onPress={() => setReviewed(form.payment)}
      />
    );
    return (
      <Sheet title={title} onClose={onClose} footer={form.coin && next}>
        <Loaded from={form.coins}>{() => <PaymentFields form={form} />}</Loaded>
      </Sheet>
    );
  }
  const footer = (
    <>
      <ErrorNotice error={paying.error} />
      <Button
        label={t('confirm')}
        needsConnection
        busy={paying.isPending}
        onPress={() => paying.mutate(reviewed)}
      />
    </>
  );
  return (
    <Sheet title={t('review')} onBack={edit} onClose={onClose} footer={footer}>
      <PaymentReview payment={reviewed} />
    </Sheet>
  );
}
