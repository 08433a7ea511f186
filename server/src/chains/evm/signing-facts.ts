import type { EvmChain } from '@sycee/domain/chains/chain';
import { type EvmCall, transferCall } from '@sycee/domain/evm/calls';
import { evmError } from '@sycee/domain/evm/errors';
import type { EvmFacts } from '@sycee/domain/evm/facts';
import { percentOf } from '@sycee/domain/evm/plan';
import { greatest, least } from '@sycee/domain/money/units';
import { Transaction, toQuantity } from 'ethers';
import { type ContractReads, DECIMALS } from './contract-reads';
import { isRevert, NodeFault, nodeSaid, type Rpc } from './rpc';

export const L1_FEE_ORACLES: Partial<Record<string, string>> = {
  op: '0x420000000000000000000000000000000000000F',
  scroll: '0x5300000000000000000000000000000000000002',
};
// The L1 price can rise between the quote and the block.
const L1_RESERVE_PERCENT = 150n;
const USUAL_TOKEN_GAS = 65_000n;
const HISTORY_BLOCKS = 10;

export interface SendQuestion {
  from: string;
  to: string;
  contract: string | null;
  amount?: bigint;
}

const asPrices = (baseFee: bigint, slow: bigint, normal: bigint, fast: bigint) => ({
  baseFee: String(baseFee),
  tips: { slow: String(slow), normal: String(normal), fast: String(fast) },
});

async function gasPrices(chain: EvmChain, rpc: Rpc) {
  if (chain.feeModel === 'legacy') {
    const price = BigInt(await rpc<string>('eth_gasPrice'));
    return asPrices(0n, price, percentOf(price, 110n), percentOf(price, 135n));
  }
  const [normal, history] = await Promise.all([
    rpc<string>('eth_maxPriorityFeePerGas').then(BigInt),
    rpc<{ baseFeePerGas: string[]; reward?: string[][] }>('eth_feeHistory', [
      toQuantity(HISTORY_BLOCKS),
      'latest',
      [10, 90],
    ]),
  ]);
  const medianPaid = (column: number) => {
    const paid = (history.reward ?? []).map((tips) => BigInt(tips[column] ?? 0)).filter(Boolean);
    return paid.sort((a, b) => Number(a - b))[Math.floor(paid.length / 2)] ?? normal;
  };
  // The highest tips are bots racing each other, which a payment need not join.
  const fast = greatest(percentOf(normal, 125n), least(medianPaid(1), normal * 3n));
  const nextBaseFee = BigInt(history.baseFeePerGas.at(-1) ?? 0);
  return asPrices(nextBaseFee, least(medianPaid(0), normal), normal, fast);
}

const asRequest = (from: string, { to, value, data }: EvmCall) => ({
  from,
  to,
  value: toQuantity(value),
  data,
});

function refuseDryRun(error: unknown): never {
  if (isRevert(error)) throw evmError('would_revert', { reason: error.reason.slice(0, 160) });
  if (nodeSaid(error, /insufficient (funds|balance)/i)) throw evmError('insufficient_funds');
  throw error;
}

export function signingFacts(chain: EvmChain, rpc: Rpc, reads: ContractReads) {
  async function l1Fee({ to, value, data }: EvmCall, gasLimit: bigint, nonce: number) {
    const oracle = chain.rollup && L1_FEE_ORACLES[chain.rollup];
    if (!oracle) return 0n;
    // Only the size counts, so any price of a real length will do.
    const prices = { maxFeePerGas: 0x98_7654_3210n, maxPriorityFeePerGas: 0x12_3456_789an };
    const { chainId } = chain;
    const draft = Transaction.from({
      type: 2,
      chainId,
      nonce,
      gasLimit,
      to,
      value,
      data,
      ...prices,
    });
    const [dataFee, operatorFee] = await reads.read([
      {
        to: oracle,
        signature: 'function getL1Fee(bytes) view returns (uint256)',
        args: [draft.unsignedSerialized],
      },
      {
        to: oracle,
        signature: 'function getOperatorFee(uint256) view returns (uint256)',
        args: [gasLimit],
      },
    ]);
    if (!dataFee) throw new NodeFault(chain, 'the L1 fee oracle gave no answer');
    return percentOf(dataFee[0] + (operatorFee?.[0] ?? 0n), L1_RESERVE_PERCENT);
  }

  // Some nodes default to the pending state, and old ones take no block at all.
  const estimateGas = (request: object) =>
    rpc<string>('eth_estimateGas', [request, 'latest'])
      .catch((error) => {
        if (!nodeSaid(error, /too many arguments/)) throw error;
        return rpc<string>('eth_estimateGas', [request]);
      })
      .then(BigInt, refuseDryRun);

  async function callFacts(from: string, call: EvmCall, knownGas?: bigint): Promise<EvmFacts> {
    const [gas, nonce, balance, prices] = await Promise.all([
      knownGas ?? estimateGas(asRequest(from, call)),
      rpc<string>('eth_getTransactionCount', [from, 'pending']).then(Number),
      rpc<string>('eth_getBalance', [from, 'latest']).then(BigInt),
      gasPrices(chain, rpc),
    ]);
    return {
      family: 'evm',
      chainId: chain.chainId,
      nonce,
      balance: String(balance),
      gas: String(gas),
      ...prices,
      l1Fee: String(await l1Fee(call, gas, nonce)),
      token: null,
    };
  }

  // A token may answer nothing, which is success, or false without reverting, which is not.
  async function refuseFalse(from: string, call: EvmCall): Promise<void> {
    const answer = await rpc<string>('eth_call', [asRequest(from, call), 'latest']).catch(
      refuseDryRun,
    );
    if (/^0x0{64}/.test(answer)) throw evmError('would_revert', { reason: 'transfer() = false' });
  }

  async function sendFacts({ from, to, contract, amount }: SendQuestion): Promise<EvmFacts> {
    const [[held = null], [decimals]] = await Promise.all([
      reads.balances([{ address: from, contract }]),
      reads.read(contract ? [{ to: contract, signature: DECIMALS }] : []),
    ]);
    if (held === null || decimals === null)
      throw evmError('would_revert', { reason: 'balanceOf()' });
    if (!decimals) {
      // Some nodes will not estimate a send that leaves nothing for gas.
      const tried = amount !== undefined && amount < held ? amount : held / 2n;
      return callFacts(from, transferCall(null, to, tried));
    }
    const call = transferCall(contract, to, least(amount ?? held, held));
    if (held > 0n) await refuseFalse(from, call);
    const facts = await callFacts(from, call, held > 0n ? undefined : USUAL_TOKEN_GAS);
    return { ...facts, token: { decimals: Number(decimals[0]), balance: String(held) } };
  }

  return { callFacts, sendFacts };
}
