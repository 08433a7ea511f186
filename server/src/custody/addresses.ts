import { addressOfPublicKey } from '@sycee/domain/addresses/from-public-key';
import type { Chain } from '@sycee/domain/chains/chain';
import { chainError } from '@sycee/domain/chains/chains';
import { sql } from 'kysely';
import { type Network, requireCustodyChain } from '../assets/networks';
import { custodyChains } from '../assets/settings';
import { scanStateOf } from '../chains/scan-state';
import { type Context, perServer } from '../runtime/context';
import { SettingsError } from '../runtime/settings';
import type { AddressOwner } from './hooks';
import { privateKeyOf, publicKeyOf } from './keys';
import { coldAddressOf, custodySettings } from './settings';

export const USER = 'user';
export const COLD = 'cold';
export const HOT = 'hot';
const HOT_WALLET: AddressOwner = { purpose: HOT, ownerId: 'wallet' };
const USERS_AT_ONCE = 10;

export const isHouse = ({ purpose }: AddressOwner) => purpose === HOT || purpose === COLD;

/** Only users keep items. */
export const takes = ({ purpose }: AddressOwner, { itemId }: Network) =>
  itemId === undefined || purpose === USER;

const spaceOf = (chain: Chain) => (chain.family === 'evm' ? 'evm' : chain.key);

const hotKeyOf = perServer((ctx) => publicKeyOf(ctx, HOT_WALLET));

/** Pays withdrawals and gas. It is also where the operator deposits to the reserve. */
export const hotAddressOf = (ctx: Context, chain: Chain) =>
  addressOfPublicKey(hotKeyOf(ctx), chain);

function deriveRows(ctx: Context, { purpose, ownerId }: AddressOwner, chains: Chain[]) {
  const publicKey = publicKeyOf(ctx, { purpose, ownerId });
  const spaces = new Map(chains.map((chain) => [spaceOf(chain), chain]));
  return [...spaces].map(([space, chain]) => {
    return { purpose, ownerId, space, address: addressOfPublicKey(publicKey, chain) };
  });
}

const register = (ctx: Context, rows: ReturnType<typeof deriveRows>) =>
  ctx.db
    .insertInto('custodyAddresses')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('address')
    .execute();

/** The address that `allocateAddress` will return for `owner`. It is not watched until then. */
export const deriveAddress = (ctx: Context, chain: Chain, owner: AddressOwner) =>
  addressOfPublicKey(publicKeyOf(ctx, owner), chain);

/** The same owner always gets the same address, and it is watched from now on. */
export async function allocateAddress(ctx: Context, chainKey: string, owner: AddressOwner) {
  const chain = requireCustodyChain(ctx, chainKey);
  // The scanner starts where its node first answers, and would miss what was paid before.
  if (!(await scanStateOf(ctx, chain.key))) {
    throw chainError('chain_unreachable', { chain: chain.name });
  }
  const stored = ctx.db
    .selectFrom('custodyAddresses')
    .select('address')
    .where('purpose', '=', owner.purpose)
    .where('ownerId', '=', owner.ownerId)
    .where('space', '=', spaceOf(chain));
  const row =
    (await stored.executeTakeFirst()) ??
    (await register(ctx, deriveRows(ctx, owner, [chain])))[0] ??
    (await stored.executeTakeFirstOrThrow());
  return row.address;
}

/** Those of the addresses that are custody's on this chain. */
export async function ownersOf(ctx: Context, chain: Chain, addresses: string[]) {
  const rows = await ctx.db
    .selectFrom('custodyAddresses')
    .select(['address', 'purpose', 'ownerId'])
    .where('address', '=', sql<string>`any(${addresses})`)
    .where('space', 'in', [spaceOf(chain), chain.key])
    .execute();
  return new Map<string, AddressOwner>(rows.map(({ address, ...owner }) => [address, owner]));
}

export async function signingKeysOf(ctx: Context, chain: Chain, addresses: string[]) {
  const owners = await ownersOf(ctx, chain, addresses);
  return (address: string): Uint8Array => {
    const owner = owners.get(address);
    if (!owner || owner.purpose === COLD) throw new Error(`Custody has no key for ${address}`);
    return privateKeyOf(ctx, owner);
  };
}

/** Every address that has been this chain's cold one. What is left on a former one still counts. */
export async function coldAddressesOf(ctx: Context, chain: Chain): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('custodyAddresses')
    .select('address')
    .where('purpose', '=', COLD)
    .where('space', '=', chain.key)
    .execute();
  return rows.map(({ address }) => address);
}

export async function registerHouseAddresses(ctx: Context): Promise<void> {
  const chains = custodyChains(ctx);
  await register(ctx, deriveRows(ctx, HOT_WALLET, chains));
  for (const entry of custodySettings(ctx.env).CUSTODY_COLD_ADDRESSES) {
    const refusal = (reason: string) =>
      new SettingsError(`The setting CUSTODY_COLD_ADDRESSES names ${reason}.`);
    const chain = chains.find(({ key }) => key === entry.chain);
    const address = chain && coldAddressOf(ctx, chain);
    if (!address) throw refusal(`${entry.chain}, which is not in CUSTODY_CHAINS`);
    const owner = (await ownersOf(ctx, chain, [address])).get(address);
    if (owner && owner.purpose !== COLD) throw refusal(`${address}, whose key is on this server`);
    await register(ctx, [{ purpose: COLD, ownerId: address, space: chain.key, address }]);
  }
}

/**
 * A backup lacks the addresses that its users asked for later. Deriving all of them before the
 * scanner resumes lets it find what was paid there.
 */
export async function registerEveryUser(ctx: Context): Promise<void> {
  const chains = custodyChains(ctx);
  const spaces = [...new Set(chains.map(spaceOf))];
  if (spaces.length === 0) return;
  const { rows } = await sql<{ id: string }>`
    select id from users
    where ${spaces.length} > (
      select count(*) from custody_addresses
      where purpose = ${USER} and owner_id = users.id::text and space = any(${spaces}))`.execute(
    ctx.db,
  );
  while (rows.length > 0) {
    const users = rows.splice(-USERS_AT_ONCE);
    await register(
      ctx,
      users.flatMap(({ id }) => deriveRows(ctx, { purpose: USER, ownerId: id }, chains)),
    );
  }
}
