import { parseAddress } from '../addresses/parse-address';
import { tron } from '../chains/tron-chain';
import { amountError } from '../money/parse-amount';
import { greatest, least, sum, toDecimal } from '../money/units';
import { MINUTE } from '../time';
import type { TronFacts } from './facts';
import { bandwidthOf, referenceTo, type TronAction, type TronTransaction } from './transaction';
import { writeTransferCall } from './trc20';
import { tronError } from './tron-errors';

export interface TronSend {
  facts: TronFacts;
  from: string;
  to: string;
  /** Null for TRX. */
  contract: string | null;
  amount: bigint | 'max';
}

export interface TronPlan {
  family: 'tron';
  transaction: TronTransaction;
  to: string;
  amount: bigint;
  /** The sun that should be burnt, in all and by cause. */
  fee: bigint;
  costs: { bandwidth: bigint; energy: bigint; activation: bigint };
  /** The fee if a token used all the energy that the signature allows, and none of it was staked. */
  maxFee: bigint;
  /** In milliseconds, by the chain's clock. */
  expiresAt: number;
  seconds: number;
}

/** In sun. No signature lets a contract burn more. */
const FEE_CEILING = 100_000_000n;
const LIFETIME = 10 * MINUTE;
/** A busy contract's energy price rises by up to a fifth from one period to the next. */
const ENERGY_MARGIN_PERCENT = 150n;

const inTrx = (sun: bigint) => ({ fee: toDecimal(sun, tron.coin.decimals) });

function costsOf(transaction: TronTransaction, facts: TronFacts): TronPlan['costs'] {
  const { prices } = facts;
  const bytes = bandwidthOf(transaction);
  const staked = facts.stakedBandwidth >= bytes;
  if ('to' in transaction.action && !facts.recipientActive) {
    // Free bandwidth does not count towards opening an account.
    const activation = BigInt(prices.activation + (staked ? 0 : prices.activationBandwidth));
    return { bandwidth: 0n, energy: 0n, activation };
  }
  // Bandwidth comes whole from one source; energy is topped up.
  const bytesBought = staked || facts.freeBandwidth >= bytes ? 0 : bytes;
  const energyBought = Math.max(0, facts.energyNeeded - facts.energy);
  return {
    bandwidth: BigInt(bytesBought) * BigInt(prices.bandwidth),
    energy: BigInt(energyBought) * BigInt(prices.energy),
    activation: 0n,
  };
}

function planAmount({ facts, from, to, contract }: TronSend, amount: bigint): TronPlan {
  const action: TronAction = contract
    ? { contract, data: writeTransferCall(to, amount) }
    : { to, amount };
  // The limit also caps staked energy, so it covers all that is needed even if nothing is burnt.
  const energyWorth = contract ? BigInt(facts.energyNeeded) * BigInt(facts.prices.energy) : 0n;
  const transaction = {
    from,
    action,
    reference: referenceTo(facts.referenceBlock),
    timestamp: facts.time - (facts.salt % MINUTE),
    expiration: facts.time + LIFETIME - (Math.floor(facts.salt / MINUTE) % MINUTE),
    feeLimit: least((energyWorth * ENERGY_MARGIN_PERCENT) / 100n, FEE_CEILING),
  };
  const costs = costsOf(transaction, facts);
  const fee = sum(Object.values(costs));
  const needed = greatest(fee, energyWorth);
  if (needed > FEE_CEILING) throw tronError('tron_fee_too_high', inTrx(needed));
  return {
    family: 'tron',
    transaction,
    to,
    amount,
    fee,
    costs,
    maxFee: fee - costs.energy + transaction.feeLimit,
    expiresAt: transaction.expiration,
    seconds: tron.blockSeconds,
  };
}

/** A smaller amount can be a byte shorter and so cheaper, hence the second try. */
function planAllTrx(send: TronSend, balance: bigint): TronPlan {
  const leaving = ({ fee }: TronPlan) => planAmount(send, greatest(balance - fee, 0n));
  const first = leaving(planAmount(send, balance));
  const second = leaving(first);
  return second.amount + second.fee <= balance ? second : first;
}

export function planTronSend(request: TronSend): TronPlan {
  const send = { ...request, to: parseAddress(request.to, tron) };
  const { facts, contract, amount } = send;
  const balance = BigInt(facts.balance);
  const held = contract ? BigInt(facts.tokenBalance) : balance;
  if (!contract && send.to === send.from) throw tronError('tron_to_self');
  if (amount !== 'max' && amount <= 0n) throw amountError('amount_zero');
  if (held === 0n || (amount !== 'max' && amount > held)) throw tronError('tron_insufficient');
  if (!facts.senderActive) throw tronError('tron_inactive');

  if (contract) {
    const plan = planAmount(send, amount === 'max' ? held : amount);
    if (plan.fee > balance) throw tronError('tron_fee_unpaid', inTrx(plan.fee));
    return plan;
  }
  const plan = amount === 'max' ? planAllTrx(send, balance) : planAmount(send, amount);
  if (plan.amount === 0n || plan.amount + plan.fee > balance) throw tronError('tron_insufficient');
  return plan;
}
