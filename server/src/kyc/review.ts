import { kycError } from '@sycee/domain/api/kyc';
import { type Decision, operatorError } from '@sycee/domain/api/operator';
import { requestError } from '@sycee/domain/api/request-errors';
import { holdListsStill } from '../aml/lists';
import { getUser, updateUser } from '../auth/users';
import { transact } from '../db/transact';
import { queueMail } from '../mail/queue-mail';
import { audit } from '../operator/audit';
import { refuseOwnCase, requireNoteToReject } from '../operator/cases';
import type { Context, Tx } from '../runtime/context';
import { approvedLetter, rejectedLetter } from './letters';
import { screenUser, withOpenHits } from './verified';

const RESCREEN_PAGE = 200;

export const decide = (ctx: Context, operator: { id: string }, id: string, verdict: Decision) =>
  transact(ctx, async (tx) => {
    await holdListsStill(tx);
    const submission = await tx.db
      .selectFrom('kycSubmissions')
      .select(['userId', 'status', 'clearedNames'])
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!submission) throw requestError('not_found');
    refuseOwnCase(operator, submission.userId);
    if (submission.status !== 'pending') throw operatorError('already_decided');
    requireNoteToReject(verdict);

    const { decision, note } = verdict;
    const approved = decision === 'approve';
    const matches = (await screenUser(tx, submission.userId)).map(({ value }) => value);
    if (matches.length > 0 && !note) throw kycError('screening_note_required');
    const status = approved ? 'approved' : 'rejected';
    await tx.db
      .updateTable('kycSubmissions')
      .set({
        status,
        reviewerNote: note || null,
        reviewedAt: tx.clock.now(),
        clearedNames: approved ? [...submission.clearedNames, ...matches] : [],
      })
      .where('id', '=', id)
      .execute();
    await updateUser(tx, submission.userId, { kycStatus: status });
    const user = await getUser(tx, submission.userId);
    await queueMail(tx, user, approved ? approvedLetter : rejectedLetter(note));
    await audit(tx, {
      operatorId: operator.id,
      action: `kyc.${decision}`,
      subject: user.publicId,
      note,
      details: matches.length > 0 ? { matches } : {},
    });
    return {};
  });

async function reopen(tx: Tx, id: string, userId: string, matches: string[]): Promise<void> {
  await tx.db
    .updateTable('kycSubmissions')
    .set({ status: 'pending', reviewedAt: null })
    .where('id', '=', id)
    .execute();
  await updateUser(tx, userId, { kycStatus: 'pending' });
  const { publicId } = await getUser(tx, userId);
  await audit(tx, {
    operatorId: null,
    action: 'kyc.reopen',
    subject: publicId,
    details: { matches },
  });
}

/** Sends each verified user whose name newly matches a list back to the queue. */
export async function rescreen(tx: Tx): Promise<number> {
  let reopened = 0;
  for (let after: number | undefined = 0; after !== undefined;) {
    const page = await approvedAfter(tx, after);
    for (const { id, userId, hits } of await withOpenHits(tx, page)) {
      if (hits.length === 0) continue;
      await reopen(
        tx,
        id,
        userId,
        hits.map(({ value }) => value),
      );
      reopened += 1;
    }
    after = page[RESCREEN_PAGE - 1]?.seq;
  }
  return reopened;
}

const approvedAfter = (tx: Tx, seq: number) =>
  tx.db
    .selectFrom('kycSubmissions')
    .select(['id', 'seq', 'userId', 'legalName', 'clearedNames'])
    .where('status', '=', 'approved')
    .where('seq', '>', seq)
    .orderBy('seq')
    .limit(RESCREEN_PAGE)
    .execute();
