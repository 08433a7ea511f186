import { greatest, least, sum } from '@sycee/domain/money/units';
import {
  type ChainNetworks,
  type Network,
  toChainUnits,
  toLedgerUnits,
} from '../../assets/networks';
import type { NodeOf } from '../../chains/chain-nodes';
import type { Context } from '../../runtime/context';
import { readItemOwners } from '../items';
import { unminedSends } from '../sends/queries';
import type { Order } from './rail';

/** What EVM chains and TRON have in common: a balance for each address. */
export function accountFunds(ctx: Context, { coin }: ChainNetworks, node: NodeOf<'evm' | 'tron'>) {
  async function balances(network: Network, addresses: string[]) {
    const { contract, itemId } = network;
    if (node.family === 'evm' && contract && itemId !== undefined) {
      const [owner] = await readItemOwners(node, [{ contract, itemId }]);
      return addresses.map((address) => (owner === address ? 1n : 0n));
    }
    const held = await node.balances(addresses.map((address) => ({ address, contract })));
    return held.map((units) => (units === null ? null : toLedgerUnits(network, units)));
  }

  // Claims are read first, so a send that is mined meanwhile counts twice rather than not at all.
  async function spendable(network: Network, address: string): Promise<bigint> {
    const sends = await unminedSends(ctx, node.chain.key)
      .select(['asset', 'amount', 'gasHeld'])
      .where('sender', '=', address)
      .execute();
    const claims = sends.flatMap(({ asset, amount, gasHeld }) => [
      asset === network.asset.id ? amount : 0n,
      network.contract ? 0n : gasHeld,
    ]);
    const [held] = await balances(network, [address]);
    return greatest(0n, (held ?? 0n) - sum(claims));
  }

  return {
    balances,
    spendable,
    minimum: (network: Network) => toLedgerUnits(network, 1n),
    /** The coin that a plan may count on, as its facts spell it. */
    async coinFor({ from, amount, lessFee }: Order): Promise<string> {
      const free = await spendable(coin, from);
      return String(toChainUnits(coin, lessFee ? least(free, amount) : free));
    },
  };
}
