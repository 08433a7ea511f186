import { type DexOrder, getDexOrder, listDexOrders } from '@sycee/domain/api/dex';
import { useState } from 'react';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import type { Account } from '../accounts/use-accounts';
import { isUnanswered } from '../api/client';
import { refresh } from '../api/hooks';
import { useServices } from '../services-context';
import { useTask } from '../use-task';
import type { SigningContext, Submit } from './submissions';

export type DexSubmission = ReturnType<typeof useDexSubmission>;

/** Runs PIN prompt, signing and submission. After a lost reply, `start` resends without signing. */
export function useDexSubmission(account: Account, onSubmitted: (order: DexOrder) => void) {
  const services = useServices();
  const { confirm } = usePinPrompt();
  const task = useTask();
  const [unanswered, setUnanswered] = useState<{ submit: Submit }>();

  async function runSubmit(submit: Submit): Promise<DexOrder> {
    try {
      const order = await submit();
      setUnanswered(undefined);
      return order;
    } catch (error) {
      setUnanswered(isUnanswered(error) ? { submit } : undefined);
      throw error;
    }
  }

  const start = (summary: string, sign: (context: SigningContext) => Promise<Submit>) =>
    task.run(async () => {
      const order = unanswered
        ? await runSubmit(unanswered.submit)
        : await confirm(summary, async (vault) => {
            const privateKeyAt = await vault.privateKeys(account.id);
            return runSubmit(await sign({ services, account, privateKeyAt, summary }));
          });
      if (!order) return;
      refresh(services.queryClient, [listDexOrders, getDexOrder]);
      onSubmitted(order);
    });

  return { start, isBusy: task.busy, error: task.error, isUnanswered: unanswered !== undefined };
}
