import { chatError } from '@sycee/domain/api/chat-errors';
import type { sendChatTransfer } from '@sycee/domain/api/chat-money';
import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import type { Party } from '../auth/parties';
import { findUsers } from '../auth/users';
import { post } from '../ledger/book';
import { transferPosting } from '../ledger/transfers';
import type { Context } from '../runtime/context';
import { sendMoney } from './money-message';

type Request = ParsedInputOf<typeof sendChatTransfer>['body'];

export async function transferInChat(ctx: Context, sender: Party, request: Request) {
  const [recipient] = await findUsers(ctx, 'id', [request.recipientId]);
  if (!recipient) throw chatError('chat_recipient_absent');
  return sendMoney(ctx, sender, request, ({ members, money, sealed, shown }) => {
    const posting = transferPosting(sender, recipient, money);
    const rows = posting.activity ?? [];
    const record = {
      ...shown,
      recipientId: recipient.id,
      recipientName: recipient.displayName,
      transactionIds: Object.fromEntries(rows.map(({ userId, id }) => [userId, id])),
    };
    return {
      draft: { ...sealed, type: 'transfer', record },
      async pay(tx) {
        const isMember = members.some(({ id }) => id === recipient.id);
        if (!isMember) throw chatError('chat_recipient_absent');
        await post(tx, posting);
      },
    };
  });
}
