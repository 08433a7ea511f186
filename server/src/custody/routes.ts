import * as api from '@sycee/domain/api/custody';
import { itemOf } from '@sycee/domain/money/item-asset';
import { toDecimal } from '@sycee/domain/money/units';
import { networksOf } from '../assets/networks';
import { confirmationsOf, scanStates } from '../chains/scan-state';
import { route } from '../http/route';
import { readUserBalances } from '../ledger/balances';
import { allocateAddress, USER } from './addresses';
import { readPendingDeposits } from './deposits/pending';
import { readHalts } from './incidents';
import { cancelWithdrawal, quoteFor, requireOwnPayout, withdraw } from './withdrawals';

export const custodyRoutes = [
  route(api.listNetworks, async (ctx) => {
    const [isHalted, positions] = await Promise.all([readHalts(ctx), scanStates(ctx)]);
    return (await networksOf(ctx)).map(({ asset, chain, contract, decimals, minDeposit }) => {
      const position = positions.get(chain.key);
      return {
        asset: asset.id,
        chain: chain.key,
        contract,
        decimals,
        minDeposit: toDecimal(minDeposit, asset.decimals),
        confirmations: position ? confirmationsOf(chain, position, 0).needed : chain.confirmations,
        paused: asset.paused || isHalted(asset.id),
      };
    });
  }),

  route(api.getDepositAddress, async (ctx, { user, params }) => ({
    address: await allocateAddress(ctx, params.chain, { purpose: USER, ownerId: user.id }),
  })),

  route(api.listPendingDeposits, (ctx, { user }) => readPendingDeposits(ctx, user.id)),

  route(api.listHeldItems, async (ctx, { user }) =>
    (await readUserBalances(ctx, user.id)).flatMap(({ asset }) => {
      const item = itemOf(asset);
      return item ? { ...item, asset, itemId: String(item.itemId) } : [];
    }),
  ),

  route(api.quoteWithdrawal, (ctx, { user, body }) => quoteFor(ctx, user, body)),
  route(api.withdraw, (ctx, { user, claim, body }) => withdraw(ctx, user, claim, body)),
  route(api.getWithdrawal, (ctx, { user, params }) => requireOwnPayout(ctx, user.id, params.id)),

  route(api.cancelWithdrawal, async (ctx, { user, params }) => {
    await cancelWithdrawal(ctx, user.id, params.id);
    return {};
  }),
];
