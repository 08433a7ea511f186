import type { Chain } from '@sycee/domain/chains/chain';
import { MINUTE, SECOND } from '@sycee/domain/time';
import type { Context } from '../runtime/context';
import { chainSettings } from './settings';
import type { ScanState } from './tables';
import type { ScanPosition } from './watcher';

const MAX_LAG_MS = 2 * MINUTE;
const STALL_BLOCKS = 12;

/** Undefined until the chain's node has first answered. */
export const scanStateOf = ({ db }: Context, chain: string): Promise<ScanState | undefined> =>
  db.selectFrom('chainScans').selectAll().where('chain', '=', chain).executeTakeFirst();

export async function scanStates({ db }: Context): Promise<Map<string, ScanState>> {
  const rows = await db.selectFrom('chainScans').selectAll().execute();
  return new Map(rows.map((row) => [row.chain, row]));
}

/** False if the node is down, has stopped getting blocks, or is well ahead of the scanner. */
export function isFollowing({ env, clock }: Context, chain: Chain, scan?: ScanState): boolean {
  if (!scan || scan.failing) return false;
  const since = (moment: Date) => clock.now().getTime() - moment.getTime();
  const stallMs =
    chainSettings(env).SCAN_STALL_MINUTES * MINUTE + STALL_BLOCKS * chain.blockSeconds * SECOND;
  return since(scan.caughtUpAt) < MAX_LAG_MS && since(scan.time) < stallMs;
}

/** `seen` reaches `needed` exactly when the block is final, however long the node takes to say so. */
export function confirmationsOf(
  chain: Chain,
  position: Pick<ScanPosition, 'height' | 'finalHeight'>,
  height: number,
) {
  const needed = Math.max(chain.confirmations, position.height - position.finalHeight + 1);
  const depth = Math.max(0, position.height - height + 1);
  return { seen: height <= position.finalHeight ? needed : Math.min(depth, needed - 1), needed };
}
