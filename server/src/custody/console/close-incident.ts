import { custodyConsoleError } from '@sycee/domain/api/custody-console';
import { operatorError } from '@sycee/domain/api/operator';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { least, toDecimal } from '@sycee/domain/money/units';
import { denominationOf } from '../../assets/networks';
import { custodyChains } from '../../assets/settings';
import { getUserByPublicId, updateUser } from '../../auth/users';
import { scanStateOf } from '../../chains/scan-state';
import { newId } from '../../db/ids';
import { transact, writeTogether } from '../../db/transact';
import { wakeLoop } from '../../jobs/loops';
import { feeAccount, outsideAccount, reserveAccount, userAccount } from '../../ledger/accounts';
import { recordActivity, updateActivity } from '../../ledger/activity';
import { openBook } from '../../ledger/book';
import { audit } from '../../operator/audit';
import { refuseOwnCase } from '../../operator/cases';
import { type Context, fromNow, type Tx } from '../../runtime/context';
import { USER } from '../addresses';
import { updateDeposits } from '../deposits/announce';
import { openIncidents } from '../incidents';
import { sendLoopName } from '../loop-names';
import { changePockets } from '../pockets';
import { liftRestrictions } from '../restrictions';
import type { IncidentRow } from '../tables';
import { openTreasury } from '../treasury';

/** How far the scanner of a fast chain trails its head even when it keeps up. */
const USUAL_LAG_SECONDS = 5;

/** Every payment that the lost part of the database made has to be in a scanned block by now. */
async function requireChainsRead(ctx: Context, restoredAt: Date): Promise<void> {
  for (const chain of custodyChains(ctx)) {
    const { node, rail } = await openTreasury(ctx, chain);
    const { height } = await node.head();
    const scanned = (await scanStateOf(ctx, chain.key))?.height ?? 0;
    const isRead =
      restoredAt <= fromNow(ctx, -rail.blindMs) &&
      (height - scanned) * chain.blockSeconds <= USUAL_LAG_SECONDS &&
      (await rail.isQuiet(scanned));
    if (!isRead) throw custodyConsoleError('restore_unchecked', { chain: chain.name });
  }
}

/** Booking a spend as a loss would leave the record that made it to be paid a second time. */
async function requireUnclaimed(tx: Tx, incident: IncidentRow): Promise<void> {
  for (const feature of tx.features) {
    if (await feature.mayClaimSpend?.(tx, incident)) throw custodyConsoleError('incident_claimed');
  }
}

/** Takes what is gone out of the ledger: from the user named, then the reserve, then the fees. */
async function bookLoss(tx: Tx, incident: IncidentRow, userId?: string): Promise<void> {
  const { id, key, kind, chain, asset: assetId, amount, txHash, address } = incident;
  if (!chain || !assetId || amount === 0n) return;
  const asset = await denominationOf(tx, assetId);
  const house = [reserveAccount(asset.id), feeAccount(asset.id)];
  const bearers = userId ? [userAccount(userId, asset.id), ...house] : house;
  const to = outsideAccount(chain, asset.id);
  const book = await openBook(tx, [...bearers, to]);
  let left = amount;
  const moves = bearers.map((from) => {
    const share = least(left, book.balanceOf(from));
    left -= share;
    return { from, to, amount: share };
  });
  if (left > 0n) {
    const short = toDecimal(left, asset.decimals);
    throw custodyConsoleError('loss_uncovered', { short, symbol: asset.symbol });
  }
  book.post({ kind: 'custody.loss', reference: id, moves });
  await writeTogether(tx, book.writes());

  const isDeposit = kind === 'reorganised' && address !== null;
  if (isDeposit) await changePockets(tx, chain, [{ address, asset: asset.id, amount: -amount }]);
  const borne = moves[0]?.amount ?? 0n;
  if (!userId) return;
  // The credit was already spent, so the automatic freeze becomes one that an operator must end.
  if (borne < amount) await updateUser(tx, userId, { frozenByIncident: false });
  if (borne === 0n) return;
  if (isDeposit && userId === incident.userId && borne === amount) {
    // Wholly taken back, so it is credited anew if it is ever mined again.
    const { numUpdatedRows } = await updateDeposits(tx, [{ id: key }])
      .set({ status: 'dropped' })
      .where('purpose', '=', USER)
      .executeTakeFirst();
    if (numUpdatedRows > 0n) return updateActivity(tx, [key], { status: 'failed' });
  }
  const sent = { type: 'send', direction: 'out', chain, txHash, toRef: address } as const;
  return recordActivity(tx, [{ ...sent, id: newId(), userId, asset, amount: borne }]);
}

export async function closeIncident(
  ctx: Context,
  operator: { id: string },
  id: string,
  { amount, chargeTo, note }: { amount: string; chargeTo?: string; note: string },
): Promise<void> {
  if (!note) throw operatorError('note_required');
  const open = (from: Context) => openIncidents(from).selectAll().where('id', '=', id);
  const found = await open(ctx).executeTakeFirst();
  if (found?.kind === 'restored') await requireChainsRead(ctx, found.createdAt);

  await transact(ctx, async (tx) => {
    const incident = await open(tx).forUpdate().executeTakeFirst();
    if (!incident) throw operatorError('already_decided');
    if (incident.userId) refuseOwnCase(operator, incident.userId);
    const asset = incident.asset ? await denominationOf(tx, incident.asset) : null;
    if (parseAmount(amount, asset?.decimals ?? 0) !== incident.amount) {
      throw custodyConsoleError('incident_changed');
    }
    if (incident.kind === 'unknown_spend') await requireUnclaimed(tx, incident);
    const bearer = chargeTo ? await getUserByPublicId(tx, chargeTo) : undefined;
    await bookLoss(tx, incident, bearer?.id);
    await tx.db
      .updateTable('custodyIncidents')
      .set({ closedAt: tx.clock.now() })
      .where('id', '=', id)
      .execute();
    await liftRestrictions(tx);

    const { kind, chain, txHash } = incident;
    await audit(tx, {
      operatorId: operator.id,
      action: 'incident.close',
      subject: asset?.symbol ?? '*',
      note,
      details: { kind, chain, txHash, amount, chargedTo: bearer?.publicId },
    });
    for (const { key } of custodyChains(tx)) wakeLoop(tx, sendLoopName(key));
  });
}
