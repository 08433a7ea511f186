import { Sheet } from '@/components/sheet/Sheet';
import { sendWords } from '@/locales/send';
import { useWords } from '@/locales/use-words';
import type { SheetProps } from '@/navigation/routes';
import { SendForm } from './components/SendForm';
import { SendReview } from './components/SendReview';
import { TokenStep } from './components/TokenStep';
import { useReviewStep } from './hooks/use-review-step';
import { useSend } from './hooks/use-send';

export function SendSheet({ params, onClose }: SheetProps<'Send'>) {
  const t = useWords(sendWords);
  const send = useSend(params, onClose);
  const review = useReviewStep(send);
  const { position } = send.intent;

  if (!position) {
    return (
      <Sheet title={t('send')} onClose={onClose} scroll={false}>
        <TokenStep send={send} />
      </Sheet>
    );
  }

  if (!review.isOpen) {
    return (
      <Sheet
        title={t('sendToken', { symbol: position.symbol })}
        onClose={onClose}
        onBack={send.recipientFixed ? undefined : () => send.change({ tokenId: undefined })}
        footer={review.openButton}
      >
        <SendForm send={send} position={position} />
      </Sheet>
    );
  }

  return (
    <Sheet {...review.sheetProps} onClose={onClose}>
      <SendReview send={send} position={position} warning={review.warning} />
    </Sheet>
  );
}
