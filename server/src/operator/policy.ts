import { sql } from 'kysely';
import type { z } from 'zod';
import { transact } from '../db/transact';
import type { Context } from '../runtime/context';
import { sharedCache } from '../runtime/shared-cache';
import { audit } from './audit';

/** Fees and limits that an operator changes while the server runs. Every field has a default. */
export function definePolicy<Schema extends z.ZodObject>(name: string, schema: Schema) {
  type Policy = z.output<Schema>;

  async function load({ db }: Context): Promise<Policy> {
    const row = await db
      .selectFrom('policies')
      .select('value')
      .where('name', '=', name)
      .executeTakeFirst();
    return schema.parse(row?.value ?? {});
  }
  const cache = sharedCache(`policy.${name}`, load);

  /** Changes part of the policy. Two operators who save at once lose nothing of each other's. */
  const update = (ctx: Context, operatorId: string | null, change: (current: Policy) => Policy) =>
    transact(ctx, async (tx) => {
      await sql`lock table policies in exclusive mode`.execute(tx.db);
      const policy = change(await load(tx));
      const value = JSON.stringify(policy);
      await tx.db
        .insertInto('policies')
        .values({ name, value })
        .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
        .execute();
      await audit(tx, { operatorId, action: 'policy.change', subject: name, details: policy });
      cache.invalidate(tx);
    });

  return {
    read: cache.get,
    update,
    write: (ctx: Context, operatorId: string | null, policy: Policy) =>
      update(ctx, operatorId, () => policy),
  };
}
