import { parseAddress } from '@sycee/domain/addresses/parse-address';
import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import { type addNft, nftError, parseItemId } from '@sycee/domain/api/nfts';
import { itemAsset } from '@sycee/domain/money/item-asset';
import { MINUTE } from '@sycee/domain/time';
import { sql } from 'kysely';
import { nodeOf } from '../chains/chain-nodes';
import { readItemOwners } from '../custody/items';
import { transact } from '../db/transact';
import { type Context, fromNow } from '../runtime/context';
import type { Wallet } from '../wallets/tables';
import { registerNfts } from './catalogue';
import { setCollectionHidden } from './queries';

/** Adds the NFT to the wallet's visible list if `ownerOf` returns the wallet's address. */
export async function addHolding(
  ctx: Context,
  wallet: Wallet,
  request: ParsedInputOf<typeof addNft>['body'],
) {
  const node = nodeOf(ctx, request.chain, 'evm');
  const item = {
    chain: node.chain.key,
    contract: parseAddress(request.contract, node.chain),
    itemId: parseItemId(request.itemId),
  };
  const [owner] = await readItemOwners(node, [item]);
  if (!owner) throw nftError('nft_not_found', { chain: node.chain.name });
  if (owner !== wallet.keys.evm) throw nftError('nft_not_owned');

  const asset = itemAsset(item).id;
  // `owner` was read at the node's head, so it is verified again at the scanner's height.
  const state = { owned: true, verifyAt: fromNow(ctx, MINUTE) };
  await transact(ctx, async (tx) => {
    await tx.db
      .insertInto('nftHoldings')
      .values({ walletId: wallet.id, asset, chain: item.chain, height: 0, ...state })
      .onConflict((conflict) =>
        conflict
          .columns(['asset', 'walletId'])
          .doUpdateSet({ ...state, version: sql`nft_holdings.version + 1` }),
      )
      .execute();
    await registerNfts(tx, [asset]);
    await setCollectionHidden(tx, wallet.userId, item, false);
  });
  return { asset };
}
