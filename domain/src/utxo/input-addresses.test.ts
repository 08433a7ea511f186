import { secp256k1 } from '@noble/curves/secp256k1.js';
import { p2ms, p2sh, p2wsh, Transaction } from '@scure/btc-signer';
import { expect, test } from 'vitest';
import { coinAddressOf } from '../addresses/from-public-key';
import { bitcoin as chain } from '../chains/utxo-chains';
import type { ScriptType } from '../keys/account-keys';
import { deriveInputAddresses } from './input-addresses';
import { signPayment } from './sign';

const PRIVATE_KEY = new Uint8Array(32).fill(7);
const PUBLIC_KEY = secp256k1.getPublicKey(PRIVATE_KEY);
const RECIPIENT = 'bc1qhkfq3zahaqkkzx5mjnamwjsfpq2jk7z00ppggv';
const PREVIOUS_HASH = 'ab'.repeat(32);

function signSpend(script: ScriptType, uncompressed = false): string {
  const inputs = [{ hash: PREVIOUS_HASH, vout: 0, value: 2000n, script, uncompressed }];
  const outputs = [{ address: RECIPIENT, value: 1000n }];
  return signPayment({ chain, inputs, outputs }, () => PRIVATE_KEY).signed;
}

test.each(['wpkh', 'sh-wpkh', 'pkh'] as const)('derives the address of a %s input', (script) => {
  expect(deriveInputAddresses(signSpend(script), chain)).toEqual([
    coinAddressOf(PUBLIC_KEY, script, chain),
  ]);
});

test('derives the address of an uncompressed key', () => {
  expect(deriveInputAddresses(signSpend('pkh', true), chain)).toEqual([
    coinAddressOf(secp256k1.getPublicKey(PRIVATE_KEY, false), 'pkh', chain),
  ]);
});

test.each([
  ['P2SH', p2sh(p2ms(1, [PUBLIC_KEY]))],
  ['P2WSH', p2wsh(p2ms(1, [PUBLIC_KEY]))],
])('derives the address of a %s multisig input', (_, payment) => {
  const transaction = new Transaction({ allowLegacyWitnessUtxo: true });
  const witnessUtxo = { script: payment.script, amount: 2000n };
  transaction.addInput({ ...payment, txid: PREVIOUS_HASH, index: 0, witnessUtxo });
  transaction.addOutputAddress(RECIPIENT, 1000n);
  transaction.sign(PRIVATE_KEY);
  transaction.finalize();
  expect(deriveInputAddresses(transaction.hex, chain)).toEqual([payment.address]);
});

test('a Taproot input gives no address', () => {
  expect(deriveInputAddresses(signSpend('tr'), chain)).toEqual([]);
});

test('an undecodable transaction gives no address', () => {
  expect(deriveInputAddresses('abcd', chain)).toEqual([]);
});
