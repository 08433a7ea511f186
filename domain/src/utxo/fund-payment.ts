import type { UtxoChain } from '../chains/chain';
import { divide, greatest, sum, toDecimal } from '../money/units';
import { MAX_COINS } from './facts';
import { type Outpoint, outpointName, readTransaction, virtualSizeOf } from './raw-transaction';
import { REPLAY_GUARD } from './replay-guard';
import {
  dustLimit,
  ENVELOPE_WEIGHT,
  inputWeight,
  outputWeight,
  REPLAY_GUARD_WEIGHT,
  type Spending,
} from './sizes';
import { utxoError } from './utxo-errors';

export interface Coin extends Outpoint, Spending {
  value: bigint;
}

export interface PaymentOrder<Spendable extends Coin> {
  chain: UtxoChain;
  coins: readonly Spendable[];
  to: string;
  amount: bigint | 'max';
  changeTo: string;
  /** In base units per 1,000 virtual bytes. */
  feeRate: number;
  /** A pending transaction to outbid. All of its coins are spent again, so only one can confirm. */
  replaces?: { signed: string; coins: readonly Spendable[]; descendantFees?: bigint };
  /** Adds the `REPLAY_GUARD` output. */
  hasReplayGuard?: boolean;
}

export interface FundedPayment<Spendable extends Coin> {
  chain: UtxoChain;
  inputs: Spendable[];
  outputs: { address: string; value: bigint }[];
  to: string;
  amount: bigint;
  /** Includes the amount of the replay guard, which is not in `outputs`. */
  fee: bigint;
  hasReplayGuard?: boolean;
}

/** Core's `-incrementalrelayfee`: what a replacement pays for its own relay. */
const REPLACEMENT_RATE = 1000n;

const total = (parts: readonly { value: bigint }[]) => sum(parts.map(({ value }) => value));
const weightOf = (coins: readonly Coin[]) =>
  coins.reduce((weight, coin) => weight + inputWeight(coin), 0);
const costOf = (weight: number, rate: bigint) =>
  divide(BigInt(Math.ceil(weight / 4)) * rate, 1000n, 'up');

/** The fee for a weight. A replacement beats the original both in rate and in all (BIP-125). */
function feeRule({ feeRate, replaces }: PaymentOrder<Coin>): (weight: number) => bigint {
  if (!replaces) return (weight) => costOf(weight, BigInt(feeRate));
  const original = readTransaction(replaces.signed);
  const paid = total(replaces.coins) - sum(original.outputs.map(({ amount }) => amount));
  const paidRate = divide(paid * 1000n, BigInt(virtualSizeOf(original)), 'up');
  const rate = greatest(BigInt(feeRate), paidRate + REPLACEMENT_RATE);
  const evicted = paid + (replaces.descendantFees ?? 0n);
  return (weight) => greatest(costOf(weight, rate), evicted + costOf(weight, REPLACEMENT_RATE));
}

/** Largest first, each once, without those that cost more to spend than they hold. */
function worthSpending<Spendable extends Coin>(order: PaymentOrder<Spendable>): Spendable[] {
  const distinct = new Map(order.coins.map((coin) => [outpointName(coin), coin]));
  for (const coin of order.replaces?.coins ?? []) distinct.delete(outpointName(coin));
  return [...distinct.values()]
    .filter((coin) => coin.value > costOf(inputWeight(coin), BigInt(order.feeRate)))
    .sort((a, b) => Number(b.value - a.value));
}

/** As few coins as can pay, ending with the smallest that is enough. */
function selectCoins<Spendable extends Coin>(
  required: readonly Spendable[],
  largestFirst: Spendable[],
  suffice: (coins: Spendable[]) => boolean,
): Spendable[] {
  const chosen = [...required];
  if (suffice(chosen)) return chosen;
  for (const [at, largest] of largestFirst.entries()) {
    if (chosen.length >= MAX_COINS) break;
    if (suffice([...chosen, largest])) {
      const smallestFirst = largestFirst.slice(at).reverse();
      return [...chosen, smallestFirst.find((coin) => suffice([...chosen, coin])) ?? largest];
    }
    chosen.push(largest);
  }
  if (chosen.length >= MAX_COINS) throw utxoError('coins_too_many', { limit: MAX_COINS });
  return chosen;
}

function checkCeiling({ feeCeiling, coin }: UtxoChain, fee: bigint, weight: number) {
  if (fee <= feeCeiling.total && fee <= costOf(weight, BigInt(feeCeiling.rate * 1000))) return;
  throw utxoError('coins_fee_too_high', {
    fee: toDecimal(fee, coin.decimals),
    symbol: coin.symbol,
  });
}

/** Chooses coins whose values are trusted. Change too small to relay is left to the miner. */
export function fundPayment<Spendable extends Coin>(
  order: PaymentOrder<Spendable>,
): FundedPayment<Spendable> {
  const { chain, to, changeTo, amount: asked, hasReplayGuard } = order;
  const { symbol, decimals } = chain.coin;
  const dust = dustLimit(to, chain);
  if (asked !== 'max' && asked < dust) {
    throw utxoError('coins_dust', { minimum: toDecimal(dust, decimals), symbol });
  }

  const guardAmount = hasReplayGuard ? REPLAY_GUARD.amount : 0n;
  const guardWeight = hasReplayGuard ? REPLAY_GUARD_WEIGHT : 0;
  const computeMinerFee = feeRule(order);
  const computeFee = (weight: number) => computeMinerFee(weight) + guardAmount;
  const bareWeight = ENVELOPE_WEIGHT + outputWeight(to, chain) + guardWeight;
  const afterFee = (coins: Coin[]) => total(coins) - computeFee(bareWeight + weightOf(coins));
  const required = order.replaces?.coins ?? [];
  const inputs =
    asked === 'max'
      ? [...required, ...worthSpending(order)].slice(0, MAX_COINS)
      : selectCoins(required, worthSpending(order), (coins) => afterFee(coins) >= asked);
  const amount = asked === 'max' ? afterFee(inputs) : asked;
  if (amount < dust || amount > afterFee(inputs)) throw utxoError('coins_insufficient', { symbol });

  const weightWithChange = bareWeight + weightOf(inputs) + outputWeight(changeTo, chain);
  const change = total(inputs) - amount - computeFee(weightWithChange);
  const outputs = [{ address: to, value: amount }];
  if (change >= dustLimit(changeTo, chain)) outputs.push({ address: changeTo, value: change });
  // By value, so that an output's place does not tell which is the change.
  outputs.sort((a, b) => Number(a.value - b.value));
  const fee = total(inputs) - total(outputs);
  checkCeiling(chain, fee, weightWithChange);
  return { chain, inputs, outputs, to, amount, fee, hasReplayGuard };
}
