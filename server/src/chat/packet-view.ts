import type { Packet } from '@sycee/domain/api/chat-money';
import { requestError } from '@sycee/domain/api/request-errors';
import { toDecimal } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import { requireAsset } from '../assets/listed-assets';
import type { Context } from '../runtime/context';

export const selectPacket = (ctx: Context, id: string) =>
  ctx.db
    .selectFrom('redPackets as packet')
    .innerJoin('conversations', 'conversations.id', 'packet.conversationId')
    .innerJoin('users as sender', 'sender.id', 'senderId')
    .selectAll('packet')
    .select([
      'kind',
      'displayName as senderName',
      'publicId as senderPublicId',
      'frozen as isSenderFrozen',
    ])
    .where('packet.id', '=', id);

/** The user was a member when the packet was sent, and still is. */
export const offeredTo = (userId: string) => sql<boolean>`exists (
  select from conversation_members
  where conversation_id = packet.conversation_id and user_id = ${userId} and joined_seq < packet.seq)`;

// It is also the receipt behind a row of Activity, which outlasts membership.
const visibleTo = (userId: string) => sql<boolean>`(
  ${offeredTo(userId)} or sender_id = ${userId}
  or exists (select from red_packet_claims where packet_id = packet.id and user_id = ${userId}))`;

export const packetUnknown = () => requestError('not_found');

export const isFor = (packet: { kind: string; senderId: string }, userId: string) =>
  packet.kind === 'group' || packet.senderId !== userId;

export async function readPacket(ctx: Context, id: string, userId: string): Promise<Packet> {
  const packet = await selectPacket(ctx, id)
    .where(visibleTo(userId))
    .executeTakeFirstOrThrow(packetUnknown);
  const { symbol, decimals } = await requireAsset(ctx, packet.asset);
  const claims = await ctx.db
    .selectFrom('redPacketClaims')
    .innerJoin('users', 'id', 'userId')
    .select(['position', 'userId', 'displayName', 'amount', 'claimedAt'])
    .where('packetId', '=', id)
    .orderBy('position')
    .execute();

  const expired = packet.returned > 0n || packet.expiresAt <= ctx.clock.now();
  const unfinished = expired ? 'expired' : 'open';
  const status = claims.length === packet.count ? 'empty' : unfinished;
  const hasLuckiest = status !== 'open' && packet.split === 'random' && claims.length > 1;
  return {
    ...packet,
    symbol,
    status,
    amount: toDecimal(packet.total, decimals),
    returned: toDecimal(packet.returned, decimals),
    forViewer: isFor(packet, userId),
    luckiestId: hasLuckiest
      ? claims.reduce((best, claim) => (claim.amount > best.amount ? claim : best)).userId
      : null,
    claims: claims.map((claim) => ({
      ...claim,
      amount: toDecimal(claim.amount, decimals),
      claimedAt: claim.claimedAt.toISOString(),
    })),
    expiresAt: packet.expiresAt.toISOString(),
  };
}
