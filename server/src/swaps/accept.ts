import { swapError } from '@sycee/domain/api/swaps';
import { MINUTE } from '@sycee/domain/time';
import type { Customer } from '../convert/admit';
import { convertPolicy } from '../convert/policy';
import { addToTally, lockTallies, storeTallies, turnoverKey } from '../convert/tallies';
import { allocateAddress } from '../custody/addresses';
import { newReference } from '../db/ids';
import { writeTogether } from '../db/transact';
import { once } from '../http/idempotency';
import { accountsOf, openBook } from '../ledger/book';
import { type Context, fromNow, type Tx } from '../runtime/context';
import { addPositions, findObstacle, listTallyKeys } from './admission';
import { requireOpenPair } from './pair';
import { buildCustodialPosting, buildReservePosting } from './postings';
import { notifyOwner, toAddressOwner } from './records';
import { readSwapSettings } from './settings';
import { decodeQuoteId, type SwapTerms } from './terms';

async function insertSwap(tx: Tx, userId: string, terms: SwapTerms): Promise<void> {
  await tx.db
    .insertInto('swaps')
    .values({
      ...terms,
      userId,
      reference: newReference(),
      status: terms.route ? 'awaiting_payment' : 'completed',
      amountReceived: terms.route ? 0n : terms.amountIn,
      payBy: fromNow(tx, readSwapSettings(tx.env).SWAP_PAYMENT_MINUTES * MINUTE),
      createdAt: tx.clock.now(),
    })
    .execute();
  notifyOwner(tx, { id: terms.id, userId });
}

async function openSwap(tx: Tx, user: Customer, terms: SwapTerms): Promise<void> {
  const { id, route } = terms;
  const pair = await requireOpenPair(tx, terms);
  const posting = route ? buildReservePosting(terms) : buildCustodialPosting(user.id, pair, terms);
  const policy = await convertPolicy.read(tx);
  // The tally rows serialise the acceptances of one user, and those of one asset.
  const tallies = await lockTallies(tx, listTallyKeys(user.id, terms));
  const book = await openBook(tx, accountsOf(posting));
  const obstacle = await findObstacle(tx, user, { pair, terms, policy, tallies });
  if (obstacle) throw obstacle;

  book.post(posting);
  // Turnover counts from acceptance and is not given back, which bounds a user's unpaid
  // reservations per day. Positions count from execution, so unpaid swaps cannot exhaust the cap.
  addToTally(tallies, turnoverKey(user.id), terms.usdCents);
  if (!route) addPositions(tallies, terms);
  await writeTogether(tx, [...book.writes(), storeTallies(tallies)]);
  await insertSwap(tx, user.id, terms);
  if (route) await allocateAddress(tx, route.fromChain, toAddressOwner(id));
}

export async function acceptQuote(ctx: Context, user: Customer, quoteId: string) {
  const { terms, expiresAt } = decodeQuoteId(ctx, user.id, quoteId);
  // The quote's id is the idempotency key, in a namespace that no client key can reach.
  return once(ctx, { key: `swap:${terms.id}`, fingerprint: '' }, async (tx) => {
    if (tx.clock.now() >= expiresAt) throw swapError('swap_quote_expired');
    await openSwap(tx, user, terms);
    return { id: terms.id };
  });
}
