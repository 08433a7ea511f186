import { secp256k1 } from '@noble/curves/secp256k1.js';
import { expect, test } from 'vitest';
import { scriptCrypto } from '../../../dev/device/script-crypto';
import { coinAddressAt, receiveAddress } from '../addresses/coin-key';
import { coinAddressOf, evmAddressOf, tronAddressOf } from '../addresses/from-public-key';
import { bitcoin, litecoin } from '../chains/utxo-chains';
import { keyTree } from './derive';
import { parsePhrase } from './phrase';
import { keySourceOf } from './secret';

const M = `${'abandon '.repeat(11)}about`;
const treeOf = async (secret) => keyTree(await keySourceOf(secret, scriptCrypto.pbkdf2Sha512));
const phrase = (text, passphrase = '') => ({
  kind: 'phrase',
  phrase: parsePhrase(text),
  passphrase,
});

test.each([
  [phrase(M.toUpperCase()), '0x9858EfFD232B4033E47d90003D41EC34EcaEda94'],
  [phrase(`${M} ${'abandon '.repeat(11)}almost`), '0xc55019fAc4019298311a202dfB665A34b150091F'],
  [phrase(M, 'TREZOR'), '0x9c32F71D4DB8Fb9e1A58B0a80dF79935e7256FA6'],
  [phrase(`${'的'.repeat(11)}在`), '0xC76e30854248D3A32DDF963B83AF86CdB7F0e463'],
  [{ kind: 'key', key: '46'.repeat(32) }, '0x9d8A62f656a8d1615C1294fd71e9CFb3E4855A4F'],
])('secret %# derives its known first address', async (secret, evm) => {
  expect((await treeOf(secret)).addresses().evm).toBe(evm);
});

test('a passphrase is never trimmed or lower-cased', async () => {
  const trees = await Promise.all(['TREZOR', 'TREZOR ', 'trezor'].map((p) => treeOf(phrase(M, p))));
  expect(new Set(trees.map((tree) => tree.addresses().evm)).size).toBe(3);
});

test('an uncompressed key keeps the address of its long public key', async () => {
  const key = '5HpHagT65TZzG1PH3CSu63k8DbpvD8s5ip4nEB3kEsreAnchuDf';
  const { coins } = (await treeOf({ kind: 'key', key })).accountKeys();
  expect(receiveAddress(bitcoin, coins, 0)).toBe('1EHNa6Q4Jz2uvNExL497mE43ikXhwF6kZm');
});

test.each([
  [phrase(M), { style: 'standard', index: 1 }],
  [phrase(M), { style: 'ledger', index: 1 }],
  [{ kind: 'key', key: '46'.repeat(32) }, undefined],
])('account %# can spend from every address that it shows', async (secret, slot) => {
  const tree = await treeOf(secret);
  const { evm, tron, coins } = tree.accountKeys(slot);
  const publicKey = (path) => secp256k1.getPublicKey(tree.privateKeys(slot)(path));
  expect(evmAddressOf(publicKey({ family: 'evm' }))).toBe(evm);
  expect(tronAddressOf(publicKey({ family: 'tron' }))).toBe(tron);
  expect(coins).toHaveLength(8);
  for (const coin of coins) {
    const chain = coin.chain === 'bitcoin' ? bitcoin : litecoin;
    const place = { change: true, index: 25 };
    const spender = publicKey({ family: 'utxo', ...coin, ...place });
    expect(coinAddressOf(spender, coin.script, chain)).toBe(coinAddressAt(chain, coin, place));
  }
});
