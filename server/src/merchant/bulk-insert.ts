import { sql } from 'kysely';
import type { Write } from '../db/transact';
import type { PaymentRow, WebhookEventRow } from './tables';

interface BulkTables {
  merchant_payments: PaymentRow;
  merchant_webhook_events: WebhookEventRow;
}

const columnNames = new Map<string, string>();

/** Memoised, because a batch repeats the same few keys for each of its rows. */
function toColumnName(key: string): string {
  const name = columnNames.get(key) ?? key.replace(/[A-Z]/g, '_$&').toLowerCase();
  columnNames.set(key, name);
  return name;
}

const toJsonRecord = (row: object) =>
  Object.fromEntries(
    Object.entries(row).map(([key, value]) => [
      toColumnName(key),
      typeof value === 'bigint' ? String(value) : value,
    ]),
  );

/** Inserts any number of complete rows through one bind parameter. */
export const buildBulkInsert = <Table extends keyof BulkTables>(
  table: Table,
  rows: BulkTables[Table][],
): Write => sql`
  insert into ${sql.table(table)}
  select * from json_populate_recordset(
    null::${sql.table(table)}, ${JSON.stringify(rows.map(toJsonRecord))})`;
