import { type CashReserve, convertError, type recordCashReserve } from '@sycee/domain/api/convert';
import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import { currencies, currencyOf } from '@sycee/domain/money/currency';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { toDecimal } from '@sycee/domain/money/units';
import { newId } from '../db/ids';
import { writeTogether } from '../db/transact';
import { feeAccount, reserveAccount } from '../ledger/accounts';
import { readTotals } from '../ledger/balances';
import { openBook } from '../ledger/book';
import { audit } from '../operator/audit';
import { currencyPolicy } from '../prices/currencies';
import { soundUsdPrice } from '../prices/sound-prices';
import type { Context, Tx } from '../runtime/context';
import { bankAccount } from './cash-accounts';

/** Currencies that are on, or that still hold money. */
export async function readCashReserves(ctx: Context): Promise<CashReserve[]> {
  const { enabled } = await currencyPolicy.read(ctx);
  const totals = new Map((await readTotals(ctx)).map((total) => [total.asset, total]));
  const reserves: CashReserve[] = [];
  for (const { id, decimals } of currencies) {
    const { owed = 0n, reserve = 0n, fees = 0n } = totals.get(id) ?? {};
    const bank = owed + reserve + fees;
    if (bank === 0n && !enabled.includes(id)) continue;
    reserves.push({
      fiat: id,
      enabled: enabled.includes(id),
      priced: (await soundUsdPrice(ctx, id)) !== undefined,
      owed: toDecimal(owed, decimals),
      reserve: toDecimal(reserve, decimals),
      fees: toDecimal(fees, decimals),
      bank: toDecimal(bank, decimals),
    });
  }
  return reserves;
}

export async function moveCashReserve(
  tx: Tx,
  operatorId: string,
  { fiat, movement, note, ...request }: ParsedInputOf<typeof recordCashReserve>['body'],
) {
  const { decimals } = currencyOf(fiat);
  const amount = parsePositiveAmount(request.amount, decimals);
  const bank = bankAccount(fiat);
  const house = movement === 'takeFees' ? feeAccount(fiat) : reserveAccount(fiat);
  const book = await openBook(tx, [bank, house]);
  const held = book.balanceOf(house);
  if (movement !== 'add' && held < amount) {
    throw convertError('cash_reserve_overdrawn', { held: toDecimal(held, decimals), fiat });
  }
  const [from, to] = movement === 'add' ? [bank, house] : [house, bank];
  book.post({ kind: `cash.${movement}`, reference: newId(), moves: [{ from, to, amount }] });
  await writeTogether(tx, book.writes());
  await audit(tx, {
    operatorId,
    action: `cash.${movement}`,
    subject: `${toDecimal(amount, decimals)} ${fiat}`,
    note: note || undefined,
  });
  return {};
}
