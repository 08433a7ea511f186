import {
  type DexOrder,
  getDexOrder,
  getOrderFacts,
  listDexOrders,
  quoteDex,
} from '@sycee/domain/api/dex';
import { hasCode } from '@sycee/domain/errors';
import { useState } from 'react';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import type { Account } from '../accounts/use-accounts';
import { isUnanswered } from '../api/client';
import { refresh } from '../api/hooks';
import { useServices } from '../services-context';
import { useTask } from '../use-task';
import type { SigningContext, Submit } from './submissions';

export type DexSubmission = ReturnType<typeof useDexSubmission>;
type Sign = (context: SigningContext) => Promise<Submit>;

const isOutdatedError = (error: unknown): boolean =>
  hasCode(error, 'dex_price_changed', 'dex_fee_changed');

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

  async function signAndSubmit(summary: string, sign: Sign): Promise<DexOrder | undefined> {
    try {
      return await confirm(summary, async (vault) => {
        const privateKeyAt = await vault.privateKeys(account.id);
        return runSubmit(await sign({ services, account, privateKeyAt, summary }));
      });
    } catch (error) {
      if (isOutdatedError(error)) refresh(services.queryClient, [quoteDex, getOrderFacts]);
      throw error;
    }
  }

  const start = (summary: string, sign: Sign) =>
    task.run(async () => {
      const order = await (unanswered
        ? runSubmit(unanswered.submit)
        : signAndSubmit(summary, sign));
      if (!order) return;
      refresh(services.queryClient, [listDexOrders, getDexOrder]);
      onSubmitted(order);
    });

  return {
    start,
    error: task.error,
    isBusy: task.busy,
    isUnanswered: unanswered !== undefined,
    isOutdated: isOutdatedError(task.error),
  };
}
