import { hex } from '@scure/base';
import { HDKey } from '@scure/bip32';
import { OutScript } from '@scure/btc-signer';
import { coinKeyDeriver, isSingleKey, type KeyPlace } from '@sycee/domain/addresses/coin-key';
import { addressOfScript } from '@sycee/domain/addresses/coin-script';
import type { UtxoChain } from '@sycee/domain/chains/chain';
import { scriptTypeSchema } from '@sycee/domain/keys/account-keys';
import { z } from 'zod';
import { deriveAddresses } from '../../../server/src/chains/utxo/derive-addresses';
import type { CoinLedger } from './coin-ledger';
import { faucetAddress } from './faucet';

const DESCRIPTOR = /^(sh\(wpkh|wpkh|pkh|tr)\((\w+)(?:\/([01])\/\*)?\)+$/;
const INDEXES_PER_STEP = 100;

const scanObjectsSchema = z.array(
  z.union([
    z.string().transform((desc) => ({ desc, range: 0 })),
    z.object({ desc: z.string(), range: z.number() }),
  ]),
);

/** As Core names a derived key: its parent's fingerprint, its path, then the key. */
function keyExpression(key: string, place: KeyPlace): string {
  if (isSingleKey({ key })) return key;
  const fingerprint = HDKey.fromExtendedKey(key).fingerprint.toString(16).padStart(8, '0');
  const derived = hex.encode(coinKeyDeriver({ key })(place));
  return `[${fingerprint}/${Number(place.change)}/${place.index}]${derived}`;
}

/** `scantxoutset`, for single-key descriptors. */
export async function scanDescriptors(chain: UtxoChain, ledger: CoinLedger, objects: unknown) {
  const tip = { height: ledger.blocks.length - 1, bestblock: ledger.blocks.at(-1)?.hash };
  const faucet = faucetAddress(chain);
  const unclaimed = new Set(
    [...ledger.unspent.values()]
      .map((coin) => ({ ...coin, address: addressOfScript(coin.script, chain) }))
      .filter(({ address }) => address !== faucet)
      .map((coin) => ({ ...coin, kind: OutScript.decode(coin.script).type })),
  );

  const unspents = [];
  for (const { desc, range } of scanObjectsSchema.parse(objects)) {
    const [, wrapper = '', key = '', branch] = DESCRIPTOR.exec(desc) ?? [];
    const script = scriptTypeSchema.parse(wrapper.replace('(', '-'));
    // Deriving is slow, so it stops once no coin is left that could match.
    const couldMatch = () =>
      [...unclaimed].some(({ kind }) => kind === script.replace('-wpkh', ''));
    for (let from = 0; from <= range && couldMatch(); from += INDEXES_PER_STEP) {
      const span = {
        change: branch === '1',
        from,
        to: Math.min(from + INDEXES_PER_STEP, range + 1),
      };
      const places = await deriveAddresses(chain, { key, script }, span);
      for (const coin of unclaimed) {
        const place = places.find(({ address }) => address === coin.address);
        if (!place) continue;
        unclaimed.delete(coin);
        unspents.push({
          txid: coin.hash,
          vout: coin.vout,
          height: coin.height,
          amount: Number(coin.amount) / 1e8,
          scriptPubKey: hex.encode(coin.script),
          desc: desc.replace(/[^()]+(?=\))/, keyExpression(key, place)),
        });
      }
    }
  }
  return { success: true, ...tip, unspents };
}
