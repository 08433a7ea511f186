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
  /** Closes the sheet, once its terms are outdated. */
  onClose(): void;
}

export function SubmitFooter({
  submission,
  label,
  blockingError,
  onPress,
  onClose,
}: SubmitFooterProps) {
  const t = useWords(dexWords);
  const { isUnanswered, isOutdated, isBusy, error } = submission;
  if (isUnanswered) {
    return (
      <>
        <Notice tone="warn">{t('noAnswer')}</Notice>
        <Button needsConnection label={t('retry')} busy={isBusy} onPress={onPress} />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={blockingError ?? error} />
      {isOutdated ? (
        <Button label={t('getNewQuote')} onPress={onClose} />
      ) : (
        <Button
          needsConnection
          label={label}
          busy={isBusy}
          disabled={Boolean(blockingError)}
          onPress={onPress}
        />
      )}
    </>
  );
}
