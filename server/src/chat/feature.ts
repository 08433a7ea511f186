import { rekey } from '@sycee/domain/api/chat';
import { acknowledge, sendMessage } from '@sycee/domain/api/chat-messages';
import { HOUR, SECOND } from '@sycee/domain/time';
import { onCommand, onSelfAuthorizingCommand } from '../realtime/socket-handler';
import type { Feature } from '../runtime/feature';
import { acceptMessage } from './accept-message';
import { sweepAttachments } from './attachments';
import { countWaitingRequests } from './certification';
import { admitChange, requireProven } from './guards';
import { retireKeysOf } from './key-change';
import { acceptRekey } from './keys';
import { checkPackets, returnExpiredPackets } from './packets';
import { recordReceipt } from './receipts';
import { chatRoutes } from './routes';
import { chatSettings } from './settings';
import { chatMigrations } from './tables';

const socketHandlers = [
  onSelfAuthorizingCommand(sendMessage, acceptMessage),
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
