import * as api from '@sycee/domain/api/operator';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { describeAccount, searchAccounts, setFrozen } from './accounts';
import { countWaiting } from './cases';
import { readAudit } from './read-audit';
import { operatorMigrations } from './tables';

export const operatorFeature: Feature = {
  name: 'operator',
  migrations: operatorMigrations,
  routes: [
    route(api.getWaitingCounts, countWaiting),
    route(api.findAccounts, (ctx, { query }) => searchAccounts(ctx, query)),
    route(api.getAccount, (ctx, { params }) => describeAccount(ctx, params.id)),
    route(api.setAccountFrozen, (ctx, { user, params, body }) =>
      setFrozen(ctx, user, params.id, body),
    ),
    route(api.listAuditLog, (ctx, { query }) => readAudit(ctx, query)),
  ],
};
