import { scriptOfAddress } from '../addresses/coin-script';
import type { UtxoChain } from '../chains/chain';
import type { ScriptType } from '../keys/account-keys';
import { REPLAY_GUARD } from './replay-guard';

/** Weight units, with the longest signature that each can have. */
const INPUT_WEIGHT: Record<ScriptType, number> = {
  wpkh: 272,
  'sh-wpkh': 364,
  pkh: 593,
  tr: 230,
};

const UNCOMPRESSED_KEY_WEIGHT = 128;

export interface Spending {
  script: ScriptType;
  /** An old imported key, whose one address is of its 65-byte public key. */
  uncompressed?: boolean;
}

export const inputWeight = ({ script, uncompressed }: Spending) =>
  INPUT_WEIGHT[script] + (uncompressed ? UNCOMPRESSED_KEY_WEIGHT : 0);

/** Version, SegWit marker, one-byte counts and lock time. */
export const ENVELOPE_WEIGHT = 42;

const OUTPUT_HEADER_BYTES = 9;
const SPENDING_BYTES = { witness: 67, legacy: 148 };

const outputBytes = (address: string, chain: UtxoChain) =>
  OUTPUT_HEADER_BYTES + scriptOfAddress(address, chain).length;

export const outputWeight = (address: string, chain: UtxoChain) => 4 * outputBytes(address, chain);

export const REPLAY_GUARD_WEIGHT = 4 * (OUTPUT_HEADER_BYTES + REPLAY_GUARD.script.length);

/** The least that nodes relay to an address: what making and spending the output would cost. */
export function dustLimit(address: string, chain: UtxoChain): bigint {
  const kind = address.startsWith(`${chain.network.bech32}1`) ? 'witness' : 'legacy';
  return BigInt((outputBytes(address, chain) + SPENDING_BYTES[kind]) * chain.dustRelayFee);
}
