import { secp256k1 } from '@noble/curves/secp256k1.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { PrivateKeyAt } from '../keys/account-keys';
import { type TronTransaction, tronHashOf, writeRawData, writeSigned } from './transaction';

export function signTron(
  { transaction }: { transaction: TronTransaction },
  privateKeyAt: PrivateKeyAt,
): { hash: string; signed: string } {
  const privateKey = privateKeyAt({ family: 'tron' });
  const recoverable = secp256k1.sign(writeRawData(transaction), privateKey, {
    format: 'recovered',
  });
  // TRON wants the recovery byte last.
  const signature = concatBytes(recoverable.subarray(1), recoverable.subarray(0, 1));
  return { hash: tronHashOf(transaction), signed: writeSigned(transaction, signature) };
}
