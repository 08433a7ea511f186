import * as api from '@sycee/domain/api/nfts';
import { HOUR } from '@sycee/domain/time';
import { isAny } from '../db/is-any';
import { limitRate } from '../http/rate-limit';
import { route } from '../http/route';
import type { Context } from '../runtime/context';
import { requireWallet } from '../wallets/accounts';
import { addHolding } from './add-holding';
import { requireNft } from './catalogue';
import { scheduleMetadataFetch } from './fetch-metadata';
import { invalidateHoldings } from './holdings';
import { readImage } from './images';
import { readCustodialNfts, readNftDetail, readWalletNfts, setCollectionHidden } from './queries';

const MAX_FETCHES_PER_HOUR = 120;

/** For requests that trigger node calls and outbound requests. */
const limitFetchRate = (ctx: Context, userId: string) =>
  limitRate(ctx, { key: `nft-fetch:${userId}`, max: MAX_FETCHES_PER_HOUR, perMs: HOUR });

export const nftRoutes = [
  route(api.listWalletNfts, async (ctx, { user, params, query }) =>
    readWalletNfts(ctx, await requireWallet(ctx, user.id, params.accountId), query),
  ),

  route(api.listCustodialNfts, (ctx, { user, query }) => readCustodialNfts(ctx, user.id, query)),

  route(api.addNft, async (ctx, { user, params, body }) => {
    await limitFetchRate(ctx, user.id);
    return addHolding(ctx, await requireWallet(ctx, user.id, params.accountId), body);
  }),

  route(api.getNft, async (ctx, { user, params, query: { accountId } }) => {
    const wallet = accountId ? await requireWallet(ctx, user.id, accountId) : undefined;
    return readNftDetail(ctx, user.id, params.asset, wallet);
  }),

  route(api.refreshNft, async (ctx, { user, params }) => {
    await limitFetchRate(ctx, user.id);
    const { asset, chain } = await requireNft(ctx, params.asset);
    await invalidateHoldings(ctx, chain, isAny('asset', [asset]));
    await scheduleMetadataFetch(ctx, asset);
    return {};
  }),

  route(api.setNftVisibility, async (ctx, { user, params, body }) => {
    await setCollectionHidden(ctx, user.id, await requireNft(ctx, params.asset), body.hidden);
    return {};
  }),

  route(api.getNftImage, async (ctx, { params, reply }) => {
    const image = await readImage(ctx, params.hash, params.size);
    reply.type('image/webp').header('cache-control', 'public, max-age=31536000, immutable');
    return image;
  }),
];
