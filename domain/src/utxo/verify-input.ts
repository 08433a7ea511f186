import { schnorr, secp256k1 } from '@noble/curves/secp256k1.js';
import { p2pkh, p2sh, p2wpkh, RawTx, Script, SigHash, Transaction } from '@scure/btc-signer';
import { equalBytes, isBytes, sha256x2 } from '@scure/btc-signer/utils.js';
import { type RawOutput, type RawTransaction, withoutWitnesses } from './raw-transaction';

const TAPROOT_START = Uint8Array.of(0x51, 32);
const NOTHING = new Uint8Array();

const hasherOf = (transaction: RawTransaction) =>
  Transaction.fromRaw(RawTx.encode(transaction), { allowUnknownOutputs: true });

export function legacyDigest(
  transaction: RawTransaction,
  at: number,
  script: Uint8Array,
): Uint8Array {
  const inputs = transaction.inputs.map((input, index) => ({
    ...input,
    finalScriptSig: index === at ? script : NOTHING,
  }));
  return sha256x2(
    withoutWitnesses({ ...transaction, inputs }),
    Uint8Array.of(SigHash.ALL, 0, 0, 0),
  );
}

function verify(transaction: RawTransaction, at: number, spent: RawOutput[]): boolean {
  const [input, coin] = [transaction.inputs[at], spent[at]];
  if (!input || !coin) return false;
  const witness = transaction.witnesses?.[at] ?? [];
  const [signature, publicKey] = witness.length > 0 ? witness : Script.decode(input.finalScriptSig);
  if (!isBytes(signature)) return false;

  if (equalBytes(coin.script.subarray(0, 2), TAPROOT_START)) {
    const [scripts, amounts] = [spent.map((out) => out.script), spent.map((out) => out.amount)];
    const digest = hasherOf(transaction).preimageWitnessV1(at, scripts, SigHash.DEFAULT, amounts);
    return schnorr.verify(signature, digest, coin.script.subarray(2));
  }

  if (!isBytes(publicKey) || signature[signature.length - 1] !== SigHash.ALL) return false;
  const legacy = p2pkh(publicKey);
  const locks = witness.length > 0 ? [p2wpkh(publicKey), p2sh(p2wpkh(publicKey))] : [legacy];
  if (!locks.some(({ script }) => equalBytes(script, coin.script))) return false;
  const digest =
    witness.length > 0
      ? hasherOf(transaction).preimageWitnessV0(at, legacy.script, SigHash.ALL, coin.amount)
      : legacyDigest(transaction, at, legacy.script);
  const encoding = { prehash: false, format: 'der' } as const;
  return secp256k1.verify(signature.subarray(0, -1), digest, publicKey, encoding);
}

/** Whether the owner of an input's coin signed the whole transaction. `spent` is every input's coin. */
export function isInputSigned(transaction: RawTransaction, at: number, spent: RawOutput[]) {
  try {
    return verify(transaction, at, spent);
  } catch {
    return false;
  }
}
