import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { secp256k1 } from '@noble/curves/secp256k1.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { createBase58check } from '@scure/base';
import { describe, expect, test } from 'vitest';
import { scriptCrypto } from '../../../dev/device/script-crypto';
import { coinAddressAt } from '../addresses/coin-key';
import { chainByKey } from '../chains/chains';
import { orRefusal } from '../errors';
import { keyTree, seedTree } from './derive';
import { parsePhrase } from './phrase';
import { parsePrivateKey } from './private-key';
import { keySourceOf } from './secret';

const folder = process.env.VECTORS_DIR;
const load = (name) => JSON.parse(readFileSync(join(folder, `${name}.json`), 'utf8'));
const sourceOf = ({ mnemonic, passphrase = '', privateKey }) =>
  keySourceOf(
    mnemonic
      ? { kind: 'phrase', phrase: parsePhrase(mnemonic), passphrase }
      : { kind: 'key', key: privateKey },
    scriptCrypto.pbkdf2Sha512,
  );
const decode = (extendedKey) => createBase58check(sha256).decode(extendedKey);
const coinKey = ({ coins }, chain, script) =>
  coins.find((coin) => coin.chain === chain && coin.script === script);

describe.skipIf(!folder)('published vectors', () => {
  test.each(['bip39-english', 'bip39-chinese-simplified'])('%s', async (name) => {
    const { passphrase, vectors } = load(name);
    expect(vectors).toHaveLength(24);
    for (const { mnemonic, seed, xprv } of vectors) {
      const { bytes } = await sourceOf({ mnemonic, passphrase });
      expect(bytesToHex(bytes)).toBe(seed);
      expect(seedTree(bytes)('m').privateKey).toEqual(decode(xprv).slice(-32));
    }
  });

  test('bip32', () => {
    expect.hasAssertions();
    for (const { seed, chains } of load('bip32').valid) {
      const nodeAt = seedTree(hexToBytes(seed));
      for (const { path, xpub, xprv } of chains) {
        expect(nodeAt(path)).toMatchObject({ watchKey: xpub, privateKey: decode(xprv).slice(-32) });
      }
    }
  });

  test('bip44, apart from the version bytes', async () => {
    expect.hasAssertions();
    for (const row of load('bip44').accounts) {
      const { key } = coinKey(keyTree(await sourceOf(row)).accountKeys(), row.chain, 'pkh');
      expect(decode(key).slice(4)).toEqual(decode(row.xpub).slice(4));
    }
  });

  test('bip49, whose only vector is on the test network', async () => {
    const vector = load('bip49');
    const { path, publicKey } = vector.nodes.at(-1);
    const { privateKey } = seedTree((await sourceOf(vector)).bytes)(path);
    expect(bytesToHex(secp256k1.getPublicKey(privateKey))).toBe(publicKey);
  });

  test.each([
    ['bip84', 'wpkh'],
    ['bip86', 'tr'],
  ])('%s', async (name, script) => {
    expect.assertions(3);
    const vector = load(name);
    const key = coinKey(keyTree(await sourceOf(vector)).accountKeys(), 'bitcoin', script);
    for (const { path, address } of vector.nodes.filter((node) => node.address)) {
      const [change, index] = path.split('/').slice(-2).map(Number);
      expect(coinAddressAt(chainByKey('bitcoin'), key, { change: change === 1, index })).toBe(
        address,
      );
    }
  });

  test('wallet-core addresses', async () => {
    expect.assertions(12);
    const { fromMnemonic, fromPrivateKey } = load('wallet-core-addresses');
    for (const row of [...fromMnemonic, ...fromPrivateKey]) {
      const keys = keyTree(await sourceOf(row)).accountKeys();
      const first = { change: false, index: 0 };
      const address = row.type
        ? coinAddressAt(chainByKey(row.chain), coinKey(keys, row.chain, row.type.slice(2)), first)
        : keys[row.chain === 'tron' ? 'tron' : 'evm'];
      expect(address).toBe(row.address);
    }
  });

  test('Bitcoin Core keys: main network read, test networks refused', () => {
    expect.hasAssertions();
    for (const row of load('bitcoin-key-io-valid').filter(({ isPrivkey }) => isPrivkey)) {
      expect(orRefusal(() => parsePrivateKey(row.text))).toMatchObject(
        row.chain === 'main'
          ? { bytes: hexToBytes(row.privateKey), uncompressed: !row.isCompressed }
          : { code: 'key_other_network' },
      );
    }
  });
});
