import { type Context, perServer } from '../runtime/context';
import { sqlStateOf } from './pool';

const MAX_BATCH = 500;

interface Waiter<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

// Bad data and broken constraints are one item's fault, and certainly rolled back.
const isOneItemsFault = (error: unknown) => /^2[23]/.test(sqlStateOf(error));

/**
 * Group commit: items that arrive while one batch is in flight form the next, with no timer.
 * `run` gives a result or an error for each item, in order. Never call it inside a transaction.
 */
export function batched<Item, Result>(
  run: (ctx: Context, items: Item[]) => Promise<(Result | Error)[]>,
) {
  const queueOf = perServer(() => ({ waiting: [] as Waiter<Item, Result>[], draining: false }));

  function deliverOutcomes(batch: Waiter<Item, Result>[], outcomes: (Result | Error)[]): void {
    outcomes.forEach((outcome, index) => {
      if (outcome instanceof Error) batch[index]?.reject(outcome);
      else batch[index]?.resolve(outcome);
    });
  }

  async function settle(ctx: Context, batch: Waiter<Item, Result>[]): Promise<void> {
    try {
      const outcomes = await run(
        ctx,
        batch.map(({ item }) => item),
      );
      // Deferred, so that the database works on the next batch while these replies are written.
      setImmediate(deliverOutcomes, batch, outcomes);
    } catch (error) {
      const retryAlone = batch.length > 1 && isOneItemsFault(error);
      for (const waiter of batch) {
        if (retryAlone) await settle(ctx, [waiter]);
        else waiter.reject(error);
      }
    }
  }

  return (ctx: Context, item: Item) =>
    new Promise<Result>((resolve, reject) => {
      const queue = queueOf(ctx);
      queue.waiting.push({ item, resolve, reject });
      if (queue.draining) return;
      queue.draining = true;
      // Requests read in the same turn of the event loop join the first batch.
      setImmediate(async () => {
        while (queue.waiting.length > 0) await settle(ctx.root, queue.waiting.splice(0, MAX_BATCH));
        queue.draining = false;
      });
    });
}
