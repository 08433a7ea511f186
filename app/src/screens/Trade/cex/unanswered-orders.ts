import { SyceeError } from '@sycee/domain/errors';
import { settlesKey } from '@/core/api/client';
import type { OrderDraft } from '../venue';
import type { PricedOrder } from './evaluate-draft';

/**
 * Orders that were sent and got no final reply, by draft. A market order's guard price follows the
 * market, so pricing its draft again would change the request body and with it the idempotency key.
 */
export function createUnansweredOrders() {
  const ordersByDraft = new Map<string, PricedOrder>();
  return {
    findOrder: (draft: OrderDraft) => ordersByDraft.get(JSON.stringify(draft)),

    async trackRequest<Reply>(draft: OrderDraft, order: PricedOrder, request: Promise<Reply>) {
      const key = JSON.stringify(draft);
      ordersByDraft.set(key, order);
      try {
        const reply = await request;
        ordersByDraft.delete(key);
        return reply;
      } catch (error) {
        if (error instanceof SyceeError && settlesKey(error.status)) ordersByDraft.delete(key);
        throw error;
      }
    },
  };
}
