import { hex } from '@scure/base';
import { Address, OutScript } from '@scure/btc-signer';
import type { UtxoChain } from '../chains/chain';

// `OutScript.decode` also checks Taproot keys against the curve, which is too slow for whole blocks.
const TEMPLATES = [
  ['wpkh', /^0014(.{40})$/],
  ['tr', /^5120(.{64})$/],
  ['pkh', /^76a914(.{40})88ac$/],
  ['sh', /^a914(.{40})87$/],
  ['wsh', /^0020(.{64})$/],
] as const;

export const scriptOfAddress = (address: string, chain: UtxoChain): Uint8Array =>
  OutScript.encode(Address(chain.network).decode(address));

/** Null for an output that no wallet can own, such as OP_RETURN or pay-to-anchor. */
export function addressOfScript(script: Uint8Array, chain: UtxoChain): string | null {
  const digits = hex.encode(script);
  for (const [type, template] of TEMPLATES) {
    const program = template.exec(digits)?.[1];
    if (!program) continue;
    const bytes = hex.decode(program);
    return Address(chain.network).encode(
      type === 'tr' ? { type, pubkey: bytes } : { type, hash: bytes },
    );
  }
  return null;
}
