import type { WalletTransaction } from '@sycee/domain/api/wallets';
import { useRef } from 'react';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { isUnanswered } from '../api/client';
import { useServices } from '../services-context';
import { broadcast, type SignedSend } from './broadcast';
import { type Plan, signPlan } from './send-plan';

type Order = Omit<SignedSend, 'hash' | 'signed'> & { plan: Plan };

/** PIN, signature, broadcast. After a lost reply, `send` resends the same bytes and signs nothing. */
export function useSignAndSend() {
  const services = useServices();
  const { confirm } = usePinPrompt();
  const unanswered = useRef<SignedSend>(undefined);

  async function deliver(send: SignedSend): Promise<WalletTransaction> {
    unanswered.current = undefined;
    return broadcast(services, send).catch((error) => {
      if (isUnanswered(error)) unanswered.current = send;
      throw error;
    });
  }

  return {
    isUnanswered: () => unanswered.current !== undefined,
    /** Undefined if the user backs out at the PIN. */
    send: ({ plan, ...rest }: Order) =>
      unanswered.current
        ? deliver(unanswered.current)
        : confirm(rest.summary, async (keys) =>
            deliver({ ...rest, ...signPlan(plan, await keys.privateKeys(rest.accountId)) }),
          ),
  };
}
