import { Interface } from 'ethers';
import type { EvmChain } from '../chains/chain';
import type { SyceeError } from '../errors';
import { approveCall, type EvmCall } from '../evm/calls';
import { createFeeShortfallError, evmError } from '../evm/errors';
import type { EvmFacts } from '../evm/facts';
import { type EvmPlan, type EvmSender, evmFee, marketTerms, planEvmCall } from '../evm/plan';
import { sum } from '../money/units';
import { getDexContracts } from './contracts';
import { dexError } from './errors';
import { estimateRouteGas } from './route';

/** One of several transactions that are signed together, with consecutive nonces. */
export interface Step {
  kind: 'wrap' | 'unwrap' | 'resetAllowance' | 'approve' | 'swap' | 'cancel';
  call: EvmCall;
  /** The base units that the step wraps, approves or swaps. */
  amount: bigint;
  estimatedGas: bigint;
}

/** `fee` is the expected cost and `maxFee` its upper bound, in the chain's native coin. */
interface Cost {
  fee: bigint;
  maxFee: bigint;
}

export interface PricedSteps extends Cost {
  sender: EvmSender;
  steps: (Step & Cost)[];
  /** Set if the account cannot pay for all the steps. */
  fundsError: SyceeError | undefined;
}

export const SIMPLE_CALL_GAS = 50_000n;
// A swap that crosses ticks uses far more gas than estimated. Unused gas is not charged.
const GAS_LIMIT_MULTIPLIER = 2n;
// Arbitrum charges for L1 data in L2 gas.
const ARBITRUM_DATA_GAS = 300_000n;

const wrapperInterface = new Interface([
  'function deposit() payable',
  'function withdraw(uint256)',
]);

export function buildWrapStep(chain: EvmChain, amount: bigint): Step {
  const data = wrapperInterface.encodeFunctionData('deposit');
  const call = { to: getDexContracts(chain).wrappedCoin, value: amount, data };
  return { kind: 'wrap', call, amount, estimatedGas: SIMPLE_CALL_GAS };
}

export function buildUnwrapStep(chain: EvmChain, amount: bigint): Step {
  const data = wrapperInterface.encodeFunctionData('withdraw', [amount]);
  const call = { to: getDexContracts(chain).wrappedCoin, value: 0n, data };
  return { kind: 'unwrap', call, amount, estimatedGas: SIMPLE_CALL_GAS };
}

/**
 * Approves exactly `requiredAmount`. An `allowance` that is non-zero or unknown (null) is first
 * reset to zero, which tokens such as Ethereum's USDT require.
 */
export function buildApprovalSteps(
  contract: string,
  spender: string,
  requiredAmount: bigint,
  allowance: string | null,
): Step[] {
  if (allowance !== null && BigInt(allowance) >= requiredAmount) return [];
  const buildStep = (kind: Step['kind'], amount: bigint): Step => ({
    kind,
    call: approveCall(contract, spender, amount),
    amount,
    estimatedGas: SIMPLE_CALL_GAS,
  });
  const approval = buildStep('approve', requiredAmount);
  return allowance === '0' ? [approval] : [buildStep('resetAllowance', 0n), approval];
}

const addDataGas = ({ rollup }: EvmChain, executionGas: bigint) =>
  executionGas + (rollup === 'arbitrum' ? ARBITRUM_DATA_GAS : 0n);

/** The fee cap of the most expensive route, which a native-coin "Max" must leave unspent. */
export function estimateGasReserve(sender: EvmSender): bigint {
  const gas = addDataGas(sender.chain, estimateRouteGas([{ version: 'v3' }, { version: 'v3' }]));
  return (
    (gas * marketTerms(sender).maxFeePerGas + BigInt(sender.facts.l1Fee)) * GAS_LIMIT_MULTIPLIER
  );
}

function buildCallRequest(sender: EvmSender, step: Step, index: number) {
  const gas = addDataGas(sender.chain, step.estimatedGas);
  const facts = { ...sender.facts, gas: String(gas), nonce: sender.facts.nonce + index };
  const request = { ...sender, facts, call: step.call };
  return { request, terms: { ...marketTerms(request), gasLimit: gas * GAS_LIMIT_MULTIPLIER } };
}

function findFundsError({ chain, facts }: EvmSender, steps: Step[], maxFee: bigint) {
  const remainingBalance = BigInt(facts.balance) - sum(steps.map(({ call }) => call.value));
  if (remainingBalance < 0n) return evmError('insufficient_funds');
  if (remainingBalance >= maxFee) return undefined;
  return createFeeShortfallError(chain, maxFee - remainingBalance);
}

/** Throws `fee_too_high` if any step's `maxFee` exceeds the chain's fee ceiling. */
export function priceSteps(sender: EvmSender, steps: Step[]): PricedSteps {
  const pricedSteps = steps.map((step, index) => {
    const { request, terms } = buildCallRequest(sender, step, index);
    const { fee, maxFee } = evmFee(request, terms);
    return { ...step, fee, maxFee };
  });
  const fee = sum(pricedSteps.map((step) => step.fee));
  const maxFee = sum(pricedSteps.map((step) => step.maxFee));
  const fundsError = findFundsError(sender, steps, maxFee);
  return { sender, steps: pricedSteps, fee, maxFee, fundsError };
}

/**
 * Plans all of `steps` or throws. Gas prices come from `reviewedSender`, so the fee cap is the one
 * that the user saw; only the nonce and the balance come from `currentFacts`.
 */
export function planSteps(
  reviewedSender: EvmSender,
  steps: Step[],
  currentFacts: EvmFacts,
): EvmPlan[] {
  const { nonce, balance, baseFee, tips } = currentFacts;
  const sender = { ...reviewedSender, facts: { ...reviewedSender.facts, nonce, balance } };
  const isUnderpriced = BigInt(baseFee) + BigInt(tips.slow) > marketTerms(sender).maxFeePerGas;
  if (steps.length > 0 && isUnderpriced) throw dexError('dex_fee_changed');
  const { fundsError } = priceSteps(sender, steps);
  if (fundsError) throw fundsError;
  return steps.map((step, index) => {
    const { request, terms } = buildCallRequest(sender, step, index);
    return planEvmCall(request, terms);
  });
}
