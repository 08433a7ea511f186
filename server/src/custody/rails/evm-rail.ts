import { emptyCall, itemTransferCall } from '@sycee/domain/evm/calls';
import { evmError } from '@sycee/domain/evm/errors';
import type { EvmFacts } from '@sycee/domain/evm/facts';
import {
  type EvmPlan,
  evmFee,
  PLAIN_TRANSFER_GAS,
  planEvmCall,
  planEvmSend,
} from '@sycee/domain/evm/plan';
import { planEvmReplacement } from '@sycee/domain/evm/plan-replacement';
import { readSigned, signEvm } from '@sycee/domain/evm/sign';
import { type ChainNetworks, toChainUnits, toLedgerUnits } from '../../assets/networks';
import type { EvmNode } from '../../chains/evm/evm-node';
import type { Context } from '../../runtime/context';
import { hotAddressOf, signingKeysOf } from '../addresses';
import { accountFunds } from './account-funds';
import { inLedgerUnits, type Rail, type Route, type Signed } from './rail';

/** A recipient or collection that wants more is spending the operator's gas on its own work. */
const MAX_GAS = 500_000n;
/**
 * Allowed above `quotedGas`. It covers two first writes to storage, or a smart wallet that was
 * deployed since the quote.
 */
const GAS_ALLOWANCE = 50_000;

export function evmRail(ctx: Context, networks: ChainNetworks, node: EvmNode): Rail {
  const { chain } = node;
  const { coin } = networks;
  const funds = accountFunds(ctx, networks, node);
  const senderOf = (from: string, facts: EvmFacts) =>
    ({ chain, from, facts, speed: 'normal' }) as const;

  const itemCallOf = ({ network: { contract, itemId }, from, to }: Route) =>
    contract && itemId !== undefined ? itemTransferCall(contract, from, to, itemId) : null;

  async function exceedsQuote({ network, from, quotedGas }: Route, { gas }: EvmFacts) {
    // A fungible token calls no recipient, and its quote is a constant if the sender holds none.
    const callsRecipient = !network.contract || network.itemId !== undefined;
    if (!callsRecipient || !quotedGas || Number(gas) <= quotedGas + GAS_ALLOWANCE) return false;
    // Where the L1 fee is counted as gas, as on Arbitrum, every estimate moves with the L1 price.
    const plainTransfer = await node.callFacts(from, emptyCall(from));
    return BigInt(plainTransfer.gas) === PLAIN_TRANSFER_GAS;
  }

  async function dryRun(route: Route, amount?: bigint): Promise<EvmFacts> {
    const { network, from, to } = route;
    const itemCall = itemCallOf(route);
    const facts = await (itemCall
      ? node.callFacts(from, itemCall)
      : node.sendFacts({ from, to, contract: network.contract, amount }));
    if (BigInt(facts.gas) > MAX_GAS && chain.rollup !== 'arbitrum') {
      throw evmError('would_revert', { reason: `gas > ${MAX_GAS}` });
    }
    if (await exceedsQuote(route, facts)) {
      throw evmError('would_revert', { reason: `gas > ${route.quotedGas} + ${GAS_ALLOWANCE}` });
    }
    return facts;
  }

  async function nextNonce(from: string, at: 'latest' | number): Promise<number> {
    const { last } = await ctx.db
      .selectFrom('custodySends')
      .select(({ fn }) => fn.max('nonce').as('last'))
      .where('chain', '=', chain.key)
      .where('sender', '=', from)
      .executeTakeFirstOrThrow();
    return Math.max((last ?? -1) + 1, await node.nonce(from, at));
  }

  async function signPlan(plan: EvmPlan, amount: bigint): Promise<Signed> {
    const keyOf = await signingKeysOf(ctx, chain, [plan.from]);
    const signed = signEvm(plan, () => keyOf(plan.from));
    return { ...signed, ...inLedgerUnits(coin, plan), amount, nonce: plan.nonce };
  }

  return {
    ...funds,
    blindMs: 0,

    async estimate(route) {
      // A dry run of the hot wallet's whole balance reverts if a payout is mined at that moment.
      const amount = route.from === hotAddressOf(ctx, chain) ? 1n : undefined;
      const facts = await dryRun(route, amount);
      const cost = inLedgerUnits(coin, evmFee(senderOf(route.from, facts)));
      return { ...cost, gasUnits: Number(facts.gas) };
    },

    async sign(order) {
      const { network, from, to } = order;
      const units = toChainUnits(network, order.amount);
      const [found, balance] = await Promise.all([dryRun(order, units), funds.coinFor(order)]);
      const nonce = await nextNonce(from, 'latest');
      if (found.nonce > nonce) throw new Error(`${from} has an unknown pending transaction`);
      const sender = senderOf(from, { ...found, nonce, balance });
      const call = itemCallOf(order);
      if (call) return signPlan(planEvmCall({ ...sender, call }), order.amount);
      const amount = order.lessFee ? 'max' : units;
      const plan = planEvmSend({ ...sender, token: network, to, amount });
      return signPlan(plan, toLedgerUnits(network, plan.amount));
    },

    async outbid(send, signed) {
      const { from, maxFeePerGas, tip } = readSigned(chain, signed);
      const facts = await node.callFacts(from, emptyCall(from));
      const marketTip = BigInt(facts.tips.normal);
      if (tip >= marketTip && maxFeePerGas >= BigInt(facts.baseFee) + marketTip) return null;

      const replace = (balance: bigint) => {
        const sender = senderOf(from, { ...facts, balance: String(balance) });
        return planEvmReplacement({ ...sender, signed, action: 'speedUp' });
      };
      const isCoin = send.asset === coin.asset.id;
      const claimed = toChainUnits(coin, send.gasHeld + (isCoin ? send.amount : 0n));
      if (send.kind !== 'sweep' || !isCoin) {
        const free = toChainUnits(coin, await funds.spendable(coin, from));
        return signPlan(replace(claimed + free), send.amount);
      }
      // An emptied address has nothing more to pay with, so the higher fee comes out of the amount.
      const plan = replace(2n * claimed);
      const value = claimed - plan.maxFee;
      if (value <= 0n) return null;
      return signPlan({ ...plan, call: { ...plan.call, value } }, toLedgerUnits(coin, value));
    },

    async isQuiet(scannedHeight) {
      const hot = hotAddressOf(ctx, chain);
      return (await node.nonce(hot, 'pending')) <= (await nextNonce(hot, scannedHeight));
    },
  };
}
