import { urlOf } from '@sycee/domain/api/endpoint';
import { sendTransfer } from '@sycee/domain/api/ledger';
import * as api from '@sycee/domain/api/nfts';
import { itemTransferCall } from '@sycee/domain/evm/calls';
import { itemAsset } from '@sycee/domain/money/item-asset';
import { DAY, MINUTE } from '@sycee/domain/time';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { localEvm } from '../../../dev/chains/evm/local-evm-chain';
import { type SampleCollection, toDataUri } from '../../../dev/nfts/artwork';
import { startMetadataServer } from '../../../dev/nfts/metadata-server';
import {
  deploySampleCollection,
  giveCustodialNft,
  type MintedNft,
  syncNfts,
} from '../../../dev/nfts/mint';
import { accountKeysOf } from '../../../dev/world/test-keys';
import type { TestUser } from '../../../dev/world/test-user';
import { openWallet, type TestWallet } from '../../../dev/world/test-wallet';
import { testWorld } from '../../../dev/world/test-world';
import { searchLoopName } from '../wallets/accounts';
import { describeNfts, registerNfts } from './catalogue';
import { deleteUnusedImages } from './images';

const chain = 'ethereum';
const RECIPIENT = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';
const REVERT_BYTECODE = '0x60006000fd';

const host = await startMetadataServer();
const world = testWorld({ chains: [chain], env: { ROLE: 'api', ...host.env } });
beforeAll(() => syncNfts(world));
afterAll(host.stop);

const getChain = () => localEvm(world.chain(chain));
const createWallet = async () => openWallet(await world.signUp());

const createCollection = (name = 'Tickets'): SampleCollection => ({
  name,
  symbol: 'TICKET',
  createMetadata: (itemId) => ({ name: `Ticket ${itemId}` }),
});

async function mintToNewWallet(options: { tokenUri?: string; collectionName?: string } = {}) {
  const wallet = await createWallet();
  const collection = await deploySampleCollection(world, createCollection(options.collectionName));
  const nft = await collection.mintNft(wallet.keys.evm, 1, options.tokenUri);
  await syncNfts(world);
  const params = { asset: nft.asset };
  const getDetail = () => wallet.user.call(api.getNft, { params, query: wallet.params });
  async function refreshMetadata() {
    await wallet.user.call(api.refreshNft, { params });
    await syncNfts(world);
  }
  return { wallet, collection, nft, params, getDetail, refreshMetadata };
}

async function mintBeforeRegistration({ imported }: { imported: boolean }) {
  const user = await world.signUp();
  const collection = await deploySampleCollection(world, createCollection());
  const nft = await collection.mintNft(accountKeysOf(user).evm, 0);
  await syncNfts(world);
  return { nft, wallet: await openWallet(user, { imported }) };
}

async function listNames({ user, params }: TestWallet, filter?: 'hidden') {
  const { items } = await user.call(api.listWalletNfts, { params, query: { filter } });
  return items.map(({ name }) => name);
}

async function broadcastTransfer(wallet: TestWallet, { contract, itemId }: MintedNft, to: string) {
  await getChain().pay(wallet.keys.evm, 'eth', '1');
  await getChain().setAutomine(false);
  onTestFinished(() => getChain().setAutomine(true));
  return wallet.sendCall(chain, itemTransferCall(contract, wallet.keys.evm, to, itemId));
}

async function sendNft(wallet: TestWallet, nft: MintedNft, to = RECIPIENT) {
  await broadcastTransfer(wallet, nft, to);
  await getChain().mine(1);
  await syncNfts(world);
}

