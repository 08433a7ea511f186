import { randomBytes } from 'node:crypto';
import * as api from '@sycee/domain/api/nfts';
import { HOUR } from '@sycee/domain/time';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startMetadataServer } from '../../../dev/nfts/metadata-server';
import { deploySampleCollection, syncNfts } from '../../../dev/nfts/mint';
import { openWallet, type TestWallet } from '../../../dev/world/test-wallet';
import { testWorld } from '../../../dev/world/test-world';

const host = await startMetadataServer();
const world = testWorld({
  chains: ['ethereum'],
  env: { ROLE: 'api', NFT_IMAGE_STORAGE_MB: '1', ...host.env },
});
afterAll(host.stop);
let wallet: TestWallet;

/** Noise does not compress: two of these fit in 1 MB, and three do not. */
function createNoiseImage(): Promise<Buffer> {
  const raw = { width: 1024, height: 360, channels: 3 } as const;
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .png()
    .toBuffer();
}

/** Oldest first. */
async function listNfts(): Promise<api.Nft[]> {
  const { items } = await wallet.user.call(api.listWalletNfts, {
    params: wallet.params,
    query: {},
  });
  return items.toReversed();
}

/** Mints three NFTs two hours apart, and serves the first one's image before the third arrives. */
beforeAll(async () => {
  await syncNfts(world);
  wallet = await openWallet(await world.signUp());
  const collection = await deploySampleCollection(world);
  async function mintWithImage(itemId: number): Promise<void> {
    host.files.set(`/${itemId}.png`, await createNoiseImage());
    host.files.set(`/${itemId}.json`, JSON.stringify({ image: `${host.url}/${itemId}.png` }));
    await collection.mintNft(wallet.keys.evm, itemId, `${host.url}/${itemId}.json`);
    await syncNfts(world);
    world.clock.advance(2 * HOUR);
  }
  await mintWithImage(1);
  await mintWithImage(2);
  const [{ imageHash }] = await listNfts();
  await world.call(api.getNftImage, { params: { hash: String(imageHash), size: 'thumbnail' } });
  await mintWithImage(3);
});

test('the stored images stay within the limit', async () => {
  const { rows } = await world.ctx.pool.query(
    'select sum(length(large) + length(thumbnail)) as bytes from nft_images',
  );
  expect(rows[0].bytes).toBeLessThanOrEqual(1024 * 1024);
});

test('the least recently used image is evicted', async () => {
  expect((await listNfts()).map(({ imageHash }) => imageHash !== null)).toEqual([
    true,
    false,
    true,
  ]);
});

test('an evicted image is fetched again once its NFT is listed', async () => {
  await listNfts();
  await syncNfts(world);
  expect((await listNfts())[1]).toMatchObject({
    metadataStatus: 'ready',
    imageHash: expect.any(String),
  });
});
