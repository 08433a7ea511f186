import * as api from '@sycee/domain/api/custody-console';
import { sql } from 'kysely';
import { listableTokens } from '../../assets/manage';
import { route } from '../../http/route';
import type { Context } from '../../runtime/context';
import { openIncidents } from '../incidents';
import { changeWithdrawalLimits, withdrawalPolicy } from '../limits';
import { countOf, readAssetBooks, readAssetHoldings, readStalls } from './asset-books';
import { closeIncident } from './close-incident';
import { readIncidents } from './read-incidents';
import { casesInReview, decideReview, readReviews } from './reviews';

export async function countWaitingCases(ctx: Context) {
  const count = sql<number>`count(*)`.as('count');
  return {
    withdrawals: countOf(await casesInReview(ctx).select(count).execute()),
    incidents: countOf(await openIncidents(ctx).select(count).execute()),
    stalled: countOf(await readStalls(ctx)),
  };
}

export const consoleRoutes = [
  route(api.listReviews, (ctx, { query }) => readReviews(ctx, query)),
  route(api.decideReview, async (ctx, { user, params, body }) => {
    await decideReview(ctx, user, params.id, body);
    return {};
  }),

  route(api.getWithdrawalLimits, withdrawalPolicy.read),
  route(api.setWithdrawalLimits, async (ctx, { user, body }) => {
    await changeWithdrawalLimits(ctx, user.id, body);
    return {};
  }),

  route(api.listAssetBooks, async (ctx) => ({
    listed: await readAssetBooks(ctx),
    listable: (await listableTokens(ctx)).map((token) => ({ ...token, id: token.asset })),
  })),
  route(api.getAssetHoldings, (ctx, { params }) => readAssetHoldings(ctx, params.id)),

  route(api.listIncidents, (ctx, { query }) => readIncidents(ctx, query)),
  route(api.closeIncident, async (ctx, { user, params, body }) => {
    await closeIncident(ctx, user, params.id, body);
    return {};
  }),
];
