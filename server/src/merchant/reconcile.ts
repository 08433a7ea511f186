import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../runtime/context';
import type { Finding } from '../runtime/feature';
import { ORDER_ADDRESS_PURPOSE } from './orders/networks';
import { BALANCE_PAYMENT_KIND } from './payments/from-balance';
import { pendingSum } from './payments/from-chain';
import { REFUND_KIND } from './payments/refund';
import { SETTLEMENT_KIND } from './payments/settlement';

/** Each query selects the ids of the records that violate its invariant. */
const CHECKS: Record<string, RawBuilder<{ id: string }>> = {
  'Payment orders and their payments': sql`
    select id from merchant_orders as orders
    where pending <> ${pendingSum} or received <> (
      select coalesce(sum(applied), 0) from merchant_payments where order_id = orders.id)`,

  'Merchant payments and their entries': sql`
    select id from (
      select payment.id::text, 'user/' || owner_id || '/' || asset as account, amount
      from merchant_payments as payment join merchant_stores as store on store.id = store_id
      where status = 'credited'
      union all
      select reference, to_account, -amount from ledger_entries where kind = ${BALANCE_PAYMENT_KIND}
      union all
      select reference, to_account, -amount from ledger_entries
      where kind = 'custody.deposit' and reference in (
        select id::text from merchant_payments
        union select id::text from custody_deposits where purpose = ${ORDER_ADDRESS_PURPOSE})
    ) as sides group by id, account having sum(amount) <> 0`,

  'Merchant settlements and their entries': sql`
    select distinct id from (
      select payment.id::text, 'user/' || owner_id || '/' || leg.asset as account, leg.amount
      from merchant_payments as payment
        join merchant_orders as orders on orders.id = order_id
        join merchant_stores as store on store.id = orders.store_id,
        lateral (values (orders.asset, -applied), (orders.settlement_asset, settlement_amount))
          as leg (asset, amount)
      where settlement_amount is not null
      union all
      select reference, leg.account, leg.amount
      from ledger_entries as entry,
        lateral (values (from_account, entry.amount), (to_account, -entry.amount))
          as leg (account, amount)
      where kind = ${SETTLEMENT_KIND} and starts_with(leg.account, 'user/')
    ) as sides group by id, account having sum(amount) <> 0`,

  // A refund to a Sycee deposit address has no payout row, so only its Activity row is checked.
  'Merchant refunds and their transfers': sql`
    select coalesce(payment.id::text, transfer.id) as id
    from (select * from merchant_payments where refund_status in ('sending', 'refunded')) as payment
      full join (
        select reference as id, amount from ledger_entries where kind = ${REFUND_KIND}
        union all
        select id::text, amount from custody_payouts
        where purpose = ${REFUND_KIND} and status <> 'refunded'
      ) as transfer on transfer.id = refund_transaction_id::text
    where payment.id is null or transfer.amount > payment.amount - applied
      or not exists (
        select from transactions where id = refund_transaction_id and status <> 'failed')`,
};

export async function checkMerchantRecords(ctx: Context): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const [subject, query] of Object.entries(CHECKS)) {
    const { rows } = await query.execute(ctx.db);
    if (rows.length === 0) findings.push({ ok: true, text: `${subject} agree` });
    for (const { id } of rows) findings.push({ ok: false, text: `${subject} differ: ${id}` });
  }
  return findings;
}
