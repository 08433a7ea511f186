import { Address, OutScript } from '@scure/btc-signer';
import type { UtxoChain } from '../chains/chain';

export const scriptOfAddress = (address: string, chain: UtxoChain): Uint8Array =>
  OutScript.encode(Address(chain.network).decode(address));

/** Null for an output that has no address, such as OP_RETURN. */
export function addressOfScript(script: Uint8Array, chain: UtxoChain): string | null {
  try {
    return Address(chain.network).encode(OutScript.decode(script));
  } catch {
    return null;
  }
}
