import { chatError } from '@sycee/domain/api/chat-errors';
import type { Envelope, Message } from '@sycee/domain/api/chat-messages';
import type { Asset } from '@sycee/domain/money/asset';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { toDecimal } from '@sycee/domain/money/units';
import { requireActiveAsset, requireAsset } from '../assets/listed-assets';
import type { Party } from '../auth/parties';
import { transact } from '../db/transact';
import type { Context, Tx } from '../runtime/context';
import { append, type Draft } from './append';
import { lockAsMember } from './members';
import { readByIds } from './messages';

type MoneyDraft = Extract<Draft, { type: 'transfer' | 'redpacket' }>;

interface Setting extends Awaited<ReturnType<typeof lockAsMember>> {
  money: { asset: Asset; amount: bigint };
  /** The start of the message, and of its record. */
  sealed: Omit<MoneyDraft, 'type' | 'record'>;
  shown: { asset: string; symbol: string; amount: string };
}

interface Payment {
  draft: MoneyDraft;
  pay(tx: Tx, seq: number): Promise<void>;
}

function termsOf(message: Draft): string {
  if (message.type !== 'transfer' && message.type !== 'redpacket') return '';
  const { asset, amount } = message.record;
  return message.type === 'transfer'
    ? [asset, amount, message.record.recipientId].join()
    : [asset, amount, message.record.count, message.record.split].join();
}

/** Commits money and its message together. The message's id is the key that makes it happen once. */
export const sendMoney = (
  ctx: Context,
  sender: Party,
  request: { message: Envelope; asset: string; amount: string },
  plan: (setting: Setting) => Payment,
): Promise<Message> =>
  transact(ctx, async (tx) => {
    const { id, conversationId } = request.message;
    const locked = await lockAsMember(tx, conversationId, sender.id);
    if (locked.conversation.kind === 'order') throw chatError('chat_money_refused');
    const asset = await requireAsset(tx, request.asset);
    const amount = parsePositiveAmount(request.amount, asset.decimals);
    const { draft, pay } = plan({
      ...locked,
      money: { asset, amount },
      sealed: { ...request.message, senderId: sender.id },
      shown: { asset: asset.id, symbol: asset.symbol, amount: toDecimal(amount, asset.decimals) },
    });

    const { seq, createdAt, senderName, isNew } = await append(tx, draft);
    if (!isNew) {
      const [first] = await readByIds(tx, conversationId, sender.id, [id]);
      if (!first || termsOf(first) !== termsOf(draft)) throw chatError('chat_payment_sent');
      return first;
    }
    await requireActiveAsset(tx, asset.id);
    await pay(tx, seq);
    return { ...draft, seq, createdAt, senderName };
  });
