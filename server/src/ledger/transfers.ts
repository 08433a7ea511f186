import { ledgerError } from '@sycee/domain/api/ledger';
import { orRefusal } from '@sycee/domain/errors';
import { itemAsset, itemOf } from '@sycee/domain/money/item-asset';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { parsePublicId } from '@sycee/domain/public-id';
import { requireActiveAsset } from '../assets/listed-assets';
import { findParty, type Party } from '../auth/parties';
import { newId } from '../db/ids';
import type { Claim } from '../http/idempotency';
import { onceBatched } from '../http/once-batched';
import type { Context, Tx } from '../runtime/context';
import { userAccount } from './accounts';
import type { Activity, Money } from './activity';
import { accountsOf, buildPostingStatements, openBook, type Posting } from './book';

/** A free move between two users. Its `reference` is the id of the sender's transaction. */
export function transferPosting(
  sender: Party,
  recipient: Party,
  { asset, amount }: Money,
): Posting {
  if (sender.id === recipient.id) throw ledgerError('transfer_to_self');
  const rowFor = (user: Party, other: Party, direction: Activity['direction']): Activity => ({
    id: newId(),
    userId: user.id,
    type: 'internal',
    direction,
    asset,
    amount,
    toRef: other.publicId,
    partyName: other.displayName,
  });
  const sent = rowFor(sender, recipient, 'out');
  return {
    kind: 'transfer',
    reference: sent.id,
    moves: [
      { from: userAccount(sender.id, asset.id), to: userAccount(recipient.id, asset.id), amount },
    ],
    activity: [sent, rowFor(recipient, sender, 'in')],
  };
}

const toReply = ({ reference }: Posting) => ({ transactionId: reference });

async function decideTransfers(tx: Tx, postings: Posting[]) {
  const book = await openBook(tx, postings.flatMap(accountsOf));
  const outcomes = postings.map((posting) =>
    orRefusal(() => {
      book.post(posting);
      return toReply(posting);
    }),
  );
  return { outcomes, writes: book.writes() };
}

const acceptTransfers = (ctx: Context, postings: Posting[]) => ({
  outcomes: postings.map(toReply),
  writes: buildPostingStatements(ctx, postings),
});

const commitTransfer = onceBatched(decideTransfers, acceptTransfers);

export const transfer = (
  ctx: Context,
  sender: Party,
  claim: Claim,
  request: { to: string; asset: string; amount: string },
) =>
  commitTransfer(ctx, claim, async () => {
    const item = itemOf(request.asset);
    const asset = item ? itemAsset(item) : await requireActiveAsset(ctx, request.asset);
    const amount = parsePositiveAmount(request.amount, asset.decimals);
    const recipient = await findParty(ctx, parsePublicId(request.to));
    return transferPosting(sender, recipient, { asset, amount });
  });
