import { parseAddress } from '@sycee/domain/addresses/parse-address';
import { tronFromEvm } from '@sycee/domain/addresses/tron-address';
import { custodyError } from '@sycee/domain/api/custody';
import { findVerified } from '@sycee/domain/tokens/verified';
import { ZeroAddress } from 'ethers';
import type { Network } from '../assets/networks';
import type { Context } from '../runtime/context';
import { ownersOf, takes } from './addresses';
import { type AddressOwner, receiverOf } from './hooks';
import { readHalts } from './incidents';

const NOBODY = [ZeroAddress, tronFromEvm(ZeroAddress)];

export interface Destination {
  address: string;
  /** Set for one of custody's own addresses, which is paid in the ledger alone. */
  payee: (AddressOwner & { name: string }) | null;
}

/** Takes the address as it was typed, and refuses one where the money would be lost. */
export async function readDestination(
  ctx: Context,
  network: Network,
  text: string,
): Promise<Destination> {
  const { chain, asset, contract } = network;
  const address = parseAddress(text, chain);
  if (address === contract || NOBODY.includes(address) || findVerified(chain.key, address)) {
    throw custodyError('withdrawal_address_refused');
  }
  const owner = (await ownersOf(ctx, chain, [address])).get(address);
  if (!owner) return { address, payee: null };
  const payment = { ownerId: owner.ownerId, chain: chain.key, asset };
  const name = await receiverOf(ctx, owner.purpose).payee?.(ctx, payment);
  if (name === undefined || !takes(owner, network))
    throw custodyError('withdrawal_address_refused');
  return { address, payee: { ...owner, name } };
}

/** For whatever accepts a new payout. One that is already owed is queued, and waits. */
export async function requireWithdrawalsOpen(ctx: Context, { asset }: Network): Promise<void> {
  if (asset.paused || (await readHalts(ctx))(asset.id)) {
    throw custodyError('withdrawals_paused', { symbol: asset.symbol });
  }
}
