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
  const coins = [...ledger.unspent.values()]
    .map((coin) => ({ ...coin, address: addressOfScript(coin.script, chain) }))
    .filter(({ address }) => address !== faucet);
  const kinds = new Set<string>(coins.map(({ script }) => OutScript.decode(script).type));

  const unspents = [];
  for (const { desc, range } of scanObjectsSchema.parse(objects)) {
    const [, wrapper = '', key = '', branch] = DESCRIPTOR.exec(desc) ?? [];
    const script = scriptTypeSchema.parse(wrapper.replace('(', '-'));
    // Deriving is slow in JavaScript, so it is spared where no coin could match.
    if (!kinds.has(script.replace('-wpkh', ''))) continue;
    const span = { change: branch === '1', from: 0, to: range + 1 };
    const places = await deriveAddresses(chain, { key, script }, span);
    for (const coin of coins) {
      const place = places.find(({ address }) => address === coin.address);
      if (!place) continue;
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
  return { success: true, ...tip, unspents };
}
