import { ITEM_PREFIX, type Item, itemOf } from '@sycee/domain/money/item-asset';
import { nodesOf } from '../chains/chain-nodes';
import type { EvmNode } from '../chains/evm/evm-node';
import type { Context } from '../runtime/context';
import type { Finding } from '../runtime/feature';

const OWNER_OF = 'function ownerOf(uint256) view returns (address)';

export async function readItemOwners(node: EvmNode, items: Omit<Item, 'chain'>[], height?: number) {
  const reads = items.map(({ contract, itemId }) => {
    return { to: contract, signature: OWNER_OF, args: [itemId] };
  });
  return (await node.read(reads, height)).map((answer): string | undefined => answer?.[0]);
}

/** Anyone can make a collection that takes its items back, so this informs and never fails. */
export async function countItems(ctx: Context): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const node of nodesOf(ctx, 'evm')) {
    const pockets = await ctx.db
      .selectFrom('custodyPockets')
      .select(['address', 'asset'])
      .where('chain', '=', node.chain.key)
      .where('asset', '^@', ITEM_PREFIX)
      .where('amount', '>', 0n)
      .execute();
    if (pockets.length === 0) continue;
    const items = pockets.flatMap(({ asset }) => itemOf(asset) ?? []);
    const held = await readItemOwners(node, items).then(
      (owners) => pockets.filter(({ address }, index) => owners[index] === address).length,
      () => 'an unknown number',
    );
    const text = `ERC-721 items: ${node.chain.name} holds ${held} of ${pockets.length} booked`;
    findings.push({ ok: true, text });
  }
  return findings;
}
