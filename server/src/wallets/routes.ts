import { receiveAddress } from '@sycee/domain/addresses/coin-key';
import { addToken, hideToken } from '@sycee/domain/api/tokens';
import * as api from '@sycee/domain/api/wallets';
import type { Caller } from '../auth/caller';
import { nodeOf } from '../chains/chain-nodes';
import { limitNodeUse } from '../chains/limit-node-use';
import { freshIndex } from '../coins/watching';
import { route } from '../http/route';
import type { Context } from '../runtime/context';
import { requireToken } from '../tokens/catalogue';
import {
  chainsOfWallet,
  coinKeysOf,
  registerAccount,
  removeAccount,
  requireWallet,
} from './accounts';
import { sendSigned } from './broadcast';
import { discoverAccounts } from './discovery';
import { readRecipients, readWalletHistory, readWalletTransaction } from './history';
import { readPortfolio } from './portfolio';
import { factsForCall, factsForReplacement, factsForSend } from './send-facts';
import { addUserToken, setTokenHidden } from './token-choices';

type WalletRequest = Caller & { params: { accountId: string } };

const walletOf = (ctx: Context, { user, params }: WalletRequest) =>
  requireWallet(ctx, user.id, params.accountId);

async function walletUsingNode(ctx: Context, request: WalletRequest) {
  await limitNodeUse(ctx, request.user.id);
  return walletOf(ctx, request);
}

export const walletRoutes = [
  route(api.registerWallet, async (ctx, { user, params, body }) => {
    await registerAccount(ctx, { userId: user.id, ...params, ...body });
    return {};
  }),
  route(api.removeWallet, async (ctx, request) => {
    await removeAccount(ctx, request, request.params.accountId);
    return {};
  }),
  route(api.discoverWallets, (ctx, { ip, body }) => discoverAccounts(ctx, ip, body.accounts)),
  route(api.getPortfolio, async (ctx, request) => {
    const { refresh } = request.query;
    return readPortfolio(ctx, await (refresh ? walletUsingNode : walletOf)(ctx, request), refresh);
  }),
  route(api.listWalletTransactions, async (ctx, request) =>
    readWalletHistory(ctx, await walletOf(ctx, request), request.query),
  ),
  route(api.getWalletTransaction, async (ctx, request) =>
    readWalletTransaction(ctx, await walletOf(ctx, request), request.params.id),
  ),
  route(api.listRecipients, async (ctx, request) =>
    readRecipients(ctx, await walletOf(ctx, request), request.query.chain),
  ),
  route(api.getReceiveAddress, async (ctx, request) => {
    const wallet = await walletOf(ctx, request);
    const { chain } = nodeOf(ctx, request.query.chain);
    await chainsOfWallet(ctx, wallet);
    if (chain.family !== 'utxo') return { address: wallet.keys[chain.family], index: 0 };
    const keys = coinKeysOf(wallet, chain.key);
    const index = await freshIndex(ctx, keys, { change: false });
    return { address: receiveAddress(chain, keys, index), index };
  }),
  route(api.getSendFacts, async (ctx, request) =>
    factsForSend(ctx, await walletUsingNode(ctx, request), request.body),
  ),
  route(api.getCallFacts, async (ctx, request) =>
    factsForCall(ctx, await walletUsingNode(ctx, request), request.body),
  ),
  route(api.getReplacementFacts, async (ctx, request) => {
    const wallet = await walletUsingNode(ctx, request);
    return factsForReplacement(
      ctx,
      wallet,
      await readWalletTransaction(ctx, wallet, request.params.id),
    );
  }),
  route(api.broadcastSend, async (ctx, request) =>
    sendSigned(ctx, await walletOf(ctx, request), request.body),
  ),
  route(addToken, async (ctx, { user, body }) => {
    await limitNodeUse(ctx, user.id);
    const token = await requireToken(ctx, body.chain, body.contract);
    await addUserToken(ctx, user.id, token);
    return token;
  }),
  route(hideToken, async (ctx, { user, body }) => {
    await setTokenHidden(ctx, user.id, body.tokenId, body.hidden);
    return {};
  }),
];
