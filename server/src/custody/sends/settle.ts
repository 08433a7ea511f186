import type { RefundReason } from '@sycee/domain/api/custody';
import { least } from '@sycee/domain/money/units';
import { HOUR } from '@sycee/domain/time';
import type { ChainNetworks } from '../../assets/networks';
import { transact, writeTogether } from '../../db/transact';
import { wakeLoop } from '../../jobs/loops';
import { outsideAccount, reserveAccount } from '../../ledger/accounts';
import { openBook } from '../../ledger/book';
import { type Context, fromNow, type Tx } from '../../runtime/context';
import { isHouse, ownersOf } from '../addresses';
import { eachInTurn } from '../each-in-turn';
import { raiseIncident } from '../incidents';
import { sendLoopName, settleLoopName } from '../loop-names';
import { holdingMoves, lockPayout, markPaid, refund } from '../payout-steps';
import { changePockets } from '../pockets';
import type { Send } from '../tables';
import type { Treasury } from '../treasury';
import { outflowsOf } from './effect';
import { gasHoldOf, openSends } from './queries';

const SENDS_AT_ONCE = 100;

/** Gas, and what a token kept for itself, are the operator's to bear. */
async function bookCosts(tx: Tx, coin: string, send: Send, costs: [string, bigint][]) {
  const { id, chain } = send;
  const release = { from: gasHoldOf(id, coin), to: reserveAccount(coin), amount: send.gasHeld };
  const charges = costs.map(([asset, amount]) => {
    return { from: reserveAccount(asset), to: outsideAccount(chain, asset), amount };
  });
  const accounts = [release, ...charges].flatMap(({ from, to }) => [from, to]);
  const book = await openBook(tx, accounts);
  book.post({ kind: 'custody.gas-release', reference: id, moves: [release] });
  for (const charge of charges) {
    const { asset } = charge.from;
    const amount = least(charge.amount, book.balanceOf(charge.from));
    const kind = asset === coin ? 'custody.gas' : 'custody.token-fee';
    book.post({ kind, reference: id, moves: [{ ...charge, amount }] });
    if (amount === charge.amount) continue;
    const facts = { chain, asset, amount: charge.amount - amount, txHash: send.effect?.hash };
    await raiseIncident(tx, { key: `cost:${id}:${asset}`, kind: 'unpaid_cost', ...facts });
  }
  await writeTogether(tx, book.writes());
}

function failureOf({ effect, expiresAt }: Send): RefundReason {
  if (effect) return 'reverted';
  return expiresAt ? 'expired' : 'displaced';
}

/**
 * Settlement posts twice. Locking the accounts of both postings at once keeps the ledger's lock
 * order, so it cannot deadlock with a batch of conversions or transfers.
 */
async function lockAccounts(tx: Tx, { chain, payoutId }: Send, assets: string[]): Promise<void> {
  const payout = payoutId ? await lockPayout(tx, payoutId) : undefined;
  const sources = payout ? holdingMoves(payout).map(({ from }) => from) : [];
  const houseAccounts = [...assets, ...sources.map(({ asset }) => asset)].flatMap((asset) => [
    reserveAccount(asset),
    outsideAccount(chain, asset),
  ]);
  await openBook(tx, [...sources, ...houseAccounts]);
}

/**
 * A payout's recipient, if it became a deposit address after the payout was queued, as a swap
 * quote's does on acceptance. Nothing then leaves custody, so the payout is refunded and swept back.
 */
async function findInternalRecipient(
  tx: Tx,
  { chain }: ChainNetworks,
  { payoutId, recipient, effect }: Send,
) {
  // `effect` names only the addresses that were registered when its block was scanned.
  const isInEffect = effect?.changes.some(({ address }) => address === recipient);
  if (!payoutId || !recipient || !isInEffect) return undefined;
  const owner = (await ownersOf(tx, chain, [recipient])).get(recipient);
  return owner && !isHouse(owner) ? recipient : undefined;
}

async function settle(tx: Tx, networks: ChainNetworks, send: Send): Promise<void> {
  const { chain, asset, effect, payoutId } = send;
  const coin = networks.coin.asset.id;
  await tx.db
    .updateTable('custodySends')
    .set({ settled: true })
    .where('id', '=', send.id)
    .execute();
  const sweepAddress = await findInternalRecipient(tx, networks, send);
  const changes = effect?.changes.map((change) => ({
    ...change,
    sweep: change.address === sweepAddress,
  }));
  await changePockets(tx, chain, changes ?? []);

  // What a found spend took is its incident's, for an operator to book.
  const isOurs = effect && send.kind !== 'found';
  const costs = isOurs ? outflowsOf(networks, effect) : new Map<string, bigint>();
  await lockAccounts(tx, send, [coin, ...costs.keys()]);
  // A token can answer false without reverting, so success is that the asset moved.
  // With a `sweepAddress`, all that left custody is a token's own fee.
  const left = costs.get(asset) ?? 0n;
  if (payoutId && effect && left > 0n && !sweepAddress) {
    costs.set(asset, left - least(left, send.amount));
    await markPaid(tx, payoutId, effect.hash);
  } else if (payoutId) {
    await refund(tx, payoutId, ['sent'], failureOf(send));
  }
  costs.set(coin, (costs.get(coin) ?? 0n) + BigInt(effect?.fee ?? 0));
  const listed = [...costs].filter(([id]) => networks.of(id).itemId === undefined);
  await bookCosts(tx, coin, send, listed);

  const arrived = effect?.changes.some(({ address }) => address === send.recipient);
  if (send.kind === 'sweep' && effect && !arrived) {
    // Trying again at once could burn the reserve on a token that keeps failing.
    await tx.db
      .updateTable('custodyPockets')
      .set({ sweepAt: fromNow(tx, HOUR) })
      .where((where) => where.and({ chain, asset, address: send.sender ?? '' }))
      .execute();
  }
}

/** Books the sends that a final block has decided, one way or the other. */
export async function settleFinalSends({ ctx, chain, networks }: Treasury, finalHeight: number) {
  const decided = (from: Context) =>
    openSends(from, chain.key).selectAll().where('height', '<=', finalHeight);
  const due = await decided(ctx).orderBy('seq').limit(SENDS_AT_ONCE).execute();
  await eachInTurn(due, ({ id }) =>
    transact(ctx, async (tx) => {
      const send = await decided(tx).where('id', '=', id).forUpdate().executeTakeFirst();
      if (send) await settle(tx, networks, send);
    }),
  );
  if (due.length > 0) wakeLoop(ctx, sendLoopName(chain.key));
  if (due.length === SENDS_AT_ONCE) wakeLoop(ctx, settleLoopName(chain.key));
}
