import * as api from '@sycee/domain/api/custody-console';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { verifiedOn } from '@sycee/domain/tokens/verified';
import { transact } from '../db/transact';
import { route } from '../http/route';
import { type AuditEntry, audit } from '../operator/audit';
import type { Context } from '../runtime/context';
import { assetCache, denominationsOf, requireAsset } from './listed-assets';
import { addAssets } from './listing';
import { custodyChains } from './settings';
import type { AssetLimits } from './tables';

/** Verified tokens of the custody chains that are not listed, one for each asset. */
export async function listableTokens(ctx: Context) {
  const listed = await denominationsOf(ctx);
  const tokens = custodyChains(ctx).flatMap(verifiedOn);
  const byAsset = new Map(tokens.map((token) => [token.asset, token]));
  return [...byAsset.values()].filter(({ asset }) => !listed.has(asset));
}

const change = (
  ctx: Context,
  id: string,
  changes: AssetLimits | { paused: boolean; pausedByIncident: boolean },
  entry: Omit<AuditEntry, 'subject'>,
) =>
  transact(ctx, async (tx) => {
    const { symbol } = await requireAsset(tx, id);
    await tx.db.updateTable('assets').set(changes).where('id', '=', id).execute();
    await audit(tx, { ...entry, subject: symbol });
    assetCache.invalidate(tx);
    return {};
  });

export const manageRoutes = [
  route(api.listVerifiedAsset, (ctx, { user, params }) =>
    transact(ctx, async (tx) => {
      const tokens = (await listableTokens(tx)).filter(({ asset }) => asset === params.id);
      await addAssets(tx, tokens);
      const { symbol } = await requireAsset(tx, params.id);
      await audit(tx, { operatorId: user.id, action: 'asset.list', subject: symbol });
      return {};
    }),
  ),

  route(api.setAssetPaused, (ctx, { user, params, body: { paused, note } }) => {
    const action = paused ? 'asset.pause' : 'asset.resume';
    const changes = { paused, pausedByIncident: false };
    return change(ctx, params.id, changes, { operatorId: user.id, action, note });
  }),

  route(api.setAssetLimits, async (ctx, { user, params, body }) => {
    const { id, decimals } = await requireAsset(ctx, params.id);
    const limits = {
      minDeposit: parseAmount(body.minDeposit, decimals),
      hotCap: body.hotCap === null ? null : parseAmount(body.hotCap, decimals),
      flatFee: parseAmount(body.flatFee, decimals),
    };
    return change(ctx, id, limits, { operatorId: user.id, action: 'policy.change', details: body });
  }),
];
