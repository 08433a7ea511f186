import { type Item, itemAsset } from '@sycee/domain/money/item-asset';
import { scanLoopName } from '../../server/src/chains/watcher';
import { allocateAddress, USER } from '../../server/src/custody/addresses';
import { userAccount } from '../../server/src/ledger/accounts';
import { readBalance } from '../../server/src/ledger/balances';
import { METADATA_LOOP, registerNfts } from '../../server/src/nfts/catalogue';
import { getOwnershipLoopName } from '../../server/src/nfts/holdings';
import { localEvm } from '../chains/evm/local-evm-chain';
import { deployCollection, mintItem } from '../chains/evm/odd-contracts';
import { mineUntil } from '../custody/faucet';
import type { World } from '../world/world';
import { paperLanterns, toDataUri } from './artwork';

export interface MintedNft extends Item {
  asset: string;
  name: string;
}

/** Runs the scanner, ownership and metadata loops once each, in that order. */
export async function syncNfts(world: World, chain = 'ethereum'): Promise<void> {
  for (const loop of [scanLoopName(chain), getOwnershipLoopName(chain), METADATA_LOOP]) {
    await world.runLoop(loop);
  }
}

export async function deploySampleCollection(
  world: World,
  collection = paperLanterns,
  chain = 'ethereum',
) {
  const local = localEvm(world.chain(chain));
  const contract = await deployCollection(local, collection);

  /** `tokenUri` defaults to the collection's generated metadata. */
  async function mintNft(address: string, id: number, tokenUri?: string): Promise<MintedNft> {
    const metadata = collection.createMetadata(id);
    const item = { chain, contract, itemId: BigInt(id) };
    const uri = tokenUri ?? toDataUri('application/json', JSON.stringify(metadata));
    await mintItem(local, contract, address, item.itemId, uri);
    return { ...item, asset: itemAsset(item).id, name: metadata.name };
  }

  /** Mints to the user's deposit address. Resolves once it is credited and has its metadata. */
  async function mintCustodial(user: { id: string }, id: number): Promise<MintedNft> {
    const { ctx } = world;
    const address = await allocateAddress(ctx, chain, { purpose: USER, ownerId: user.id });
    const nft = await mintNft(address, id);
    const isCredited = async () => (await readBalance(ctx, userAccount(user.id, nft.asset))) > 0n;
    await mineUntil(world, isCredited, [local]);
    await registerNfts(ctx, [nft.asset]);
    await world.runLoop(METADATA_LOOP);
    return nft;
  }

  return { contract, mintNft, mintCustodial };
}

/** Gives the user a custodial NFT from a new collection on Ethereum. */
export async function giveCustodialNft(world: World, user: { id: string }, itemId = 8) {
  return (await deploySampleCollection(world)).mintCustodial(user, itemId);
}
