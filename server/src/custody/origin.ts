import { sql } from 'kysely';
import { assetSettings } from '../assets/settings';
import { scanStateOf } from '../chains/scan-state';
import { transact } from '../db/transact';
import { type Context, fromNow, perServer } from '../runtime/context';
import { SettingsError } from '../runtime/settings';
import { raiseIncident } from './incidents';
import { custodyXpub } from './keys';
import type { Treasury } from './treasury';

// A dump loaded anywhere gives the table a new id; a recovery or a promoted replica, a new timeline.
const THIS_DATABASE = sql<string>`concat_ws('/',
  (select system_identifier from pg_control_system()),
  left(pg_walfile_name(pg_current_wal_lsn()), 8),
  (select oid from pg_database where datname = current_database()),
  'custody_origin'::regclass::oid)`;

/** The scanner would move on without custody, and the deposits in those blocks would be lost. */
export async function refuseDroppedChains(ctx: Context): Promise<void> {
  const origin = await ctx.db.selectFrom('custodyOrigin').select('chains').executeTakeFirst();
  const { CUSTODY_CHAINS } = assetSettings(ctx.env);
  const dropped = ctx.chains.enabled
    .map(({ chain }) => chain.key)
    .find((key) => origin?.chains.includes(key) && !CUSTODY_CHAINS.includes(key));
  if (dropped) {
    throw new SettingsError(
      `The setting CUSTODY_CHAINS lacks ${dropped}, where users have deposit addresses. Add it, or take away its node.`,
    );
  }
}

/** A database keeps the custody key that it started with, since its addresses come from that. */
export async function claimDatabase(ctx: Context): Promise<void> {
  const xpub = custodyXpub(ctx);
  const claimed = await ctx.db
    .insertInto('custodyOrigin')
    .values({ xpub, chains: assetSettings(ctx.env).CUSTODY_CHAINS, database: THIS_DATABASE })
    .onConflict((conflict) =>
      conflict
        .constraint('custody_origin_pkey')
        .doUpdateSet({
          chains: sql`array(select distinct unnest(custody_origin.chains || excluded.chains))`,
        })
        .where('custodyOrigin.xpub', '=', xpub),
    )
    .returning('xpub')
    .executeTakeFirst();
  if (!claimed) {
    throw new SettingsError(
      'The setting CUSTODY_SECRET or CUSTODY_XPUB is not the one that this database was set up with.',
    );
  }
}

/** Whether the data now lies elsewhere than where it was written, which stops every withdrawal. */
export const noticeRestore = (ctx: Context) =>
  transact(ctx, async (tx) => {
    const moved = await tx.db
      .updateTable('custodyOrigin')
      .set({ database: THIS_DATABASE })
      .where('database', '<>', THIS_DATABASE)
      .returning('database')
      .executeTakeFirst();
    if (moved) await raiseIncident(tx, { key: moved.database, kind: 'restored', asset: null });
    return moved !== undefined;
  });

/** A disk snapshot that was put back leaves no trace, so every start is treated as if it were one. */
export const startOf = perServer(({ clock }) => ({
  at: clock.now(),
  /** By chain and wait: the height that the scanner has to reach, or that it has. */
  goals: new Map<string, number | 'reached'>(),
}));

async function hasCaughtUp({ ctx, chain, node, rail }: Treasury, afterMs: number) {
  const { at, goals } = startOf(ctx);
  if (at > fromNow(ctx, -afterMs)) return false;
  const key = `${chain.key} ${afterMs}`;
  const goal = goals.get(key) ?? (await node.head()).height;
  if (goal === 'reached') return true;
  goals.set(key, goal);
  const scanned = (await scanStateOf(ctx, chain.key))?.height ?? -1;
  if (scanned < goal || !(await rail.isQuiet(scanned))) return false;
  goals.set(key, 'reached');
  return true;
}

/**
 * Nothing is signed until the scanner has seen all that was sent before this process started.
 * Null while that is not so; then the time from which on withdrawals cannot have been paid already.
 */
export async function safeToSignSince(treasury: Treasury): Promise<Date | null> {
  if (!(await hasCaughtUp(treasury, 0))) return null;
  const seesAll = await hasCaughtUp(treasury, treasury.rail.blindMs);
  return seesAll ? new Date(0) : startOf(treasury.ctx).at;
}
