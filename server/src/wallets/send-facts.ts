import { parseAddress } from '@sycee/domain/addresses/parse-address';
import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import { tokenError } from '@sycee/domain/api/tokens';
import {
  type getCallFacts,
  type getSendFacts,
  type SendFacts,
  walletError,
} from '@sycee/domain/api/wallets';
import { emptyCall } from '@sycee/domain/evm/calls';
import type { EvmFacts } from '@sycee/domain/evm/facts';
import { greatest, sum } from '@sycee/domain/money/units';
import { tokenIdOf } from '@sycee/domain/tokens/token';
import { nodeOf } from '../chains/chain-nodes';
import type { EvmNode } from '../chains/evm/evm-node';
import { coinFacts } from '../coins/send-facts';
import { wakeLoop } from '../jobs/loops';
import type { Context } from '../runtime/context';
import { coinKeysOf } from './accounts';
import { firstFreeNonce, pendingSends, resendLoopName } from './pending-sends';
import type { Wallet } from './tables';

/** The node's facts, less the nonces and the money that pending sends have claimed. */
async function afterPending(
  ctx: Context,
  wallet: Wallet,
  node: EvmNode,
  contract: string | null,
  ask: () => Promise<EvmFacts>,
): Promise<EvmFacts> {
  const chain = node.chain.key;
  const pending = await pendingSends(ctx, wallet.id, chain);
  if (pending.length === 0) return ask();
  // In this order, a send that is mined meanwhile is counted twice rather than not at all.
  const mined = await node.nonce(wallet.keys.evm, 'latest');
  const facts = await ask();
  const unmined = pending.filter(({ nonce }) => nonce !== null && nonce >= mined);
  function left(balance: string, tokenId: string, fees = 0n) {
    const claimed = sum(
      unmined.filter((send) => send.tokenId === tokenId).map(({ amount }) => amount),
    );
    return String(greatest(0n, BigInt(balance) - claimed - fees));
  }
  const nonce = firstFreeNonce(facts.nonce, pending);
  if (nonce !== facts.nonce) wakeLoop(ctx, resendLoopName(chain));
  return {
    ...facts,
    nonce,
    balance: left(facts.balance, chain, sum(unmined.map(({ fee }) => fee + BigInt(facts.l1Fee)))),
    token: facts.token && {
      ...facts.token,
      balance: left(facts.token.balance, tokenIdOf(chain, contract)),
    },
  };
}

export async function factsForSend(
  ctx: Context,
  wallet: Wallet,
  send: ParsedInputOf<typeof getSendFacts>['body'],
): Promise<SendFacts> {
  const node = nodeOf(ctx, send.chain);
  const to = parseAddress(send.to, node.chain);
  if (node.family === 'utxo') {
    if (send.contract !== null) throw tokenError('token_not_found', { chain: node.chain.name });
    return coinFacts(ctx, coinKeysOf(wallet, send.chain));
  }
  const contract = send.contract === null ? null : parseAddress(send.contract, node.chain);
  const amount = send.amount === 'max' ? undefined : BigInt(send.amount);
  const question = { from: wallet.keys[node.family], to, contract, amount };
  if (node.family === 'tron') return node.sendFacts(question);
  return afterPending(ctx, wallet, node, contract, () => node.sendFacts(question));
}

export function factsForCall(
  ctx: Context,
  wallet: Wallet,
  { chain, to, value, data, gas }: ParsedInputOf<typeof getCallFacts>['body'],
) {
  const node = nodeOf(ctx, chain, 'evm');
  const call = { to: parseAddress(to, node.chain), value: BigInt(value), data };
  const knownGas = gas === undefined ? undefined : BigInt(gas);
  return afterPending(ctx, wallet, node, null, () =>
    node.callFacts(wallet.keys.evm, call, knownGas),
  );
}

export function factsForReplacement(
  ctx: Context,
  wallet: Wallet,
  send: { chain: string; txHash: string; pending: { replaceable: boolean } | null },
): Promise<SendFacts> {
  if (!send.pending?.replaceable) throw walletError('send_not_pending');
  const node = nodeOf(ctx, send.chain, 'evm', 'utxo');
  return node.family === 'evm'
    ? node.callFacts(wallet.keys.evm, emptyCall(wallet.keys.evm))
    : coinFacts(ctx, coinKeysOf(wallet, send.chain), { replaces: send.txHash });
}