describe('ownership', () => {
  test('a transfer moves the NFT between two wallets', async () => {
    const { wallet, nft } = await mintToNewWallet();
    const recipient = await createWallet();
    await sendNft(wallet, nft, recipient.keys.evm);
    expect([await listNames(wallet), await listNames(recipient)]).toEqual([[], ['Ticket 1']]);
  });

  test('an unconfirmed send is reported on the NFT', async () => {
    const { wallet, nft, getDetail } = await mintToNewWallet();
    const { id } = await broadcastTransfer(wallet, nft, RECIPIENT);
    expect(await getDetail()).toMatchObject({ side: 'self', pendingSendId: id });
    await getChain().mine(1);
  });

  test('a reorganisation removes a received NFT', async () => {
    const { wallet } = await mintToNewWallet();
    expect(await listNames(wallet)).toEqual(['Ticket 1']);
    await getChain().reorganize(1);
    await syncNfts(world);
    expect(await listNames(wallet)).toEqual([]);
  });

  test('a reorganisation restores a sent NFT', async () => {
    const { wallet, nft } = await mintToNewWallet();
    await sendNft(wallet, nft);
    await getChain().reorganize(1);
    await syncNfts(world);
    expect(await listNames(wallet)).toEqual(['Ticket 1']);
  });

  test('a Transfer event that ownerOf does not confirm lists nothing', async () => {
    const wallet = await createWallet();
    const collection = await deploySampleCollection(world, createCollection());
    await collection.mintNft(wallet.keys.evm, 1);
    await getChain().place(collection.contract, REVERT_BYTECODE);
    await syncNfts(world);
    expect(await listNames(wallet)).toEqual([]);
  });

  test('an NFT lost without a Transfer event disappears within a day', async () => {
    const { wallet, nft } = await mintToNewWallet();
    await getChain().place(nft.contract, REVERT_BYTECODE);
    world.clock.advance(DAY);
    await syncNfts(world);
    expect(await listNames(wallet)).toEqual([]);
  });

  test('an imported wallet finds the NFTs that it received earlier', async () => {
    const { wallet } = await mintBeforeRegistration({ imported: true });
    await world.runLoop(searchLoopName(chain));
    await syncNfts(world);
    expect(await listNames(wallet)).toEqual(['Ticket 0']);
  });

  test('pages are newest first and do not overlap', async () => {
    const { wallet, collection } = await mintToNewWallet();
    await collection.mintNft(wallet.keys.evm, 2);
    await collection.mintNft(wallet.keys.evm, 3);
    await syncNfts(world);
    const getPage = (cursor?: string) =>
      wallet.user.call(api.listWalletNfts, { params: wallet.params, query: { limit: 2, cursor } });
    const first = await getPage();
    const second = await getPage(String(first.next));
    const itemIds = [first, second].map(({ items }) => items.map(({ itemId }) => itemId));
    expect(itemIds).toEqual([['3', '2'], ['1']]);
  });

  test('a user cannot list another user’s account', async () => {
    const wallet = await createWallet();
    await expect(listNames({ ...wallet, user: await world.signUp() })).rejects.toMatchObject({
      code: 'wallet_unknown',
    });
  });
});

describe('adding by contract and token ID', () => {
  const addNft = ({ user, params }: TestWallet, contract: string, itemId: string) =>
    user.call(api.addNft, { params, body: { chain, contract, itemId } });

  test('lists an owned NFT once, however it is spelled', async () => {
    const { wallet, nft } = await mintBeforeRegistration({ imported: false });
    await addNft(wallet, nft.contract.toLowerCase(), ' #０');
    await addNft(wallet, nft.contract, '0x0');
    await syncNfts(world);
    expect(await listNames(wallet)).toEqual(['Ticket 0']);
  });

  test.each([
    ['1', 'nft_not_owned'],
    ['2', 'nft_not_found'],
    ['1.5', 'nft_id_invalid'],
    [String(2n ** 256n), 'nft_id_invalid'],
  ])('rejects token ID %s with %s', async (itemId, code) => {
    const { nft } = await mintToNewWallet();
    const request = addNft(await createWallet(), nft.contract, itemId);
    await expect(request).rejects.toMatchObject({ code });
  });
});

describe('visibility', () => {
  test('spam is listed only as hidden', async () => {
    const { wallet } = await mintToNewWallet({ collectionName: 'Claim your airdrop' });
    expect([await listNames(wallet), await listNames(wallet, 'hidden')]).toEqual([
      [],
      ['Ticket 1'],
    ]);
  });

  test('the user can show a collection that was classified as spam', async () => {
    const { wallet, params } = await mintToNewWallet({ collectionName: 'Claim your airdrop' });
    await wallet.user.call(api.setNftVisibility, { params, body: { hidden: false } });
    expect(await listNames(wallet)).toEqual(['Ticket 1']);
  });

  test('hiding covers later NFTs of the collection', async () => {
    const { wallet, collection, params } = await mintToNewWallet();
    await wallet.user.call(api.setNftVisibility, { params, body: { hidden: true } });
    await collection.mintNft(wallet.keys.evm, 2);
    await syncNfts(world);
    expect(await listNames(wallet, 'hidden')).toEqual(['Ticket 2', 'Ticket 1']);
  });

  test('hiding does not affect another user', async () => {
    const { wallet, params } = await mintToNewWallet();
    await (await world.signUp()).call(api.setNftVisibility, { params, body: { hidden: true } });
    expect(await listNames(wallet)).toEqual(['Ticket 1']);
  });
});

