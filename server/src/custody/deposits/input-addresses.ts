import type { DepositRow } from '../tables';
import type { Treasury } from '../treasury';

/** Adds the addresses of Taproot inputs, which only the node knows, to mined UTXO deposits. */
export async function completeInputAddresses({ ctx, node }: Treasury, deposits: DepositRow[]) {
  if (node.family !== 'utxo') return;
  for (const { id, chain, txHash, height, inputAddresses } of deposits) {
    if (height === null) continue;
    const { addresses, unresolvedCount } = await node.readInputAddresses(txHash, height);
    if (unresolvedCount > 0) {
      const fields = { chain, txHash, unresolvedCount };
      ctx.log.warn(fields, 'Taproot inputs were not screened: the node needs txindex=1');
    }
    if (addresses.every((address) => inputAddresses.includes(address))) continue;
    await ctx.db
      .updateTable('custodyDeposits')
      .set({ inputAddresses: [...new Set([...inputAddresses, ...addresses])] })
      .where('id', '=', id)
      .where('status', '=', 'seen')
      .execute();
  }
}
