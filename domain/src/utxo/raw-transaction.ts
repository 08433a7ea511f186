import { hex } from '@scure/base';
import { RawTx } from '@scure/btc-signer';
import { sha256x2 } from '@scure/btc-signer/utils.js';
import { utxoError } from './utxo-errors';

export type RawTransaction = ReturnType<typeof RawTx.decode>;
export interface RawOutput {
  script: Uint8Array;
  amount: bigint;
}
export interface Outpoint {
  hash: string;
  vout: number;
}

export function readTransaction(digits: string): RawTransaction {
  try {
    return RawTx.decode(hex.decode(digits));
  } catch {
    throw utxoError('coins_unreadable');
  }
}

/** The bytes that a transaction's hash covers. */
export const withoutWitnesses = (transaction: RawTransaction): Uint8Array =>
  RawTx.encode({ ...transaction, segwitFlag: false, witnesses: undefined });

export const hashOf = (transaction: RawTransaction) =>
  hex.encode(sha256x2(withoutWitnesses(transaction)).reverse());

export const virtualSizeOf = (transaction: RawTransaction) =>
  Math.ceil((3 * withoutWitnesses(transaction).length + RawTx.encode(transaction).length) / 4);

export const outpointsOf = ({ inputs }: RawTransaction): Outpoint[] =>
  inputs.map(({ txid, index }) => ({ hash: hex.encode(txid), vout: index }));

export const outpointName = ({ hash, vout }: Outpoint) => `${hash}:${vout}`;
