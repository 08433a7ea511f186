import { setImmediate as letOthersRun } from 'node:timers/promises';
import { coinKeyDeriver, isSingleKey, type KeyPlace } from '@sycee/domain/addresses/coin-key';
import { coinAddressOf } from '@sycee/domain/addresses/from-public-key';
import type { UtxoChain } from '@sycee/domain/chains/chain';
import type { CoinKey } from '@sycee/domain/keys/account-keys';

const ADDRESSES_PER_TURN = 10;

/** One branch from `from` up to but not including `to`. A single key has one address in all. */
export async function deriveAddresses(
  chain: UtxoChain,
  key: Pick<CoinKey, 'key' | 'script'>,
  { change, from, to }: { change: boolean; from: number; to: number },
): Promise<(KeyPlace & { address: string })[]> {
  const derive = coinKeyDeriver(key);
  const end = isSingleKey(key) ? Number(!change) : to;
  const addresses = [];
  for (let index = from; index < end; index += 1) {
    const address = coinAddressOf(derive({ change, index }), key.script, chain);
    addresses.push({ change, index, address });
    if (addresses.length % ADDRESSES_PER_TURN === 0) await letOthersRun();
  }
  return addresses;
}
