import { cancelWithdrawal, getWithdrawal } from '@sycee/domain/api/custody';
import { getTransaction } from '@sycee/domain/api/ledger';
import { Button } from '@/components/Button';
import { ErrorNotice, Notice } from '@/components/Notice';
import { useAction, useApi } from '@/core/api/hooks';
import { activityWords } from '@/locales/activity';
import { useWords } from '@/locales/use-words';

export function WithdrawalStatus({ id }: { id: string }) {
  const t = useWords(activityWords);
  const input = { params: { id } };
  const withdrawal = useApi(getWithdrawal, input).data;
  const cancel = useAction(cancelWithdrawal, [getWithdrawal, getTransaction]);
  const waiting = withdrawal?.status === 'review' || withdrawal?.status === 'queued';
  return (
    <>
      {withdrawal?.status === 'refunded' && (
        <Notice tone="warn">{[t('refunded'), withdrawal.note].filter(Boolean).join('\n')}</Notice>
      )}
      {waiting && <Notice>{t(withdrawal.status === 'review' ? 'inReview' : 'queued')}</Notice>}
      {waiting && (
        <Button
          small
          needsConnection
          kind="secondary"
          label={t('cancelWithdrawal')}
          busy={cancel.isPending}
          onPress={() => cancel.mutate(input)}
        />
      )}
      <ErrorNotice error={cancel.error} />
    </>
  );
}
