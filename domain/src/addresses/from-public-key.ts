import { p2pkh, p2sh, p2tr, p2wpkh } from '@scure/btc-signer';
import { computeAddress, hexlify } from 'ethers';
import type { Chain, UtxoChain } from '../chains/chain';
import type { ScriptType } from '../keys/account-keys';
import { tronFromEvm } from './tron-address';

export const evmAddressOf = (publicKey: Uint8Array) => computeAddress(hexlify(publicKey));
export const tronAddressOf = (publicKey: Uint8Array) => tronFromEvm(evmAddressOf(publicKey));

export function coinPaymentOf(
  publicKey: Uint8Array,
  script: ScriptType,
  { network }: UtxoChain,
): { address: string; script: Uint8Array } {
  switch (script) {
    case 'wpkh':
      return p2wpkh(publicKey, network);
    case 'sh-wpkh':
      return p2sh(p2wpkh(publicKey, network), network);
    case 'pkh':
      return p2pkh(publicKey, network);
    case 'tr':
      return p2tr(publicKey.subarray(1), undefined, network);
  }
}

export const coinAddressOf = (publicKey: Uint8Array, script: ScriptType, chain: UtxoChain) =>
  coinPaymentOf(publicKey, script, chain).address;

export function addressOfPublicKey(publicKey: Uint8Array, chain: Chain): string {
  if (chain.family === 'utxo') return coinAddressOf(publicKey, 'wpkh', chain);
  return chain.family === 'tron' ? tronAddressOf(publicKey) : evmAddressOf(publicKey);
}
