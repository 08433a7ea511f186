import * as api from '@sycee/domain/api/cashout';
import * as consoleApi from '@sycee/domain/api/cashout-console';
import { HOUR, MINUTE } from '@sycee/domain/time';
import { asCsvDownload } from '../files/write-table';
import { limitRate } from '../http/rate-limit';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import {
  addWithCode,
  forgetBankAccount,
  readBankAccounts,
  sendBankAccountCode,
} from './bank-accounts';
import { openBatch, readBatch, readBatches, readExportable, writeBatchFile } from './batches';
import { checkHeldCash } from './postings';
import { cancel, listOwn, readOwn, request } from './requests';
import { countWaitingCashOuts, decide, readCases, settle } from './review';
import { writeStatement } from './statement';
import { cashOutMigrations } from './tables';
import { listTerms, setTerms, termsFor } from './terms';

const REQUESTS_PER_HOUR = 120;
const STATEMENTS_PER_MINUTE = 10;

const userRoutes = [
  route(api.listBankAccounts, (ctx, { user }) => readBankAccounts(ctx, user.id)),
  route(api.requestBankAccountCode, async (ctx, { user, ip }) => {
    await sendBankAccountCode(ctx, user, ip);
    return {};
  }),
  route(api.addBankAccount, (ctx, { user, ip, body }) => addWithCode(ctx, user, ip, body)),
  route(api.removeBankAccount, async (ctx, { user, params }) => {
    await forgetBankAccount(ctx, user.id, params.id);
    return {};
  }),

  route(api.getCashOutTerms, (ctx, { query }) => termsFor(ctx, query.currency)),
  route(api.requestCashOut, async (ctx, { user, claim, body }) => {
    await limitRate(ctx, { key: `cash-out:${user.id}`, max: REQUESTS_PER_HOUR, perMs: HOUR });
    return request(ctx, user, claim, body);
  }),
  route(api.listCashOuts, (ctx, { user, query }) => listOwn(ctx, user.id, query)),
  route(api.getCashOut, (ctx, { user, params }) => readOwn(ctx, user.id, params.id)),
  route(api.cancelCashOut, (ctx, { user, params }) => cancel(ctx, user.id, params.id)),

  route(api.getStatement, async (ctx, { user, query, reply }) => {
    await limitRate(ctx, {
      key: `statement:${user.id}`,
      max: STATEMENTS_PER_MINUTE,
      perMs: MINUTE,
    });
    const file = await writeStatement(ctx, user, query);
    asCsvDownload(reply, `sycee-${query.from}-${query.to}`);
    return file;
  }),
];

const operatorRoutes = [
  route(consoleApi.listCashOutCases, (ctx, { query }) => readCases(ctx, query)),
  route(consoleApi.decideCashOut, (ctx, { user, params, body }) =>
    decide(ctx, user, params.id, body),
  ),
  route(consoleApi.settleCashOut, (ctx, { user, params, body }) =>
    settle(ctx, user, params.id, body),
  ),

  route(consoleApi.listExportable, readExportable),
  route(consoleApi.createBatch, (ctx, { user, claim, body }) =>
    openBatch(ctx, user.id, claim, body.currency),
  ),
  route(consoleApi.listBatches, (ctx, { query }) => readBatches(ctx, query)),
  route(consoleApi.getBatch, (ctx, { params }) => readBatch(ctx, params.id)),
  route(consoleApi.getBatchFile, async (ctx, { user, params, reply }) => {
    const { reference, file } = await writeBatchFile(ctx, user.id, params.id);
    asCsvDownload(reply, reference);
    return file;
  }),

  route(consoleApi.listCashOutTerms, listTerms),
  route(consoleApi.setCashOutTerms, (ctx, { user, body }) => setTerms(ctx, user.id, body)),
];

export const cashoutFeature: Feature = {
  name: 'cashout',
  migrations: cashOutMigrations,
  routes: [...userRoutes, ...operatorRoutes],
  waiting: countWaitingCashOuts,
  reconcile: checkHeldCash,
};
