import { sum } from '@sycee/domain/money/units';
import { type ChainNetworks, toLedgerUnits } from '../../assets/networks';
import type { ChainTransaction } from '../../chains/chain-node';
import type { AddressOwner } from '../hooks';
import type { CoinRow } from '../rails/coins';
import type { Effect } from '../tables';

type Owners = Map<string, AddressOwner>;

const change = (address: string, asset: string, amount: bigint) => ({
  address,
  asset,
  amount: String(amount),
});

/** `inputs` are custody's own among the coins that it spends. */
export function coinEffect(
  { coin }: ChainNetworks,
  owners: Owners,
  { hash, consumes, transfers }: ChainTransaction,
  inputs: CoinRow[],
): Effect | null {
  if (inputs.length === 0) return null;
  const left = sum(inputs.map(({ value }) => value)) - sum(transfers.map(({ amount }) => amount));
  const changes = [
    ...inputs.map(({ address, value }) => change(address, coin.asset.id, -value)),
    ...transfers
      .filter(({ to }) => owners.has(to))
      .map(({ to, amount }) => change(to, coin.asset.id, amount)),
  ];
  return { version: 1, hash, fee: String(inputs.length === consumes.length ? left : 0n), changes };
}

/** Null unless a custody address signed the transaction or lost a listed asset in it. */
export function accountEffect(
  networks: ChainNetworks,
  owners: Owners,
  { hash, sender, transfers, fee: paid = 0n }: ChainTransaction,
): Effect | null {
  const { coin } = networks;
  const isOurs = sender !== null && owners.has(sender);
  const fee = isOurs ? toLedgerUnits(coin, paid) : 0n;
  const changes = transfers.flatMap((transfer) => {
    const { from, to, itemId } = transfer;
    // Any contract can log that an item left any address.
    if (!from || !owners.has(from) || (itemId !== undefined && !isOurs)) return [];
    const network = networks.carrying(transfer);
    if (!network || transfer.amount === 0n) return [];
    const amount = toLedgerUnits(network, transfer.amount);
    const debit = change(from, network.asset.id, -amount);
    return owners.has(to) ? [debit, change(to, network.asset.id, amount)] : [debit];
  });
  if (isOurs) changes.push(change(sender, coin.asset.id, -fee));
  return changes.length > 0 ? { version: 1, hash, fee: String(fee), changes } : null;
}

/** By asset, what left custody apart from the fee. */
export function outflowsOf({ coin }: ChainNetworks, { fee, changes }: Effect): Map<string, bigint> {
  const lost = new Map([[coin.asset.id, -BigInt(fee)]]);
  for (const { asset, amount } of changes)
    lost.set(asset, (lost.get(asset) ?? 0n) - BigInt(amount));
  return new Map([...lost].filter(([, amount]) => amount > 0n));
}
