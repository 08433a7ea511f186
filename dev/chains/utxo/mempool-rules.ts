import { addressOfScript } from '@sycee/domain/addresses/coin-script';
import type { UtxoChain } from '@sycee/domain/chains/chain';
import { sum } from '@sycee/domain/money/units';
import { type RawOutput, virtualSizeOf } from '@sycee/domain/utxo/raw-transaction';
import { dustLimit } from '@sycee/domain/utxo/sizes';
import { isInputSigned } from '@sycee/domain/utxo/verify-input';
import { CORE_CODES, CoreError } from '../../../server/src/chains/utxo/core-rpc';
import type { CoinLedger, Entry } from './coin-ledger';

const LAST_REPLACEABLE_SEQUENCE = 0xffff_fffd;

const rejected = (reason: string) => new CoreError(CORE_CODES.rejected, reason);
const totalOf = (outputs: RawOutput[]) => sum(outputs.map(({ amount }) => amount));
/** Also the least fee, at Core's relay rate of one unit a virtual byte. */
const sizeOf = ({ raw }: Entry) => BigInt(virtualSizeOf(raw));

const coinsSpentBy = (ledger: CoinLedger, { spends }: Entry) =>
  spends.map((outpoint) => {
    const coin = ledger.coinAt(outpoint);
    if (!coin) throw new CoreError(CORE_CODES.missingInputs, 'bad-txns-inputs-missingorspent');
    return coin;
  });

const feeOf = (ledger: CoinLedger, entry: Entry) =>
  totalOf(coinsSpentBy(ledger, entry)) - totalOf(entry.raw.outputs);

const spendsFrom = ({ spends }: Entry, parents: Entry[]) =>
  spends.some((outpoint) => parents.some(({ hash }) => outpoint.startsWith(hash)));

/** BIP-125. */
function checkReplacement(ledger: CoinLedger, entry: Entry, conflicts: Entry[]) {
  const fee = feeOf(ledger, entry);
  for (const conflict of conflicts) {
    if (conflict.raw.inputs.every(({ sequence }) => sequence > LAST_REPLACEABLE_SEQUENCE)) {
      throw rejected('txn-mempool-conflict');
    }
    if (fee * sizeOf(conflict) <= feeOf(ledger, conflict) * sizeOf(entry)) {
      throw rejected('insufficient fee');
    }
  }
  const evicted: Entry[] = [];
  for (const waiting of ledger.mempool.values()) {
    if (conflicts.includes(waiting) || spendsFrom(waiting, evicted)) evicted.push(waiting);
  }
  if (spendsFrom(entry, evicted)) throw rejected('bad-txns-spends-conflicting-tx');
  const spentBefore = conflicts.flatMap(({ spends }) => spends);
  if (entry.spends.some((coin) => !spentBefore.includes(coin) && !ledger.unspent.has(coin))) {
    throw rejected('replacement-adds-unconfirmed');
  }
  if (fee < sum(evicted.map((gone) => feeOf(ledger, gone))) + sizeOf(entry)) {
    throw rejected('insufficient fee');
  }
}

/** Puts a transaction in the mempool, or refuses it with Core's code and reason. */
export function acceptTransaction(chain: UtxoChain, ledger: CoinLedger, entry: Entry) {
  const { hash, raw, spends } = entry;
  if (raw.outputs.some((_, vout) => ledger.unspent.has(`${hash}:${vout}`))) {
    throw new CoreError(CORE_CODES.alreadyMined, 'Transaction already in block chain');
  }
  if (new Set(spends).size < spends.length) throw rejected('bad-txns-inputs-duplicate');
  // This short chain stands for the end of the real one, which is past the row's lock height.
  if (raw.lockTime >= chain.lockHeight + ledger.blocks.length) throw rejected('non-final');
  for (const { script, amount } of raw.outputs) {
    const address = addressOfScript(script, chain);
    if (address && amount < dustLimit(address, chain)) throw rejected('dust');
  }
  const fee = feeOf(ledger, entry);
  if (fee < 0n) throw rejected('bad-txns-in-belowout');
  if (fee < sizeOf(entry)) throw rejected(`min relay fee not met, ${fee} < ${sizeOf(entry)}`);

  const conflicts = spends.flatMap((outpoint) => ledger.spenderOf(outpoint) ?? []);
  if (conflicts.length > 0) checkReplacement(ledger, entry, conflicts);
  const spent = coinsSpentBy(ledger, entry);
  if (!spent.every((_, at) => isInputSigned(raw, at, spent))) {
    throw rejected('mandatory-script-verify-flag-failed');
  }
  ledger.admit(entry, conflicts);
}
