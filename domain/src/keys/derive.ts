import { secp256k1 } from '@noble/curves/secp256k1.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { HDKey } from '@scure/bip32';
import { z } from 'zod';
import { evmAddressOf, tronAddressOf } from '../addresses/from-public-key';
import { chainError } from '../chains/chains';
import { utxoChains } from '../chains/utxo-chains';
import {
  type AccountKeys,
  type KeyPath,
  type PrivateKeyAt,
  type ScriptType,
  scriptTypeSchema,
} from './account-keys';
import type { KeySource } from './secret';

/**
 * Which of a phrase's accounts. On EVM chains and TRON, most wallets count in the path's last
 * step (`standard`) and Ledger Live in its third (`ledger`). Coins have one style only.
 */
export const slotSchema = z.object({
  style: z.enum(['standard', 'ledger']),
  index: z.number().int().min(0),
});
export type Slot = z.infer<typeof slotSchema>;
export const FIRST_SLOT: Slot = { style: 'standard', index: 0 };

const PURPOSE: Record<ScriptType, number> = { wpkh: 84, 'sh-wpkh': 49, pkh: 44, tr: 86 };
const COIN_TYPE = { evm: 60, tron: 195 };

export function addressPath(family: 'evm' | 'tron', { style, index }: Slot): string {
  const steps = style === 'ledger' ? `${index}'/0/0` : `0'/0/${index}`;
  return `m/44'/${COIN_TYPE[family]}'/${steps}`;
}

function coinAccountPath(chainKey: string, script: ScriptType, slot: Slot): string {
  const chain = utxoChains.find(({ key }) => key === chainKey);
  if (!chain) throw chainError('chain_unknown');
  return `m/${PURPOSE[script]}'/${chain.coinType}'/${slot.index}'`;
}

function fullPath(path: KeyPath, slot: Slot): string {
  if (path.family !== 'utxo') return addressPath(path.family, slot);
  return `${coinAccountPath(path.chain, path.script, slot)}/${Number(path.change)}/${path.index}`;
}

interface KeyNode {
  privateKey: Uint8Array;
  publicKey: Uint8Array;
  /** As `CoinKey.key` has it. */
  watchKey: string;
}

/** Each step costs a curve multiplication, so paths share their parents. */
export function seedTree(seed: Uint8Array): (path: string) => KeyNode {
  const nodes = new Map([['m', HDKey.fromMasterSeed(seed)]]);
  function nodeAt(path: string): HDKey {
    const cut = path.lastIndexOf('/');
    const node = nodes.get(path) ?? nodeAt(path.slice(0, cut)).derive(`m${path.slice(cut)}`);
    nodes.set(path, node);
    return node;
  }
  return (path) => {
    const { privateKey, publicKey, publicExtendedKey } = nodeAt(path);
    if (!privateKey || !publicKey) throw new Error('A seed must derive private keys');
    return { privateKey, publicKey, watchKey: publicExtendedKey };
  };
}

function singleKey({ bytes, uncompressed }: KeySource): () => KeyNode {
  const publicKey = secp256k1.getPublicKey(bytes, !uncompressed);
  return () => ({ privateKey: bytes.slice(), publicKey, watchKey: bytesToHex(publicKey) });
}

export interface KeyTree {
  addresses(slot?: Slot): Pick<AccountKeys, 'evm' | 'tron'>;
  accountKeys(slot?: Slot): AccountKeys;
  privateKeys(slot?: Slot): PrivateKeyAt;
}

export function keyTree(source: KeySource): KeyTree {
  const nodeAt = source.kind === 'phrase' ? seedTree(source.bytes) : singleKey(source);
  // SegWit forbids long public keys.
  const scripts: ScriptType[] = source.uncompressed ? ['pkh'] : scriptTypeSchema.options;
  const addresses = (slot = FIRST_SLOT) => ({
    evm: evmAddressOf(nodeAt(addressPath('evm', slot)).publicKey),
    tron: tronAddressOf(nodeAt(addressPath('tron', slot)).publicKey),
  });
  return {
    addresses,
    accountKeys: (slot = FIRST_SLOT) => ({
      ...addresses(slot),
      coins: utxoChains.flatMap(({ key: chain }) =>
        scripts.map((script) => ({
          chain,
          script,
          key: nodeAt(coinAccountPath(chain, script, slot)).watchKey,
        })),
      ),
    }),
    privateKeys:
      (slot = FIRST_SLOT) =>
      (path) =>
        nodeAt(fullPath(path, slot)).privateKey,
  };
}
