import { expect, type Page, test } from '@playwright/test';
import { listCustodialNfts } from '@sycee/domain/api/nfts';
import { deposit, fundGas, mineUntil } from '../../dev/custody/faucet';
import { testLogins } from '../../dev/logins';
import { quietPeaks } from '../../dev/nfts/artwork';
import { deploySampleCollection, type MintedNft, syncNfts } from '../../dev/nfts/mint';
import { seedWorld } from '../../dev/seed';
import { accountKeysOf } from '../../dev/world/test-keys';
import { openWallet } from '../../dev/world/test-wallet';
import { nodeOf } from '../../server/src/chains/chain-nodes';
import { readItemOwners } from '../../server/src/custody/items';
import { button, detail, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { shoot } from '../support/shoot';
import { confirmSend, sheet } from '../support/wallet';

const world = browserWorld({ chains: ['ethereum'] });
const RECIPIENT = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';

const getCard = (page: Page, name: string) => button(page, new RegExp(`^${name} `));

async function readOwner(nft: MintedNft) {
  const [owner] = await readItemOwners(nodeOf(world.ctx, nft.chain, 'evm'), [nft]);
  return owner;
}

async function openWalletWithNft() {
  const wallet = await openWallet(await world.signUp());
  await world.chain('ethereum').pay(wallet.keys.evm, 'eth', '1');
  const collection = await deploySampleCollection(world);
  const nft = await collection.mintNft(wallet.keys.evm, 8);
  const page = await world.open(wallet.user);
  await tap(page, 'NFTs');
  return { wallet, collection, nft, page };
}

test('the grid shows NFTs with their traits, and keeps spam and hidden ones apart', async () => {
  await openWallet(await world.signUp(testLogins.holder));
  const { holder } = await seedWorld(world, ['nfts']);
  const page = await world.open(holder);
  await tap(page, 'NFTs');
  const card = getCard(page, 'Dusk Ridge #42');
  await expect(card).toContainText('Quiet Peaks');
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 480);
  await expect(getCard(page, '5,000 USDT voucher')).toBeHidden();
  await shoot(page, 'nfts-grid');

  await card.click();
  await expect(page.getByRole('listitem').first()).toHaveText('SkyDusk');
  await shoot(page, 'nfts-detail');
  await page.getByRole('switch', { name: 'Hide this collection' }).click();
  await expect(page.getByRole('switch')).toBeChecked();
  await shoot(page, 'nfts-detail-options');
  await tap(page, 'Back');
  await expect(getCard(page, 'Lantern #8')).toBeVisible();
  await expect(card).toBeHidden();

  await tap(page, 'Hidden NFTs');
  await expect(card).toBeVisible();
  await expect(getCard(page, '5,000 USDT voucher')).toBeVisible();
  await shoot(page, 'nfts-hidden');
});

test('an NFT is sent to an address', async () => {
  const { wallet, nft, page } = await openWalletWithNft();
  await getCard(page, nft.name).click();
  await tap(page, 'Send');
  await field(page, 'To').fill(`ethereum:${RECIPIENT}@8453`);
  await expect(text(page, 'asks for Base, but this NFT is on Ethereum')).toBeVisible();
  await field(page, 'To').fill(wallet.user.publicId);
  await expect(text(page, /move this NFT to custody first/)).toBeVisible();
  await field(page, 'To').fill(nft.contract);
  await expect(sheet(page).getByRole('alert')).toContainText('This transfer would fail.');
  await expect(button(page, 'Review and confirm')).toBeDisabled();
  await shoot(page, 'nfts-send');

  await field(page, 'To').fill(RECIPIENT);
  await tap(page, 'Review and confirm');
  await expect(text(page, 'You have not sent to this address before.')).toBeVisible();
  await expect(detail(page, 'Network fee')).toContainText('ETH');
  await shoot(page, 'nfts-review');
  await confirmSend(page);
  await expect(text(page, /^Confirmed$/)).toBeVisible();
  await shoot(page, 'nfts-receipt');
  expect(await readOwner(nft)).toBe(RECIPIENT);

  await tap(page, 'Done');
  await expect(text(page, 'No NFTs in this wallet yet.')).toBeVisible();
  await shoot(page, 'nfts-empty');
});

test('an NFT is moved to custody and withdrawn', async () => {
  await fundGas(world);
  const { wallet, nft, page } = await openWalletWithNft();
  const card = getCard(page, nft.name);
  await card.click();
  await tap(page, 'Move to custody');
  await tap(page, 'Review and confirm');
  await confirmSend(page);
  await tap(page, 'Done');
  await expect(text(page, 'No NFTs in this wallet yet.')).toBeVisible();
  await expect(text(page, '1 NFT is on its way into custody.')).toBeVisible();
  await tab(page, 'Custodial').click();
  await shoot(page, 'nfts-deposit-pending');
  await world.chain('ethereum').finalize();

  await card.click();
  await tap(page, 'Withdraw');
  await expect(text(page, /more than your custodial account has/)).toBeVisible();
  await shoot(page, 'nfts-withdraw');
  await deposit(world, wallet.user, 'eth', '0.1');
  await tap(page, 'Review and confirm');
  await confirmSend(page);
  await shoot(page, 'nfts-withdrawal-receipt');
  await mineUntil(world, async () => (await readOwner(nft)) === wallet.keys.evm);
  await tap(page, 'Done');
  await expect(text(page, /No NFTs in custody/)).toBeVisible();
  await tab(page, 'Self-custody').click();
  await expect(card).toBeVisible();
  expect(await world.mismatches()).toEqual([]);
});

test('an NFT deposited to the Receive address is sent to a Sycee ID for free', async () => {
  const recipient = await world.signUp({ displayName: 'Lantern Books' });
  const { collection, page } = await openWalletWithNft();
  await tab(page, 'Custodial').click();
  await tap(page, 'Receive');
  const address = (await detail(page, 'Address').textContent()).replaceAll(' ', '');
  await shoot(page, 'nfts-receive');
  await tap(page, 'Close');
  const nft = await collection.mintNft(address, 9);
  await world.chain('ethereum').finalize();

  await getCard(page, nft.name).click();
  await tap(page, 'Send');
  await field(page, 'To').fill(recipient.publicId);
  await tap(page, 'Review and confirm');
  await expect(detail(page, 'To')).toContainText('Lantern Books');
  await expect(detail(page, 'Fee')).toContainText('Free');
  await confirmSend(page);
  const { items } = await recipient.call(listCustodialNfts, { query: {} });
  expect(items).toMatchObject([{ asset: nft.asset }]);
});

test('an NFT with broken metadata is added by contract and token ID', async () => {
  const user = await world.signUp();
  const collection = await deploySampleCollection(world, quietPeaks);
  await collection.mintNft(accountKeysOf(user).evm, 5, 'data:application/json,broken');
  await syncNfts(world);
  await openWallet(user);
  const page = await world.open(user);
  await tap(page, 'NFTs');
  await tap(page, 'Add an NFT');
  await field(page, 'Contract address').fill(collection.contract);
  await field(page, 'Token ID').fill('five');
  await tap(page, 'Add');
  await expect(text(page, /A token ID is a whole number/)).toBeVisible();
  await shoot(page, 'nfts-add');
  await field(page, 'Token ID').fill('5');
  await tap(page, 'Add');
  await expect(text(page, /could not be loaded/)).toBeVisible();
  await expect(button(page, 'Send')).toBeEnabled();
  await shoot(page, 'nfts-broken');
  await tap(page, 'Back');
  await expect(getCard(page, 'NFT #5')).toContainText('Quiet Peaks');
});
