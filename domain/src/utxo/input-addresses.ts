import { Address, Script } from '@scure/btc-signer';
import { hash160, isBytes, sha256 } from '@scure/btc-signer/utils.js';
import type { UtxoChain } from '../chains/chain';
import { readTransaction } from './raw-transaction';

const isPublicKey = ({ length, 0: prefix }: Uint8Array) =>
  length === 33 ? prefix === 2 || prefix === 3 : length === 65 && prefix === 4;

/** An input's last element is the public key or the script that its address is the hash of. */
function deriveSpentScript(scriptSig: Uint8Array, witness: Uint8Array[]) {
  const lastPush = Script.decode(scriptSig).pop();
  if (isBytes(lastPush)) {
    return { type: isPublicKey(lastPush) ? 'pkh' : 'sh', hash: hash160(lastPush) } as const;
  }
  const lastWitnessItem = witness[witness.length - 1];
  if (!lastWitnessItem || witness.length === 1) return undefined;
  return isPublicKey(lastWitnessItem)
    ? ({ type: 'wpkh', hash: hash160(lastWitnessItem) } as const)
    : ({ type: 'wsh', hash: sha256(lastWitnessItem) } as const);
}

/**
 * The distinct addresses that `rawTransaction` spends from, without loading its previous outputs.
 * A Taproot input does not reveal its address. An undecodable transaction gives none.
 */
export function deriveInputAddresses(rawTransaction: string, chain: UtxoChain): string[] {
  try {
    const { inputs, witnesses = [] } = readTransaction(rawTransaction);
    const addresses = inputs
      .flatMap(
        (input, index) => deriveSpentScript(input.finalScriptSig, witnesses[index] ?? []) ?? [],
      )
      .map((script) => Address(chain.network).encode(script));
    return [...new Set(addresses)];
  } catch {
    return [];
  }
}
