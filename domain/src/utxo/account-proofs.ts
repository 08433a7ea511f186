import {
  coinKeyDeriver,
  isSingleKey,
  type KeyPlace,
  mainCoinKey,
  SCANNED_INDEXES,
} from '../addresses/coin-key';
import { addressOfScript } from '../addresses/coin-script';
import { coinAddressOf } from '../addresses/from-public-key';
import type { UtxoChain } from '../chains/chain';
import { bitcoin } from '../chains/utxo-chains';
import type { CoinKey, ScriptType } from '../keys/account-keys';
import type { UtxoFacts } from './facts';
import type { Coin } from './fund-payment';
import { hashOf, type Outpoint, type RawOutput, readTransaction } from './raw-transaction';
import { utxoError } from './utxo-errors';

export interface UtxoAccount {
  chain: UtxoChain;
  /** From the device's own storage, never from the server. */
  keys: readonly CoinKey[];
  facts: UtxoFacts;
}

export type AccountCoin = Coin & KeyPlace;
type ScriptPlace = KeyPlace & { script: ScriptType };

/** Holds the server's facts against the account's own keys. */
export function accountProofs({ chain, keys, facts }: UtxoAccount) {
  // Change at a far index would still be the user's, but no import would ever find it.
  if (facts.chain !== chain.key || facts.changeIndex >= SCANNED_INDEXES) {
    throw utxoError('coins_unproved');
  }
  const derivers = new Map(
    keys.filter((key) => key.chain === chain.key).map((key) => [key.script, coinKeyDeriver(key)]),
  );

  function addressAt(place: ScriptPlace): string {
    const derive = derivers.get(place.script);
    if (!derive) throw utxoError('coins_unproved');
    return coinAddressOf(derive(place), place.script, chain);
  }

  function ownOutput(output: RawOutput | undefined, place: ScriptPlace) {
    const address = addressAt(place);
    if (!output || addressOfScript(output.script, chain) !== address) {
      throw utxoError('coins_unproved');
    }
    return { ...output, address };
  }

  /** The output itself, out of the transaction whose hash the signature will cover. */
  function outputOf(coin: Outpoint & ScriptPlace): RawOutput {
    const digits = facts.previous[coin.hash];
    const previous = digits && readTransaction(digits);
    if (!previous || hashOf(previous) !== coin.hash) throw utxoError('coins_unproved');
    return ownOutput(previous.outputs[coin.vout], coin);
  }

  const mainKey = mainCoinKey(keys, chain);
  const uncompressed = mainKey.key.startsWith('04');

  return {
    uncompressed,
    needsReplayGuard: chain.key === bitcoin.key && isSingleKey(mainKey),
    claimedCoins: facts.coins.map((coin) => ({ ...coin, value: BigInt(coin.value), uncompressed })),
    ownOutput,
    outputOf,
    changeAddress: () =>
      addressAt({
        script: mainKey.script,
        change: true,
        index: facts.changeIndex,
      }),
    checkValues(coins: AccountCoin[]) {
      if (coins.some((coin) => outputOf(coin).amount !== coin.value)) {
        throw utxoError('coins_unproved');
      }
    },
  };
}
