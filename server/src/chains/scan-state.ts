import type { Chain } from '@sycee/domain/chains/chain';
import type { Context } from '../runtime/context';
import type { ScanState } from './tables';
import type { ScanPosition } from './watcher';

/** Undefined until the chain's node has first answered. */
export const scanStateOf = ({ db }: Context, chain: string): Promise<ScanState | undefined> =>
  db.selectFrom('chainScans').selectAll().where('chain', '=', chain).executeTakeFirst();

export async function scanStates({ db }: Context): Promise<Map<string, ScanState>> {
  const rows = await db.selectFrom('chainScans').selectAll().execute();
  return new Map(rows.map((row) => [row.chain, row]));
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
