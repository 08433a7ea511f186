import { useState } from 'react';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { SwitchRow } from '@/components/ListRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { sendWords } from '@/locales/send';
import { useWords } from '@/locales/use-words';
import type { SheetProps } from '@/navigation/routes';
import { SendForm } from './components/SendForm';
import { SendReview } from './components/SendReview';
import { TokenStep } from './components/TokenStep';
import { useSend } from './hooks/use-send';
import { useWarning } from './hooks/use-warning';

export function SendSheet({ params, onClose }: SheetProps<'Send'>) {
  const t = useWords(sendWords);
  const send = useSend(params, onClose);
  const { checking, warning } = useWarning(send.draft, send.intent);
  const [reviewing, setReviewing] = useState(false);
  const [checked, setChecked] = useState(false);
  const { offer, sending, unanswered } = send;
  const { position } = send.intent;

  if (!position) {
    return (
      <Sheet title={t('send')} onClose={onClose} scroll={false}>
        <TokenStep send={send} />
      </Sheet>
    );
  }

  if (!reviewing) {
    return (
      <Sheet
        title={t('sendToken', { symbol: position.symbol })}
        onClose={onClose}
        onBack={send.recipientFixed ? undefined : () => send.change({ tokenId: undefined })}
        footer={
          <Button
            needsConnection
            label={t('reviewAndConfirm')}
            disabled={!offer}
            busy={send.pricing}
            onPress={() => setReviewing(true)}
          />
        }
      >
        <SendForm send={send} position={position} />
      </Sheet>
    );
  }

  function edit() {
    sending.reset();
    setChecked(false);
    setReviewing(false);
  }
  const dangerous = warning?.tone === 'down';
  const caution = warning && (
    <>
      <Notice tone={warning.tone}>{warning.text}</Notice>
      {dangerous && (
        <Section>
          <SwitchRow title={t('understood')} on={checked} onChange={setChecked} />
        </Section>
      )}
    </>
  );
  const footer = (
    <>
      {sending.data === 'outdated' && <Notice tone="warn">{t('feeMoved')}</Notice>}
      {unanswered ? (
        <Notice tone="warn">{t('noAnswer')}</Notice>
      ) : (
        <ErrorNotice error={sending.error ?? send.amountError} />
      )}
      <Button
        needsConnection
        label={t(unanswered ? 'retry' : 'confirm')}
        disabled={!offer || checking || (dangerous && !checked)}
        busy={sending.isPending}
        onPress={() => offer && sending.mutate(offer)}
      />
    </>
  );
  return (
    <Sheet
      title={t('review')}
      onClose={onClose}
      onBack={send.frozen ? undefined : edit}
      footer={footer}
    >
      <SendReview send={send} position={position} warning={caution} />
    </Sheet>
  );
}