describe('metadata', () => {
  const createSvg = (color: string) =>
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"><circle r="9" fill="${color}"/></svg>`;
  function publishMetadata(path: string, document: object) {
    host.files.set(path, JSON.stringify(document));
    return { tokenUri: host.url + path };
  }
  const fetchImage = (hash: string | null) =>
    fetch(world.url + urlOf(api.getNftImage, { params: { hash: String(hash), size: 'large' } }));

  test('a hosted SVG is served as WebP', async () => {
    host.files.set('/art.svg', createSvg('red'));
    const document = { image: `${host.url}/art.svg` };
    const { getDetail } = await mintToNewWallet(publishMetadata('/hosted', document));
    const response = await fetchImage((await getDetail()).imageHash);
    expect(response.headers.get('content-type')).toBe('image/webp');
    expect(Buffer.from(await response.arrayBuffer()).toString('ascii', 8, 12)).toBe('WEBP');
  });

  test('an NFT with invalid JSON gets a fallback name', async () => {
    const { getDetail } = await mintToNewWallet({ tokenUri: 'data:application/json,{"name":' });
    expect(await getDetail()).toMatchObject({
      name: 'NFT #1',
      collection: 'Tickets',
      imageHash: null,
      metadataStatus: 'failed',
    });
  });

  test('a missing image does not discard the name and traits', async () => {
    const document = { name: 'Gala', image: `${host.url}/missing.png`, attributes: { Row: 4 } };
    const { getDetail } = await mintToNewWallet(publishMetadata('/no-image', document));
    expect(await getDetail()).toMatchObject({
      name: 'Gala',
      traits: [{ name: 'Row', value: '4' }],
      metadataStatus: 'failed',
    });
  });

  test('a loopback host outside the allow list receives no request', async () => {
    const { tokenUri } = publishMetadata('/internal', { name: 'Internal' });
    await mintToNewWallet({ tokenUri: tokenUri.replace('127.0.0.1', 'localhost') });
    expect(host.requestedPaths).not.toContain('/internal');
  });

  test('a failed fetch is retried after a minute', async () => {
    const { wallet } = await mintToNewWallet({ tokenUri: `${host.url}/late` });
    publishMetadata('/late', { name: 'Late' });
    world.clock.advance(MINUTE);
    await syncNfts(world);
    expect(await listNames(wallet)).toEqual(['Late']);
  });

  test('a large airdrop does not delay another collection’s metadata', async () => {
    const airdrop = Array.from(
      { length: 200 },
      (_, index) => itemAsset({ chain, contract: RECIPIENT, itemId: BigInt(index) }).id,
    );
    await registerNfts(world.ctx, airdrop);
    onTestFinished(async () => {
      await world.ctx.db.deleteFrom('nfts').where('contract', '=', RECIPIENT).execute();
    });
    const { wallet } = await mintToNewWallet();
    expect(await listNames(wallet)).toEqual(['Ticket 1']);
  });

  test('a refresh reads changed metadata', async () => {
    const minted = await mintToNewWallet(publishMetadata('/reveal', { name: 'Unrevealed' }));
    publishMetadata('/reveal', { name: 'Revealed' });
    await minted.refreshMetadata();
    expect(await listNames(minted.wallet)).toEqual(['Revealed']);
  });

  test('a failed refresh keeps the previous metadata', async () => {
    const minted = await mintToNewWallet(publishMetadata('/removed', { name: 'Original' }));
    host.files.delete('/removed');
    await minted.refreshMetadata();
    expect(await minted.getDetail()).toMatchObject({ name: 'Original', metadataStatus: 'failed' });
  });

  test('cleanup deletes a replaced image and keeps the current one', async () => {
    const publishImage = (color: string) =>
      publishMetadata('/repainted', { image: toDataUri('image/svg+xml', createSvg(color)) });
    const { getDetail, refreshMetadata } = await mintToNewWallet(publishImage('green'));
    const { imageHash: previousHash } = await getDetail();
    publishImage('blue');
    await refreshMetadata();
    world.clock.advance(DAY);
    await deleteUnusedImages(world.ctx);
    expect((await fetchImage(previousHash)).status).toBe(404);
    expect((await fetchImage((await getDetail()).imageHash)).status).toBe(200);
  });
});

describe('custody', () => {
  const listCustodialNames = async (user: TestUser) =>
    (await user.call(api.listCustodialNfts, { query: {} })).items.map(({ name }) => name);

  test('describeNfts describes item assets and omits other assets', async () => {
    const { asset } = await giveCustodialNft(world, await world.signUp());
    expect([...(await describeNfts(world.ctx, [asset, 'usdt'])).values()]).toMatchObject([
      { asset, name: 'Lantern #8', collection: 'Paper Lanterns', imageHash: expect.any(String) },
    ]);
  });

  test('a repeated transfer returns the first transaction', async () => {
    const [sender, recipient] = [await world.signUp(), await world.signUp()];
    const { asset } = await giveCustodialNft(world, sender);
    const body = { to: recipient.publicId, asset, amount: '1' };
    const first = await sender.call(sendTransfer, { body }, { idempotencyKey: 'gift' });
    expect(await sender.call(sendTransfer, { body }, { idempotencyKey: 'gift' })).toEqual(first);
  });

  test('a user cannot transfer another user’s NFT', async () => {
    const [owner, other] = [await world.signUp(), await world.signUp()];
    const { asset } = await giveCustodialNft(world, owner);
    const request = other.call(sendTransfer, { body: { to: owner.publicId, asset, amount: '1' } });
    await expect(request).rejects.toMatchObject({ code: 'insufficient_funds' });
  });

  test('concurrent transfers to two Sycee IDs move the NFT once', async () => {
    const sender = await world.signUp();
    const recipients = [await world.signUp(), await world.signUp()];
    const { asset } = await giveCustodialNft(world, sender);
    await Promise.allSettled(
      recipients.map(({ publicId }) =>
        sender.call(sendTransfer, { body: { to: publicId, asset, amount: '1' } }),
      ),
    );
    expect(await listCustodialNames(sender)).toEqual([]);
    expect((await Promise.all(recipients.map(listCustodialNames))).flat()).toEqual(['Lantern #8']);
    expect(await world.mismatches()).toEqual([]);
  });
});
