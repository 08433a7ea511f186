import type {
  decideCertification,
  listCertificationRequests,
} from '@sycee/domain/api/chat-certification';
import { chatError } from '@sycee/domain/api/chat-errors';
import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import { operatorError } from '@sycee/domain/api/operator';
import { requestError } from '@sycee/domain/api/request-errors';
import { sql } from 'kysely';
import { newId } from '../db/ids';
import { toPage } from '../db/paging';
import { transact } from '../db/transact';
import { summariesOf } from '../operator/accounts';
import { audit } from '../operator/audit';
import { refuseOwnCase } from '../operator/cases';
import type { Context } from '../runtime/context';
import { appendNotice } from './append';
import { lockOwnGroup } from './groups';
import { changeConversation, lockConversation, requireMembership } from './members';

const STEPS = {
  approve: { from: 'pending', to: 'approved' },
  reject: { from: 'pending', to: 'rejected' },
  revoke: { from: 'approved', to: 'revoked' },
} as const;

const latestRequest = (ctx: Context, conversationId: string) =>
  ctx.db
    .selectFrom('certificationRequests')
    .select(['status', 'note', 'createdAt'])
    .where('conversationId', '=', conversationId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();

export async function readCertification(ctx: Context, groupId: string, userId: string) {
  const { ownerId } = await requireMembership(ctx, groupId, userId);
  if (ownerId !== userId) throw chatError('group_owner_only');
  const latest = await latestRequest(ctx, groupId);
  return latest ? { ...latest, createdAt: latest.createdAt.toISOString() } : null;
}

export const requestCertification = (
  ctx: Context,
  groupId: string,
  ownerId: string,
  statement: string,
) =>
  transact(ctx, async (tx) => {
    const { id: conversationId, name, certified } = await lockOwnGroup(tx, groupId, ownerId);
    const latest = await latestRequest(tx, conversationId);
    if (certified || latest?.status === 'pending') throw chatError('certification_asked');
    await tx.db
      .insertInto('certificationRequests')
      .values({
        id: newId(),
        conversationId,
        ownerId,
        name: name ?? '',
        statement,
        status: 'pending',
        createdAt: tx.clock.now(),
      })
      .execute();
  });

const requests = (ctx: Context) => ctx.db.selectFrom('certificationRequests as request');

export const countWaitingRequests = (ctx: Context) =>
  requests(ctx)
    .select(sql<number>`count(*)`.as('certifications'))
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();

export async function readRequests(
  ctx: Context,
  { status, cursor, limit }: ParsedInputOf<typeof listCertificationRequests>['query'],
) {
  const oldestFirst = status === 'pending';
  const memberCount = sql<number>`(
    select count(*) from conversation_members where conversation_id = request.conversation_id)`;
  const rows = await requests(ctx)
    .selectAll()
    .select(memberCount.as('memberCount'))
    .where('status', '=', status)
    .$if(!!cursor, (query) => query.where('request.id', oldestFirst ? '>' : '<', cursor ?? ''))
    .orderBy('request.id', oldestFirst ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute();
  const ownerOf = await summariesOf(
    ctx,
    rows.map(({ ownerId }) => ownerId),
  );
  return toPage(
    rows,
    limit,
    ({ id }) => id,
    (row) => ({
      ...row,
      owner: ownerOf(row.ownerId),
      createdAt: row.createdAt.toISOString(),
    }),
  );
}

export const decide = (
  ctx: Context,
  requestId: string,
  operatorId: string,
  { decision, note }: ParsedInputOf<typeof decideCertification>['body'],
) =>
  transact(ctx, async (tx) => {
    if (decision !== 'approve' && !note) throw operatorError('note_required');
    const { conversationId, name, ownerId } = await requests(tx)
      .selectAll()
      .where('request.id', '=', requestId)
      .executeTakeFirstOrThrow(() => requestError('not_found'));
    const group = await lockConversation(tx, conversationId);
    refuseOwnCase({ id: operatorId }, ownerId, group.ownerId ?? ownerId);
    await tx.db
      .updateTable('certificationRequests')
      .set({ status: STEPS[decision].to, note: note || null })
      .where('id', '=', requestId)
      .where('status', '=', STEPS[decision].from)
      .returning('id')
      .executeTakeFirstOrThrow(() => operatorError('already_decided'));

    const certified = decision === 'approve';
    await changeConversation(tx, conversationId, { certified });
    if (decision !== 'reject') {
      await appendNotice(tx, [conversationId], ownerId, certified ? 'certified' : 'decertified');
    }
    await audit(tx, { operatorId, action: `certification.${decision}`, subject: name, note });
  });
