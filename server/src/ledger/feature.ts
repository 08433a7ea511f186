import * as api from '@sycee/domain/api/ledger';
import { toDecimal } from '@sycee/domain/money/units';
import { denominationsOf } from '../assets/listed-assets';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { readUserBalances } from './balances';
import { readHistory, readPaidRecipients, readTransaction } from './history';
import { checkEntries, reconcileCommand } from './reconcile';
import { ledgerMigrations } from './tables';
import { transfer } from './transfers';

const routes = [
  route(api.getBalances, async (ctx, { user }) => {
    const denominations = await denominationsOf(ctx);
    return (await readUserBalances(ctx, user.id)).flatMap(({ asset, balance }) => {
      const fungible = denominations.get(asset);
      return fungible ? [{ tokenId: asset, amount: toDecimal(balance, fungible.decimals) }] : [];
    });
  }),
  route(api.sendTransfer, (ctx, { user, claim, body }) => transfer(ctx, user, claim, body)),
  route(api.listTransactions, (ctx, { user, query }) => readHistory(ctx, user.id, query)),
  route(api.listPaidRecipients, (ctx, { user }) => readPaidRecipients(ctx, user.id)),
  route(api.getTransaction, (ctx, { user, params }) => readTransaction(ctx, user.id, params.id)),
];

export const ledgerFeature: Feature = {
  name: 'ledger',
  migrations: ledgerMigrations,
  routes,
  commands: [reconcileCommand],
  reconcile: checkEntries,
};
