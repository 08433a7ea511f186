import { parseAddress } from '@sycee/domain/addresses/parse-address';
import type { UtxoChain } from '@sycee/domain/chains/chain';
import { speeds } from '@sycee/domain/evm/facts';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { type FeeRates, TARGET_BLOCKS } from '@sycee/domain/utxo/facts';
import type { LocalChain, LocalChainOptions } from '../local-chain';
import { serveNode, stateFile } from '../stand-in';
import { coinLedger, type SavedCoins, toEntry } from './coin-ledger';
import { coreMethods } from './core-methods';
import { coinFaucet, faucetPremine } from './faucet';
import { acceptTransaction } from './mempool-rules';

export interface LocalUtxoChain extends LocalChain {
  /** The faucet replaces a waiting payment with one to itself. Returns the new hash. */
  takeBack(hash: string): Promise<string>;
  /** The node forgets a waiting transaction, as it does when its mempool is full. */
  evict(hash: string): void;
  setFeeRates(rates: FeeRates): void;
}

const isLocalUtxo = (local: LocalChain): local is LocalUtxoChain => 'takeBack' in local;

export function localUtxo(local: LocalChain): LocalUtxoChain {
  if (!isLocalUtxo(local)) throw new Error(`${local.chain.name} is not a local UTXO chain`);
  return local;
}

/** A stand-in for Bitcoin Core or Litecoin Core. */
export async function startUtxoChain(
  chain: UtxoChain,
  options: LocalChainOptions = {},
): Promise<LocalUtxoChain> {
  const ledger = coinLedger(chain, stateFile<SavedCoins>(chain, options), faucetPremine(chain));
  const faucet = coinFaucet(chain, ledger);
  let automine = true;
  let feeRates: FeeRates = { slow: 2000, normal: 5000, fast: 10_000 };

  function submit(signed: string): string {
    const entry = toEntry(signed);
    if (ledger.mempool.has(entry.hash)) return entry.hash;
    acceptTransaction(chain, ledger, entry);
    if (automine) ledger.mine(1);
    return entry.hash;
  }
  const feeRateWithin = (blocks: number) =>
    feeRates[speeds.find((speed) => TARGET_BLOCKS[speed] <= blocks) ?? 'fast'];

  return {
    ...(await serveNode(chain, coreMethods({ chain, ledger, submit, feeRateWithin }))),
    assets: [chain.coin.asset],
    mine: async (blocks) => ledger.mine(blocks),
    finalize: async () => ledger.mine(chain.confirmations),
    reorganize: async (depth) => ledger.reorganize(depth),
    evict: (hash) => ledger.evict([hash]),
    async pay(address, asset, amount) {
      if (asset !== chain.coin.asset) throw new Error(`${chain.name} has no ${asset}`);
      const units = parseAmount(amount, chain.coin.decimals);
      return submit(faucet.payment(parseAddress(address, chain), units));
    },
    async takeBack(hash) {
      const waiting = ledger.mempool.get(hash);
      if (!waiting) throw new Error(`${hash} is not in the mempool`);
      return submit(faucet.doubleSpend(waiting));
    },
    async setAutomine(on) {
      automine = on;
    },
    setFeeRates(rates) {
      feeRates = rates;
    },
  };
}
