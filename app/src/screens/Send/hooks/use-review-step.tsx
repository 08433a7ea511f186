import { useState } from 'react';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { SwitchRow } from '@/components/ListRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { sendWords } from '@/locales/send';
import { useWords } from '@/locales/use-words';
import type { SendState } from './use-send';
import { useWarning } from './use-warning';

/** State and controls of the review step. The caller renders the `Sheet`, so it is not remounted. */
export function useReviewStep(send: SendState) {
  const t = useWords(sendWords);
  const { checking, warning } = useWarning(send.draft, send.intent);
  const [isOpen, setOpen] = useState(false);
  const [isAcknowledged, setAcknowledged] = useState(false);
  const { offer, sending, unanswered } = send;
  const needsAcknowledgement = warning?.tone === 'down';

  function returnToForm() {
    sending.reset();
    setAcknowledged(false);
    setOpen(false);
  }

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
        disabled={!offer || checking || (needsAcknowledgement && !isAcknowledged)}
        busy={sending.isPending}
        onPress={() => offer && sending.mutate(offer)}
      />
    </>
  );

  return {
    isOpen,
    sheetProps: { title: t('review'), onBack: send.frozen ? undefined : returnToForm, footer },
    openButton: (
      <Button
        needsConnection
        label={t('reviewAndConfirm')}
        disabled={!offer}
        busy={send.pricing}
        onPress={() => setOpen(true)}
      />
    ),
    warning: warning && (
      <>
        <Notice tone={warning.tone}>{warning.text}</Notice>
        {needsAcknowledgement && (
          <Section>
            <SwitchRow title={t('understood')} on={isAcknowledged} onChange={setAcknowledged} />
          </Section>
        )}
      </>
    ),
  };
}
