import { type Speed, speeds } from '@sycee/domain/evm/facts';
import { type FeeRates, TARGET_BLOCKS } from '@sycee/domain/utxo/facts';
import { z } from 'zod';
import type { CoreRpc } from './core-rpc';
import { coreAmount } from './core-transaction';

/** What most peers ask in order to relay, even where this node asks less. */
const COMMON_RELAY_RATE = 1000;
/** Multiples of the lowest rate, for a node that has seen too few blocks to estimate. */
const WITHOUT_ESTIMATE: Record<Speed, number> = { slow: 1, normal: 2, fast: 4 };

const rate = coreAmount.transform(Number);
const estimateSchema = z.object({ feerate: rate.optional() });
const mempoolSchema = z.object({ mempoolminfee: rate });

export async function readFeeRates(rpc: CoreRpc): Promise<FeeRates> {
  const targets = speeds.map((speed) => [TARGET_BLOCKS[speed]]);
  const [estimates, mempool] = await Promise.all([
    rpc.each(estimateSchema, 'estimatesmartfee', targets),
    rpc.call(mempoolSchema, 'getmempoolinfo'),
  ]);
  const lowest = Math.max(COMMON_RELAY_RATE, mempool.mempoolminfee);
  const estimate = (speed: Speed) =>
    estimates[speeds.indexOf(speed)]?.feerate ?? lowest * WITHOUT_ESTIMATE[speed];
  const slow = Math.max(lowest, estimate('slow'));
  const normal = Math.max(slow, estimate('normal'));
  return { slow, normal, fast: Math.max(normal, estimate('fast')) };
}
