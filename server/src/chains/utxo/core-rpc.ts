import type { UtxoChain } from '@sycee/domain/chains/chain';
import { z } from 'zod';
import { postToNode, unreachable } from '../node-http';

/** From Core's rpc/protocol.h. */
export const CORE_CODES = {
  notFound: -5,
  invalidParameter: -8,
  undecodable: -22,
  missingInputs: -25,
  rejected: -26,
  alreadyMined: -27,
  warmingUp: -28,
};

export class CoreError extends Error {
  readonly code: number;

  constructor(code: number, message: string) {
    super(message);
    this.code = code;
  }
}

const repliesSchema = z.array(
  z.object({
    id: z.number(),
    result: z.unknown().optional(),
    error: z.object({ code: z.number(), message: z.string() }).nullish(),
  }),
);

const BATCH_SIZE = 200;

/** Every call goes as a batch, for which Core answers HTTP 200 even when the call fails. */
export function coreRpc(chain: UtxoChain, url: string) {
  async function send(method: string, calls: unknown[][], timeout?: number) {
    const results: unknown[] = [];
    for (let from = 0; from < calls.length; from += BATCH_SIZE) {
      const batch = calls
        .slice(from, from + BATCH_SIZE)
        .map((params, id) => ({ id, method, params }));
      const replies = repliesSchema
        .length(batch.length)
        .parse(await postToNode(chain, url, batch, timeout));
      for (const { id, result, error } of replies) {
        if (error?.code === CORE_CODES.warmingUp) throw unreachable(chain, error.message);
        results[from + id] = error ? new CoreError(error.code, error.message) : result;
      }
    }
    return results;
  }

  function read<Result>(schema: z.ZodType<Result>, result: unknown): Result {
    if (result instanceof CoreError) throw result;
    return schema.parse(result);
  }

  return {
    async call<Result>(
      schema: z.ZodType<Result>,
      method: string,
      params: unknown[] = [],
      timeout?: number,
    ): Promise<Result> {
      return read(schema, (await send(method, [params], timeout))[0]);
    },

    /** One method many times, with null for whatever the node does not have. */
    async each<Result>(schema: z.ZodType<Result>, method: string, calls: unknown[][]) {
      return (await send(method, calls)).map((result) =>
        result instanceof CoreError && result.code === CORE_CODES.notFound
          ? null
          : read(schema.nullable(), result),
      );
    },
  };
}
export type CoreRpc = ReturnType<typeof coreRpc>;
