import { type DexOrder, getDexOrder, listDexOrders, requestDexCancel } from '@sycee/domain/api/dex';
import { prepareCancellation } from '@sycee/domain/dex/limit-order';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { useMemo } from 'react';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { useAction } from '@/core/api/hooks';
import { useAccountFacts } from '@/core/dex/account-facts';
import { signCancellation } from '@/core/dex/submissions';
import { useDexChain } from '@/core/dex/use-dex-chain';
import { useDexSubmission } from '@/core/dex/use-dex-submission';
import { dexWords } from '@/locales/dex';
import { useWords } from '@/locales/use-words';
import { Button } from '../Button';
import { CoinLogo } from '../CoinLogo';
import { Hero } from '../Hero';
import { ErrorNotice, Notice } from '../Notice';
import { Sheet } from '../sheet/Sheet';
import { Loaded } from '../states';
import { FeeBreakdown } from './FeeDetails';
import { SubmitFooter } from './SubmitFooter';
import { useOrderText } from './use-order-text';

/** `order` must belong to the active account. */
export function CancelOrderSheet({ order, onClose }: { order: DexOrder; onClose(): void }) {
  const t = useWords(dexWords);
  const text = useOrderText(order);
  const account = useActiveAccount();
  const chain = useDexChain(order.chain);
  const factsQuery = useAccountFacts(account, order.chain);
  const submission = useDexSubmission(account, onClose);
  const cancelRequest = useAction(requestDexCancel, [listDexOrders, getDexOrder]);

  const facts = factsQuery.data;
  const maker = account.keys.evm;
  const result = useMemo(
    () => chain && facts && orRefusal(() => prepareCancellation(order, { chain, maker, facts })),
    [order, chain, maker, facts],
  );
  const cancellation = result instanceof SyceeError ? undefined : result;
  const error = result instanceof SyceeError ? result : factsQuery.error;
  const isBlocked = Boolean(error || cancellation?.fundsError);
  const summary = t('cancelSummary', { order: text.terms });

  const footer = (
    <>
      {cancellation && (
        <SubmitFooter
          submission={submission}
          onClose={onClose}
          label={t('cancelOrder')}
          blockingError={cancellation.fundsError}
          onPress={() =>
            submission.start(summary, (context) =>
              signCancellation(context, cancellation, order.id),
            )
          }
        />
      )}
      <ErrorNotice error={cancelRequest.error} />
      {isBlocked && !order.cancelling && (
        <Button
          needsConnection
          kind="secondary"
          label={t('stopFilling')}
          busy={cancelRequest.isPending}
          onPress={() => cancelRequest.mutate({ params: { id: order.id } }, { onSuccess: onClose })}
        />
      )}
    </>
  );
  return (
    <Sheet title={t('cancelOrder')} onClose={onClose} footer={footer}>
      <Hero
        picture={<CoinLogo {...text.logo} size={56} />}
        figure={text.title}
        caption={text.terms}
      />
      <Loaded from={{ data: cancellation, error, refetch: factsQuery.refetch }}>
        {(cost) => <FeeBreakdown cost={cost} paidToken={order.from} />}
      </Loaded>
      <Notice>{t('cancelExplanation')}</Notice>
    </Sheet>
  );
}
