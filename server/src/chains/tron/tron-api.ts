import { tronFromEvm } from '@sycee/domain/addresses/tron-address';
import type { TronChain } from '@sycee/domain/chains/chain';
import pLimit from 'p-limit';
import { z } from 'zod';
import { postToNode, unreachable } from '../node-http';

const CALLS_AT_ONCE = 8;

/** The node leaves out a number that is zero and a list that is empty. */
export const tronNumber = z.number().default(0);
export const tronAmount = tronNumber.transform(BigInt);
export const tronList = <Item extends z.ZodType>(item: Item) => z.array(item).default([]);
export const hexAddress = z.string().min(40).transform(tronFromEvm);

const failureSchema = z.object({ Error: z.string() });

/** java-tron's HTTP API, which reports most failures with status 200. */
export function tronApi(chain: TronChain, url: string) {
  const limit = pLimit(CALLS_AT_ONCE);
  return async <Reply>(schema: z.ZodType<Reply>, method: string, body = {}): Promise<Reply> => {
    const reply = await limit(() =>
      postToNode(chain, `${url.replace(/\/$/, '')}/wallet/${method}`, body),
    );
    const failure = failureSchema.safeParse(reply);
    if (failure.success) throw unreachable(chain, `${method}: ${failure.data.Error}`);
    return schema.parse(reply);
  };
}
export type TronApi = ReturnType<typeof tronApi>;
