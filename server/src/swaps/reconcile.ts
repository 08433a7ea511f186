import { sql } from 'kysely';
import { checkHolds } from '../ledger/reconcile';
import type { Context } from '../runtime/context';
import type { Finding } from '../runtime/feature';
import { SWAP_PURPOSE } from './records';

/** Only a swap that awaits payment holds anything: its reserved output and the input received. */
export const checkSwapHolds = (ctx: Context): Promise<Finding[]> =>
  checkHolds(
    ctx,
    SWAP_PURPOSE,
    sql`
      select id, held.asset, held.amount
      from swaps, lateral (values
        (to_asset, amount_out + fee + network_fee),
        (from_asset, amount_received)) as held (asset, amount)
      where status = 'awaiting_payment'`,
  );
