import { hex } from '@scure/base';
import { HDKey } from '@scure/bip32';
import type { UtxoChain } from '../chains/chain';
import { type CoinKey, scriptTypeSchema } from '../keys/account-keys';
import { addressError } from './address-errors';
import { coinAddressOf } from './from-public-key';

/** An import looks this far along each branch, so no address beyond it is ever handed out. */
export const SCANNED_INDEXES = 1000;

export interface KeyPlace {
  change: boolean;
  index: number;
}

export const isSingleKey = ({ key }: Pick<CoinKey, 'key'>) => !key.startsWith('xpub');

/** Gives the public key at a place, deriving each branch only once. */
export function coinKeyDeriver(coinKey: Pick<CoinKey, 'key'>): (place: KeyPlace) => Uint8Array {
  if (isSingleKey(coinKey)) return () => hex.decode(coinKey.key);
  const branches: HDKey[] = [];
  return ({ change, index }) => {
    const branch = Number(change);
    branches[branch] ??= HDKey.fromExtendedKey(coinKey.key).deriveChild(branch);
    const { publicKey } = branches[branch].deriveChild(index);
    if (!publicKey) throw new Error('An extended key gave no public key.');
    return publicKey;
  };
}

export const coinAddressAt = (chain: UtxoChain, coinKey: CoinKey, place: KeyPlace) =>
  coinAddressOf(coinKeyDeriver(coinKey)(place), coinKey.script, chain);

/** The key that receives payments and change: native SegWit where the account has it. */
export function mainCoinKey(keys: readonly CoinKey[], chain: UtxoChain): CoinKey {
  const [main] = scriptTypeSchema.options.flatMap((script) =>
    keys.filter((key) => key.chain === chain.key && key.script === script),
  );
  if (!main) throw addressError('address_missing', { chain: chain.name });
  return main;
}

/** The server only suggests the index, so it cannot show an address that the phrase would miss. */
export const receiveAddress = (chain: UtxoChain, keys: readonly CoinKey[], index: number) =>
  coinAddressAt(chain, mainCoinKey(keys, chain), { change: false, index: index % SCANNED_INDEXES });
