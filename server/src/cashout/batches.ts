import { cashOutError, cashOutUpdated } from '@sycee/domain/api/cashout';
import type { CashOutBatch } from '@sycee/domain/api/cashout-console';
import { requestError } from '@sycee/domain/api/request-errors';
import { currencyOf } from '@sycee/domain/money/currency';
import { withMinorUnits } from '@sycee/domain/money/minor-units';
import { toDecimal } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import { newId, newReference } from '../db/ids';
import { toPage } from '../db/paging';
import { writeTable } from '../files/write-table';
import { type Claim, once } from '../http/idempotency';
import { audit } from '../operator/audit';
import { push } from '../realtime/push';
import type { Context } from '../runtime/context';
import { openDetails } from './bank-accounts';
import { cashOuts, stepTo } from './records';

const MAX_BATCH = 1000;
const HEADINGS = [
  'Reference',
  'Beneficiary',
  'IBAN',
  'BIC',
  'Account number',
  'Bank code',
  'Amount',
  'Currency',
];

const inDecimal = (units: bigint, currency: string) =>
  toDecimal(units, currencyOf(currency).decimals);

// An account can be frozen, or meet a screening list, between its approval and the export.
const exportable = (ctx: Context) =>
  ctx.db
    .selectFrom('cashOuts')
    .innerJoin('users', 'users.id', 'userId')
    .where('status', '=', 'approved')
    .where('frozen', '=', false)
    .where('kycStatus', '=', 'approved');

const TOTALS = [sql<number>`count(*)`.as('count'), sql<bigint>`sum(payout)`.as('total')] as const;

export async function readExportable(ctx: Context) {
  const rows = await exportable(ctx)
    .select(['currency', ...TOTALS])
    .groupBy('currency')
    .orderBy('currency')
    .execute();
  return rows.map((row) => ({ ...row, total: inDecimal(row.total, row.currency) }));
}

const batches = (ctx: Context) =>
  ctx.db
    .selectFrom('cashOutBatches as batch')
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom('cashOuts')
        .select([...TOTALS, sql<number>`count(*) filter (where status = 'sent')`.as('open')])
        .whereRef('batchId', '=', 'batch.id')
        .as('totals'),
    )
    .selectAll();

type BatchRow = Omit<CashOutBatch, 'total' | 'createdAt'> & { total: bigint; createdAt: Date };

const toBatch = (row: BatchRow): CashOutBatch => ({
  ...row,
  total: inDecimal(row.total, row.currency),
  createdAt: row.createdAt.toISOString(),
});

export const readBatch = (ctx: Context, id: string) =>
  batches(ctx)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => requestError('not_found'))
    .then(toBatch);

export async function readBatches(
  ctx: Context,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  let query = batches(ctx).orderBy('seq', 'desc');
  if (cursor) query = query.where('seq', '<', Number(cursor));
  return toPage(await query.limit(limit + 1).execute(), limit, ({ seq }) => seq, toBatch);
}

export const openBatch = (ctx: Context, operatorId: string, claim: Claim, currency: string) =>
  once(ctx, claim, async (tx) => {
    // A row that another export took meanwhile no longer matches once its lock is granted.
    const rows = await exportable(tx)
      .select(['cashOuts.id', 'userId'])
      .where('currency', '=', currency)
      .orderBy('seq')
      .limit(MAX_BATCH)
      .forNoKeyUpdate('cashOuts')
      .execute();
    if (rows.length === 0) throw cashOutError('cashout_batch_empty');
    const batchId = newId();
    await tx.db
      .insertInto('cashOutBatches')
      .values({ id: batchId, reference: newReference(), currency, createdAt: tx.clock.now() })
      .execute();
    await tx.db
      .updateTable('cashOuts')
      .set({ ...stepTo(tx, 'sent'), batchId })
      .where('id', '=', sql<string>`any(${rows.map(({ id }) => id)})`)
      .execute();
    for (const { id, userId } of rows) push(tx, [userId], cashOutUpdated, { id });
    const batch = await readBatch(tx, batchId);
    const details = { count: batch.count, amount: `${batch.total} ${currency}` };
    await audit(tx, { operatorId, action: 'batch.export', subject: batch.reference, details });
    return batch;
  });

/** Leaves out what is already paid or refunded, so that a later download cannot pay it again. */
export async function writeBatchFile(ctx: Context, operatorId: string, id: string) {
  const { reference, currency } = await readBatch(ctx, id);
  const rows = await cashOuts(ctx)
    .where('batchId', '=', id)
    .where('status', '=', 'sent')
    .orderBy('seq')
    .execute();
  if (rows.length === 0) throw cashOutError('cashout_batch_empty');
  await audit(ctx, { operatorId, action: 'batch.download', subject: reference });
  const lines = rows.map((row) => {
    const to = openDetails(ctx, row);
    const account =
      to.kind === 'iban' ? [to.iban, to.bic, '', ''] : ['', '', to.accountNumber, to.bankCode];
    const amount = withMinorUnits(inDecimal(row.payout, currency), currency);
    return [row.reference, row.holder, ...account, amount, currency];
  });
  return { reference, file: writeTable(HEADINGS, lines) };
}
