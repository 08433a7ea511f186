import { Timeline } from '@/components/Timeline';
import type { MoveProgress } from '@/core/convert/use-move-over';
import { convertWords } from '@/locales/convert';
import { useDates, useWords } from '@/locales/use-words';

export function Steps({ sent, deposit }: Partial<MoveProgress>) {
  const t = useWords(convertWords);
  const dates = useDates();
  const confirmations = deposit?.confirmations;
  const confirmed = deposit && deposit.waitsFor !== 'confirmations';
  const moved = sent && (sent.status === 'failed' ? 'failed' : 'done');
  return (
    <Timeline
      steps={[
        { label: t('stepMove'), state: moved ?? 'waiting', note: sent && dates.brief(sent.createdAt) },
        {
          label: t('stepConfirm'),
          state: confirmed ? 'done' : 'waiting',
          note: confirmations && t('seenOf', confirmations),
        },
        { label: t('stepQuote'), state: 'waiting' },
      ]}
    />
  );
}
