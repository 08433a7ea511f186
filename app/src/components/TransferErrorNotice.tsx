import { isUnanswered } from '@/core/api/client';
import { sendWords } from '@/locales/send';
import { useWords } from '@/locales/use-words';
import { ErrorNotice, Notice } from './Notice';

/** The failure of a request that moves money. Without a reply, it may have taken effect. */
export function TransferErrorNotice({ error }: { error: unknown }) {
  const t = useWords(sendWords);
  if (isUnanswered(error)) return <Notice tone="warn">{t('noAnswer')}</Notice>;
  return <ErrorNotice error={error} />;
}
