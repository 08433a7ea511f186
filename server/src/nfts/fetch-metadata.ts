import { MAX_IMAGE_BYTES } from '@sycee/domain/api/files';
import { DAY, HOUR, MINUTE } from '@sycee/domain/time';
import { looksLikeSpam } from '@sycee/domain/tokens/spam';
import { sql, type Updateable } from 'kysely';
import { nodeOf } from '../chains/chain-nodes';
import type { Tables } from '../db/tables';
import { wakeLoop } from '../jobs/loops';
import { type Context, fromNow } from '../runtime/context';
import { sanitizeText } from '../tokens/catalogue';
import { METADATA_LOOP } from './catalogue';
import { evictImages, storeImage } from './images';
import { MAX_NAME_LENGTH, parseMetadata } from './parse-metadata';
import { readUri } from './read-uri';
import type { NftRow } from './tables';

const BATCH_SIZE = 16;
const MAX_METADATA_BYTES = 1024 * 1024;
const RETRY_DELAYS_MS = [MINUTE, HOUR, DAY];

const updateNft = ({ db }: Context, asset: string, changes: Updateable<Tables['nfts']>) =>
  db.updateTable('nfts').set(changes).where('asset', '=', asset).execute();

/** Saves after each stage, so a failure keeps earlier stages and the previous later ones. */
async function downloadMetadata(ctx: Context, nft: NftRow): Promise<void> {
  const node = nodeOf(ctx, nft.chain, 'evm');
  const [nameResult, uriResult] = await node.read([
    { to: nft.contract, signature: 'function name() view returns (string)' },
    {
      to: nft.contract,
      signature: 'function tokenURI(uint256) view returns (string)',
      args: [nft.itemId],
    },
  ]);
  const collection = sanitizeText(nameResult?.[0] ?? '', MAX_NAME_LENGTH) || nft.collection;
  const isSpam = (name: string | null) =>
    looksLikeSpam(node.chain, { symbol: '', name: [collection, name].join(' ') });
  await updateNft(ctx, nft.asset, { collection, spam: isSpam(nft.name) });

  const tokenUri: string = uriResult?.[0] ?? '';
  const document = await readUri(ctx.env, tokenUri.trim(), MAX_METADATA_BYTES);
  const { name, description, traits, imageUri } = parseMetadata(document);
  await updateNft(ctx, nft.asset, {
    name,
    description,
    traits: JSON.stringify(traits),
    spam: isSpam(name),
  });

  const image = imageUri ? await readUri(ctx.env, imageUri, MAX_IMAGE_BYTES) : null;
  await updateNft(ctx, nft.asset, { imageHash: image && (await storeImage(ctx, image)) });
}

async function fetchMetadata(ctx: Context, nft: NftRow): Promise<void> {
  const { asset, failureCount } = nft;
  try {
    await downloadMetadata(ctx, nft);
    await updateNft(ctx, asset, { metadataStatus: 'ready', fetchAt: null, failureCount: 0 });
  } catch (error) {
    ctx.log.debug({ err: error, asset }, 'NFT metadata fetch failed');
    const retryDelayMs = RETRY_DELAYS_MS[failureCount];
    await updateNft(ctx, asset, {
      metadataStatus: 'failed',
      fetchAt: retryDelayMs === undefined ? null : fromNow(ctx, retryDelayMs),
      failureCount: failureCount + 1,
    });
  }
}

/**
 * Round-robin over contracts, so that one large airdrop starves no other. The recursive query skips
 * from contract to contract in the index, so its cost does not grow with an airdrop's size.
 */
async function listDueNfts({ db, clock }: Context): Promise<NftRow[]> {
  const { rows } = await sql<NftRow>`
    with recursive pending (chain, contract) as (
      select '', ''
      union all
      select next.* from pending, lateral (
        select chain, contract from nfts
        where fetch_at is not null and (chain, contract) > (pending.chain, pending.contract)
        order by chain, contract limit 1) as next)
    select due.* from pending, lateral (
      select * from nfts
      where (chain, contract) = (pending.chain, pending.contract) and fetch_at <= ${clock.now()}
      order by fetch_at desc limit ${BATCH_SIZE}) as due
    order by row_number() over (partition by due.chain, due.contract order by fetch_at desc), fetch_at
    limit ${BATCH_SIZE}`.execute(db);
  return rows;
}

export async function fetchDueMetadata(ctx: Context): Promise<void> {
  const batch = await listDueNfts(ctx);
  if (batch.length === 0) return;
  await Promise.all(batch.map((nft) => fetchMetadata(ctx, nft)));
  await evictImages(ctx);
  if (batch.length === BATCH_SIZE) wakeLoop(ctx, METADATA_LOOP);
}

export async function scheduleMetadataFetch(ctx: Context, asset: string): Promise<void> {
  const fetchAt = ctx.clock.now();
  await updateNft(ctx, asset, { metadataStatus: 'pending', fetchAt, failureCount: 0 });
  wakeLoop(ctx, METADATA_LOOP);
}
