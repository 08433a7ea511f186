import * as api from '@sycee/domain/api/chat';
import * as certification from '@sycee/domain/api/chat-certification';
import { getAttachment, listMessages, uploadAttachment } from '@sycee/domain/api/chat-messages';
import { claimPacket, getPacket, sendChatTransfer, sendPacket } from '@sycee/domain/api/chat-money';
import type { Caller } from '../auth/caller';
import { route } from '../http/route';
import type { Context } from '../runtime/context';
import { readAttachment, storeAttachment } from './attachments';
import { decide, readCertification, readRequests, requestCertification } from './certification';
import { addToGroup, removeFromGroup, rename, startGroup } from './groups';
import { admitChange, admitMessage } from './guards';
import { readGrants } from './keys';
import { membersOf, requireMembership } from './members';
import { readPage } from './messages';
import { readPacket } from './packet-view';
import { claimShare, fundPacket } from './packets';
import { openDirect, setPreferences } from './pairs';
import { readConversation, readConversations, readRecentHeads } from './summaries';
import { transferInChat } from './transfers';

const change =
  <Request extends Caller>(work: (ctx: Context, request: Request) => Promise<unknown>) =>
  async (ctx: Context, request: Request) => {
    await admitChange(ctx, request);
    await work(ctx, request);
    return {};
  };

const conversationRoutes = [
  route(api.listConversations, (ctx, { user, query }) => readConversations(ctx, user.id, query)),
  route(api.getConversation, (ctx, { user, params }) => readConversation(ctx, user.id, params.id)),
  route(api.listRecentHeads, (ctx, { user }) => readRecentHeads(ctx, user.id)),
  route(api.openDirectChat, async (ctx, request) => {
    await admitChange(ctx, request);
    return { id: await openDirect(ctx, request.user.id, request.body.publicId) };
  }),
  route(
    api.setChatPreferences,
    change((ctx, { user, params, body }) => setPreferences(ctx, params.id, user.id, body)),
  ),
  route(api.listMembers, async (ctx, { user, params }) => {
    await requireMembership(ctx, params.id, user.id);
    return membersOf(ctx, params.id);
  }),
  route(api.listKeyGrants, (ctx, { user, params, query }) =>
    readGrants(ctx, params.id, user.id, query),
  ),
  route(listMessages, (ctx, { user, params, query }) => readPage(ctx, params.id, user.id, query)),
  route(uploadAttachment, async (ctx, request) => {
    admitMessage(ctx, request);
    const { user, params, query, body } = request;
    const upload = { ...query, messageId: params.messageId, senderId: user.id, sealed: body };
    await storeAttachment(ctx, params.id, upload);
    return {};
  }),
  route(getAttachment, (ctx, { user, params }) =>
    readAttachment(ctx, params.id, user.id, params.messageId),
  ),
];

const groupRoutes = [
  route(
    api.createGroup,
    change((ctx, { user, body }) => startGroup(ctx, user, body)),
  ),
  route(
    api.renameGroup,
    change((ctx, { user, params, body }) => rename(ctx, params.id, user, body.name)),
  ),
  route(
    api.addMembers,
    change((ctx, { user, params, body }) => addToGroup(ctx, params.id, user, body.publicIds)),
  ),
  route(
    api.removeMember,
    change((ctx, { user, params }) => removeFromGroup(ctx, params.id, user, params.userId)),
  ),
  route(
    certification.askCertification,
    change((ctx, { user, params, body }) =>
      requestCertification(ctx, params.id, user.id, body.statement),
    ),
  ),
  route(certification.getCertification, async (ctx, { user, params }) => ({
    latest: await readCertification(ctx, params.id, user.id),
  })),
  route(certification.listCertificationRequests, (ctx, { query }) => readRequests(ctx, query)),
  route(certification.decideCertification, async (ctx, { user, params, body }) => {
    await decide(ctx, params.id, user.id, body);
    return {};
  }),
];

const moneyRoutes = [
  route(sendChatTransfer, (ctx, request) => {
    admitMessage(ctx, request);
    return transferInChat(ctx, request.user, request.body);
  }),
  route(sendPacket, (ctx, request) => {
    admitMessage(ctx, request);
    return fundPacket(ctx, request.user, request.body);
  }),
  route(getPacket, (ctx, { user, params }) => readPacket(ctx, params.id, user.id)),
  route(claimPacket, async (ctx, { user, params }) => {
    await claimShare(ctx, params.id, user);
    return readPacket(ctx, params.id, user.id);
  }),
];

export const chatRoutes = [...conversationRoutes, ...groupRoutes, ...moneyRoutes];
