import { rekey } from '@sycee/domain/api/chat';
import { acknowledge, sendMessage } from '@sycee/domain/api/chat-messages';
import { HOUR, SECOND } from '@sycee/domain/time';
import { onCommand } from '../realtime/socket-handler';
import type { Feature } from '../runtime/feature';
import { appendBatched } from './append';
import { sweepAttachments } from './attachments';
import { countWaitingRequests } from './certification';
import { admitChange, admitMessage, requireProven } from './guards';
import { retireKeysOf } from './key-change';
import { acceptRekey } from './keys';
import { checkPackets, returnExpiredPackets } from './packets';
import { recordReceipt } from './receipts';
import { chatRoutes } from './routes';
import { chatSettings } from './settings';
import { chatMigrations } from './tables';

const socketHandlers = [
  onCommand(sendMessage, async (ctx, request) => {
    admitMessage(ctx, request);
    const { user, data } = request;
    // `data` is this request's own parsed copy. Extending it avoids a copy per message.
    const draft = Object.assign(data, { senderId: user.id, senderName: user.displayName });
    const { seq, createdAt } = await appendBatched(ctx, draft);
    return { state: 'sent' as const, seq, createdAt };
  }),
  onCommand(acknowledge, async (ctx, request) => {
    requireProven(request);
    await recordReceipt(ctx, request.user.id, request.data);
    return {};
  }),
  onCommand(rekey, async (ctx, request) => {
    await admitChange(ctx, request, 'rekey');
    await acceptRekey(ctx, request.user.id, request.data);
    return {};
  }),
];

export const chatFeature: Feature = {
  name: 'chat',
  migrations: chatMigrations,
  settings: [chatSettings],
  routes: chatRoutes,
  socketHandlers,
  loops: () => [
    { name: 'chat.return-packets', everyMs: 15 * SECOND, run: returnExpiredPackets },
    { name: 'chat.sweep-attachments', everyMs: HOUR, run: sweepAttachments },
  ],
  identityReplaced: retireKeysOf,
  waiting: countWaitingRequests,
  reconcile: checkPackets,
};
