import { secp256k1 } from '@noble/curves/secp256k1.js';
import { hex } from '@scure/base';
import { TEST_NETWORK } from '@scure/btc-signer';
import { describe, expect, test } from 'vitest';
import { hasVectors, loadVectors } from '../../../dev/vectors';
import { bitcoin } from '../chains/utxo-chains';
import { orRefusal, SyceeError } from '../errors';
import { scriptOfAddress } from './coin-script';
import { coinAddressOf } from './from-public-key';
import { parseAddress } from './parse-address';
import { parsePaymentRequest } from './payment-request';

const read = (text, chain = 'bitcoin') => orRefusal(() => parseAddress(text, chain));
const isOnCurve = (x) => secp256k1.utils.isValidPublicKey(hex.decode(`02${x}`));

describe.skipIf(!hasVectors)('published vectors', () => {
  test('Bitcoin addresses give their scripts, but for those that nobody could spend safely today', () => {
    const rows = [
      ...['bip173', 'bip350'].flatMap((name) => loadVectors(name).valid),
      ...loadVectors('bitcoin-key-io-valid').filter(({ isPrivkey }) => !isPrivkey),
    ];
    expect.assertions(rows.length);
    for (const { text, address = text, chain, scriptPubKey } of rows) {
      const isTaproot = /^5120/.test(scriptPubKey) && isOnCurve(scriptPubKey.slice(4));
      if (chain !== 'main' && !/^bc1/i.test(address)) {
        expect(read(address)).toBeInstanceOf(SyceeError);
      } else if (/^(5|60)/.test(scriptPubKey) && !isTaproot) {
        // A future witness version, or a Taproot program that is no public key.
        expect(read(address).code).toBe('address_unsupported');
      } else {
        expect(hex.encode(scriptOfAddress(read(address), bitcoin))).toBe(scriptPubKey);
      }
    }
  });

  test('invalid Bitcoin and TRON addresses are refused', () => {
    const { invalid, invalidSinceBip350 } = loadVectors('bip173');
    const results = [
      ...[...invalid, ...invalidSinceBip350, ...loadVectors('bip350').invalid].map(({ address }) =>
        read(address),
      ),
      ...loadVectors('wallet-core-addresses').invalidTron.map((text) => read(text, 'tron')),
    ];
    expect(results).toEqual(Array(32).fill(expect.any(SyceeError)));
  });

  test('bip49’s address, on the test network', () => {
    const { publicKey, address } = loadVectors('bip49').nodes.at(-1);
    const testnet = { ...bitcoin, network: TEST_NETWORK };
    expect(coinAddressOf(hex.decode(publicKey), 'sh-wpkh', testnet)).toBe(address);
  });

  test('eip55', () => {
    const { checksummed } = loadVectors('eip55');
    expect(checksummed.map((address) => read(address.toLowerCase(), 'ethereum'))).toEqual(
      checksummed,
    );
  });

  test('bip21, with a valid address in place of its deliberately broken one', () => {
    const { address, valid, invalid, invalidPerBip321 } = loadVectors('bip21');
    const mended = (uri) => uri.replace(address, '37VucYSaXLCAsxYyAPfbSi9eh4iEcbShgf');
    expect.assertions(14);
    for (const { uri, amountSats, label, message } of valid) {
      const request = parsePaymentRequest(mended(uri));
      expect([request.units?.toString(), request.label, request.message]).toEqual([
        amountSats,
        label,
        message,
      ]);
      expect(() => parsePaymentRequest(uri)).toThrow('typing mistake');
    }
    for (const { uri } of [...invalid, ...invalidPerBip321]) {
      expect(() => parsePaymentRequest(mended(uri))).toThrow(SyceeError);
    }
  });

  test('eip681, whose first address fails its checksum', () => {
    expect.assertions(3);
    for (const row of loadVectors('eip681').examples) {
      const { to, contract, units } = parsePaymentRequest(row.uri.toLowerCase());
      expect([to.toLowerCase(), contract?.toLowerCase(), String(units)]).toEqual([
        row.recipient.toLowerCase(),
        row.token,
        row.amount,
      ]);
      if (row.recipientPassesEip55 === false)
        expect(() => parsePaymentRequest(row.uri)).toThrow('typing mistake');
    }
  });
});
