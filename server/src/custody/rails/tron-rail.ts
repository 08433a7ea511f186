import { MINUTE } from '@sycee/domain/time';
import type { TronFacts } from '@sycee/domain/tron/facts';
import { planTronSend } from '@sycee/domain/tron/plan-send';
import { signTron } from '@sycee/domain/tron/sign';
import { type ChainNetworks, toChainUnits, toLedgerUnits } from '../../assets/networks';
import type { TronNode } from '../../chains/tron/tron-node';
import type { Context } from '../../runtime/context';
import { signingKeysOf } from '../addresses';
import { accountFunds } from './account-funds';
import { inLedgerUnits, type Rail, type Route } from './rail';

const PLENTY = '9'.repeat(77);
const NEW_HOLDER_ENERGY = 130_000;

export function tronRail(ctx: Context, networks: ChainNetworks, node: TronNode): Rail {
  const funds = accountFunds(ctx, networks, node);

  // Sends that leave together share the day's free bandwidth, so none of them counts on it.
  function costOf({ network, from, to }: Route, found: TronFacts, amount: bigint) {
    const funded = { senderActive: true, balance: PLENTY, tokenBalance: PLENTY };
    const facts = { ...found, ...funded, freeBandwidth: 0 };
    const plan = planTronSend({ facts, from, to, contract: network.contract, amount });
    return inLedgerUnits(networks.coin, plan);
  }

  return {
    ...funds,
    // TRON has no nonce that would betray a pending transaction, but one expires in ten minutes.
    blindMs: 11 * MINUTE,
    isQuiet: async () => true,
    outbid: async () => null,

    async estimate(route) {
      const { network, from, to } = route;
      const facts = await node.sendFacts({ from, to, contract: network.contract });
      // With none of the token, the dry run moves nothing and so uses too little.
      const isEmpty = network.contract && facts.tokenBalance === '0';
      const energyNeeded = isEmpty ? NEW_HOLDER_ENERGY : facts.energyNeeded;
      return costOf(route, { ...facts, energyNeeded }, BigInt(Number.MAX_SAFE_INTEGER));
    },

    async sign(order) {
      const { network, from, to } = order;
      const send = { from, to, contract: network.contract };
      const units = toChainUnits(network, order.amount);
      const found = await node.sendFacts({ ...send, amount: units });
      const facts = { ...found, balance: await funds.coinFor(order) };
      const plan = planTronSend({ ...send, facts, amount: order.lessFee ? 'max' : units });
      const keyOf = await signingKeysOf(ctx, node.chain, [from]);
      return {
        ...signTron(plan, () => keyOf(from)),
        ...costOf(order, found, plan.amount),
        amount: toLedgerUnits(network, plan.amount),
        expiresAt: new Date(plan.expiresAt),
      };
    },
  };
}
