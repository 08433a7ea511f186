import type { DexSubmission } from '@/core/dex/use-dex-submission';
import { dexWords } from '@/locales/dex';
import { useWords } from '@/locales/use-words';
import { Button } from '../Button';
import { ErrorNotice, Notice } from '../Notice';

interface SubmitFooterProps {
  submission: DexSubmission;
  label: string;
  /** Shown in place of the submission's error. It disables the button. */
  blockingError?: unknown;
  onPress(): unknown;
}

export function SubmitFooter({ submission, label, blockingError, onPress }: SubmitFooterProps) {
  const t = useWords(dexWords);
  const { isUnanswered, isBusy, error } = submission;
  return (
    <>
      {isUnanswered ? (
        <Notice tone="warn">{t('noAnswer')}</Notice>
      ) : (
        <ErrorNotice error={blockingError ?? error} />
      )}
      <Button
        needsConnection
        label={isUnanswered ? t('retry') : label}
        busy={isBusy}
        disabled={Boolean(blockingError) && !isUnanswered}
        onPress={onPress}
      />
    </>
  );
}
