import { getAddress } from 'ethers';
import type { EvmChain } from '../chains/chain';
import { parseAmount } from '../money/parse-amount';
import { divide, least, toDecimal } from '../money/units';
import type { Token } from '../tokens/token';
import { checkDecimals } from '../tokens/verified';
import { type EvmCall, transferCall } from './calls';
import { createFeeShortfallError, evmError } from './errors';
import type { EvmFacts, Speed } from './facts';

export const PLAIN_TRANSFER_GAS = 21_000n;
const GAS_MARGIN_PERCENT = 125n;

const PACES: Record<Speed, { baseFeePercent: bigint; blocks: number }> = {
  slow: { baseFeePercent: 125n, blocks: 10 },
  normal: { baseFeePercent: 200n, blocks: 3 },
  fast: { baseFeePercent: 200n, blocks: 1 },
};

export interface EvmSender {
  chain: EvmChain;
  from: string;
  facts: EvmFacts;
  speed: Speed;
}

/** On a legacy chain `maxFeePerGas` is the gas price, and `tip` equals it. */
interface Terms {
  nonce: number;
  gasLimit: bigint;
  maxFeePerGas: bigint;
  tip: bigint;
}

export interface EvmPlan extends Terms {
  family: 'evm';
  chain: EvmChain;
  from: string;
  call: EvmCall;
  /** What it should cost, and the most that it can. Both include a rollup's L1 fee. */
  fee: bigint;
  maxFee: bigint;
  seconds: number;
}

export const percentOf = (amount: bigint, percent: bigint) => divide(amount * percent, 100n, 'up');

// The cap is worked out here, so that a server cannot show a small fee and hide a large cap.
export function marketTerms({ chain, facts, speed }: EvmSender): Terms {
  const gas = BigInt(facts.gas);
  const tip = BigInt(facts.tips[speed]);
  const baseFee = chain.feeModel === 'legacy' ? 0n : BigInt(facts.baseFee);
  return {
    nonce: facts.nonce,
    gasLimit: gas === PLAIN_TRANSFER_GAS ? gas : percentOf(gas, GAS_MARGIN_PERCENT),
    maxFeePerGas: percentOf(baseFee, PACES[speed].baseFeePercent) + tip,
    tip,
  };
}

/** The cost at one speed, whether or not the account can pay it. Refuses past the fee ceiling. */
export function evmFee(sender: EvmSender, terms = marketTerms(sender)) {
  const { chain, facts, speed } = sender;
  const { symbol, decimals } = chain.coin;
  const l1Fee = BigInt(facts.l1Fee);
  const maxFee = terms.gasLimit * terms.maxFeePerGas + l1Fee;
  if (maxFee > parseAmount(chain.feeCeiling, decimals)) {
    const details = { fee: toDecimal(maxFee, decimals), limit: chain.feeCeiling, symbol };
    throw evmError('fee_too_high', details);
  }
  const price = least(terms.maxFeePerGas, BigInt(facts.baseFee) + terms.tip);
  return {
    fee: least(BigInt(facts.gas), terms.gasLimit) * price + l1Fee,
    maxFee,
    seconds: PACES[speed].blocks * Math.ceil(chain.blockSeconds),
  };
}

/** Plans a call that the signer encoded itself. The server only prices it. */
export function planEvmCall(
  request: EvmSender & { call: EvmCall },
  terms = marketTerms(request),
): EvmPlan {
  const { chain, from, facts, call } = request;
  if (facts.chainId !== chain.chainId) throw evmError('wrong_chain', { chain: chain.name });
  const cost = evmFee(request, terms);
  const left = BigInt(facts.balance) - call.value;
  if (left < 0n) throw evmError('insufficient_funds');
  if (left < cost.maxFee) throw createFeeShortfallError(chain, cost.maxFee - left);
  return { family: 'evm', chain, from, call, ...terms, ...cost };
}

interface EvmSend extends EvmSender {
  /** With the decimals by which the user's amount was read. */
  token: Pick<Token, 'contract' | 'decimals'>;
  to: string;
  amount: bigint | 'max';
}

export function planEvmSend(send: EvmSend): EvmPlan & { to: string; amount: bigint } {
  const { chain, facts, token, to } = send;
  // ethers also signs other spellings of an address, which the verified list would not match.
  const contract = token.contract ? getAddress(token.contract) : null;
  checkDecimals(chain, { contract, decimals: token.decimals });
  if (contract && facts.token?.decimals !== token.decimals) throw evmError('token_decimals_differ');

  const held = BigInt(contract ? (facts.token?.balance ?? 0) : facts.balance);
  const reserved = contract ? 0n : least(held, evmFee(send).maxFee);
  const amount = send.amount === 'max' ? held - reserved : send.amount;
  if (amount > held) throw evmError('insufficient_funds');
  const plan = planEvmCall({ ...send, call: transferCall(contract, to, amount) });
  if (amount <= 0n) throw evmError('nothing_to_send');
  return { ...plan, to, amount };
}
