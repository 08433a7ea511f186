import { sql } from 'kysely';
import type { Write } from '../db/transact';
import type { PaymentRow, WebhookEventRow } from './tables';

interface BulkTables {
  merchant_payments: PaymentRow;
  merchant_webhook_events: WebhookEventRow;
}

const toColumnName = (key: string) => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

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
