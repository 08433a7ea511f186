import * as api from '@sycee/domain/api/prices';
import * as operatorApi from '@sycee/domain/api/rates';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { route } from '../http/route';
import { readCurrencies } from './currencies';
import { readChart, readMarkets } from './markets';
import { readRateStatuses, removeRate, setRates } from './operator-rates';
import { findPriceable, priceablesOf } from './priceables';
import { readRateFile } from './rate-file';
import { readQuotes } from './shown-prices';
import { setSupply } from './supplies';

export const priceRoutes = [
  route(api.getQuotes, (ctx, { query }) => readQuotes(ctx, query.fiat)),
  route(api.getMarkets, (ctx, { query }) => readMarkets(ctx, query.fiat)),
  route(api.getChart, (ctx, { params, query }) =>
    readChart(ctx, params.id, query.fiat, query.range),
  ),
  route(api.getCurrencies, readCurrencies),

  route(operatorApi.getRates, readRateStatuses),
  route(operatorApi.readRateFile, async (ctx, { body }) =>
    readRateFile(body, await priceablesOf(ctx), ctx.clock.now()),
  ),
  route(operatorApi.setRates, async (ctx, { user, body }) => {
    await setRates(ctx, user.id, body);
    return {};
  }),
  route(operatorApi.removeRate, async (ctx, { user, params }) => {
    await removeRate(ctx, user.id, findPriceable(await priceablesOf(ctx), params.id));
    return {};
  }),
  route(operatorApi.setSupply, async (ctx, { user, params, body }) => {
    const supply = body.supply === null ? null : Number(parsePositiveAmount(body.supply, 0));
    await setSupply(ctx, user.id, findPriceable(await priceablesOf(ctx), params.id), supply);
    return {};
  }),
];
