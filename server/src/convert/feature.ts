import * as api from '@sycee/domain/api/convert';
import { once } from '../http/idempotency';
import { route } from '../http/route';
import { switchCurrency } from '../prices/currencies';
import type { Feature } from '../runtime/feature';
import { moveCashReserve, readCashReserves } from './cash-reserves';
import { executeQuote } from './execute';
import { convertPolicy } from './policy';
import { quoteConversion, readTerms } from './quote';
import { listConversions, readConversion } from './receipts';
import { checkConversions } from './reconcile';
import { convertMigrations } from './tables';
import { readVolumes } from './volumes';

const routes = [
  route(api.quoteConversion, (ctx, { user, body }) => quoteConversion(ctx, user, body)),
  route(api.convert, (ctx, { user, body }) => executeQuote(ctx, user, body.quoteId)),
  route(api.getConvertTerms, (ctx, { user, query }) => readTerms(ctx, user, query.fiat)),
  route(api.listConversions, (ctx, { user, query }) => listConversions(ctx, user.id, query)),
  route(api.getConversion, (ctx, { user, params }) => readConversion(ctx, user.id, params.id)),

  route(api.getConvertPolicy, (ctx) => convertPolicy.read(ctx)),
  route(api.setConvertPolicy, async (ctx, { user, body }) => {
    await convertPolicy.write(ctx, user.id, body);
    return {};
  }),
  route(api.getCashReserves, readCashReserves),
  route(api.recordCashReserve, (ctx, { user, claim, body }) =>
    once(ctx, claim, (tx) => moveCashReserve(tx, user.id, body)),
  ),
  route(api.setCurrency, async (ctx, { user, params, body }) => {
    await switchCurrency(ctx, user.id, params.code, body.enabled);
    return {};
  }),
];

export const convertFeature: Feature = {
  name: 'convert',
  migrations: convertMigrations,
  routes,
  trading: readVolumes,
  reconcile: checkConversions,
};
