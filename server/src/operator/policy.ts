import type { z } from 'zod';
import { transact } from '../db/transact';
import type { Context } from '../runtime/context';
import { sharedCache } from '../runtime/shared-cache';
import { audit } from './audit';

/** Fees and limits that an operator changes while the server runs. Every field has a default. */
export function definePolicy<Schema extends z.ZodObject>(name: string, schema: Schema) {
  const cache = sharedCache(`policy.${name}`, async ({ db }) => {
    const row = await db
      .selectFrom('policies')
      .select('value')
      .where('name', '=', name)
      .executeTakeFirst();
    return schema.parse(row?.value ?? {});
  });
  return {
    read: cache.get,
    write: (ctx: Context, operatorId: string | null, policy: z.output<Schema>) =>
      transact(ctx, async (tx) => {
        const value = JSON.stringify(policy);
        await tx.db
          .insertInto('policies')
          .values({ name, value })
          .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
          .execute();
        await audit(tx, { operatorId, action: 'policy.change', subject: name, details: policy });
        cache.invalidate(tx);
      }),
  };
}
