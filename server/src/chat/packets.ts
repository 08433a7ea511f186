import { randomBytes } from 'node:crypto';
import { chatError } from '@sycee/domain/api/chat-errors';
import { packetUpdated, type sendPacket } from '@sycee/domain/api/chat-money';
import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import { PACKET_LIFETIME_MS } from '@sycee/domain/chat/limits';
import { checkPacketTotal, nextShare, parseShareCount } from '@sycee/domain/chat/packet-shares';
import { toDecimal } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import { requireActiveAsset, requireAsset } from '../assets/listed-assets';
import type { Party } from '../auth/parties';
import { newId } from '../db/ids';
import { transact } from '../db/transact';
import { holdAccount, userAccount } from '../ledger/accounts';
import type { Activity } from '../ledger/activity';
import { type Posting, post } from '../ledger/book';
import { checkHolds } from '../ledger/reconcile';
import { push } from '../realtime/push';
import { type Context, fromNow } from '../runtime/context';
import { memberIdsOf } from './members';
import { sendMoney } from './money-message';
import { isFor, offeredTo, packetUnknown, selectPacket } from './packet-view';

const PURPOSE = 'redpacket';

type Request = ParsedInputOf<typeof sendPacket>['body'];

// Far wider than any amount, so the remainder is unbiased for all purposes.
const randomBelow = (bound: bigint) => BigInt(`0x${randomBytes(48).toString('hex')}`) % bound;

/** A move between a packet and one user, with that user's row of Activity. */
function packetPosting(event: string, id: string, row: Omit<Activity, 'id' | 'type'>): Posting {
  const user = userAccount(row.userId, row.asset.id);
  const hold = holdAccount(PURPOSE, id, row.asset.id);
  const [from, to] = row.direction === 'out' ? [user, hold] : [hold, user];
  return {
    kind: `${PURPOSE}.${event}`,
    reference: id,
    moves: [{ from, to, amount: row.amount }],
    activity: [{ ...row, id: newId(), type: 'redpacket', reference: id }],
  };
}

export const fundPacket = (ctx: Context, sender: Party, { split, ...request }: Request) =>
  sendMoney(ctx, sender, request, ({ conversation, members, money, sealed, shown }) => {
    const count = parseShareCount(String(request.count));
    if (conversation.kind === 'direct' && count !== 1) throw chatError('packet_one_share');
    checkPacketTotal(money.asset, money.amount, count);
    const { id, conversationId } = sealed;
    const partyName = conversation.name ?? members.find((one) => one.id !== sender.id)?.displayName;
    return {
      draft: { ...sealed, type: 'redpacket', record: { ...shown, count, split } },
      async pay(tx, seq) {
        await tx.db
          .insertInto('redPackets')
          .values({
            id,
            conversationId,
            seq,
            senderId: sender.id,
            asset: money.asset.id,
            total: money.amount,
            count,
            split,
            remaining: money.amount,
            sharesLeft: count,
            expiresAt: fromNow(tx, PACKET_LIFETIME_MS),
          })
          .execute();
        const row = { ...money, userId: sender.id, partyName };
        await post(tx, packetPosting('fund', id, { ...row, direction: 'out' }));
      },
    };
  });

export const claimShare = (ctx: Context, packetId: string, { id: userId, displayName }: Party) =>
  transact(ctx, async (tx) => {
    const packet = await selectPacket(tx, packetId)
      .where(offeredTo(userId))
      .forNoKeyUpdate('packet')
      .executeTakeFirstOrThrow(packetUnknown);
    const { id, remaining, sharesLeft } = packet;
    const claimedAt = tx.clock.now();
    const earlier = await tx.db
      .selectFrom('redPacketClaims')
      .select('position')
      .where('packetId', '=', id)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (earlier) throw chatError('packet_claimed');
    if (!isFor(packet, userId)) throw chatError('packet_own');
    if (sharesLeft === 0) throw chatError('packet_empty');
    if (remaining === 0n || packet.expiresAt <= claimedAt) throw chatError('packet_expired');
    if (packet.isSenderFrozen) throw chatError('packet_unavailable');

    const asset = await requireActiveAsset(tx, packet.asset);
    const amount = nextShare(packet, asset, randomBelow);
    const position = packet.count - sharesLeft + 1;
    await tx.db
      .updateTable('redPackets')
      .set({ remaining: remaining - amount, sharesLeft: sharesLeft - 1 })
      .where('id', '=', id)
      .execute();
    await tx.db
      .insertInto('redPacketClaims')
      .values({ packetId: id, userId, position, amount, claimedAt })
      .execute();
    const from = { toRef: packet.senderPublicId, partyName: packet.senderName };
    await post(tx, packetPosting('claim', id, { ...from, userId, asset, amount, direction: 'in' }));

    const shown = { amount: toDecimal(amount, asset.decimals), claimedAt: claimedAt.toISOString() };
    push(tx, await memberIdsOf(tx, packet.conversationId), packetUpdated, {
      id,
      claim: { ...shown, position, userId, displayName },
      over: sharesLeft === 1,
    });
  });

const returnNextExpired = (ctx: Context) =>
  transact(ctx, async (tx) => {
    const packet = await tx.db
      .selectFrom('redPackets')
      .selectAll()
      .where(sql<boolean>`remaining > 0`)
      .where('expiresAt', '<=', tx.clock.now())
      .orderBy('expiresAt')
      .limit(1)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!packet) return false;
    const { id, senderId: userId, remaining: amount } = packet;
    await tx.db
      .updateTable('redPackets')
      .set({ remaining: 0n, returned: amount })
      .where('id', '=', id)
      .execute();
    const asset = await requireAsset(tx, packet.asset);
    await post(tx, packetPosting('return', id, { userId, asset, amount, direction: 'in' }));
    const memberIds = await memberIdsOf(tx, packet.conversationId);
    push(tx, memberIds, packetUpdated, { id, claim: null, over: true });
    return true;
  });

export async function returnExpiredPackets(ctx: Context): Promise<void> {
  let found = true;
  while (found) found = await returnNextExpired(ctx);
}

export const checkPackets = (ctx: Context) =>
  checkHolds(
    ctx,
    PURPOSE,
    sql`select id, asset, remaining as amount from red_packets where remaining > 0`,
  );
