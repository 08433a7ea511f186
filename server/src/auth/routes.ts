import * as api from '@sycee/domain/api/auth';
import { MINUTE } from '@sycee/domain/time';
import { violates } from '../db/pool';
import { transact } from '../db/transact';
import { limitRate } from '../http/rate-limit';
import { route } from '../http/route';
import { queueMail } from '../mail/queue-mail';
import type { Context } from '../runtime/context';
import type { Caller } from './caller';
import { type CodePurpose, consumeCode, sendCode } from './email-codes';
import { acceptIdentityProof } from './identity';
import { emailChangedLetter } from './letters';
import { describeSessions, endSession, openSession } from './sessions';
import { getUser, getUserByPublicId, updateUser } from './users';

const signIn: CodePurpose = { name: 'sign-in', action: { en: 'sign in to Sycee', zh: '登录元宝' } };
const emailChange = (userId: string): CodePurpose => ({
  name: `change-email:${userId}`,
  action: { en: 'move your Sycee account to this address', zh: '将元宝账户改绑到此邮箱' },
});

async function describeMe(ctx: Context, { user, session }: Caller): Promise<api.Me> {
  const profile = await getUser(ctx, user.id);
  return {
    ...profile,
    createdAt: profile.createdAt.toISOString(),
    sessionId: session.id,
    waitsUntil: session.waitsUntil?.toISOString() ?? null,
  };
}

export const authRoutes = [
  route(api.requestSignInCode, async (ctx, { body: { email, language }, ip }) => {
    await sendCode(ctx, { email, purpose: signIn, ip }, language);
    return {};
  }),

  route(api.verifySignInCode, async (ctx, { body, ip }) => {
    await consumeCode(ctx, { email: body.email, purpose: signIn, ip }, body.code);
    return { token: await openSession(ctx, body) };
  }),

  route(api.proveIdentity, async (ctx, request) => {
    const session = await acceptIdentityProof(ctx, request, request.body);
    return describeMe(ctx, { user: request.user, session });
  }),

  route(api.getMe, describeMe),

  route(api.updateMe, async (ctx, request) => {
    await updateUser(ctx, request.user.id, request.body);
    return describeMe(ctx, request);
  }),

  route(api.requestEmailChange, async (ctx, { user, body: { email }, ip }) => {
    await sendCode(ctx, { email, purpose: emailChange(user.id), ip }, user.language);
    return {};
  }),

  route(api.changeEmail, async (ctx, { user, session, body: { email, code }, ip }) => {
    await consumeCode(ctx, { email, purpose: emailChange(user.id), ip }, code);
    await transact(ctx, async (tx) => {
      await updateUser(tx, user.id, { email });
      await queueMail(tx, user, emailChangedLetter(email));
    }).catch((error) => {
      throw violates(error, 'users_email_key') ? api.authError('email_taken') : error;
    });
    return describeMe(ctx, { user, session });
  }),

  route(api.listSessions, describeSessions),

  route(api.revokeSession, async (ctx, request) => {
    await endSession(ctx, request, request.params.id);
    return {};
  }),

  route(api.findUser, async (ctx, { user, params }) => {
    await limitRate(ctx, { key: `find-user:${user.id}`, max: 60, perMs: MINUTE });
    const { id, publicId, displayName } = await getUserByPublicId(ctx, params.publicId);
    return { id, publicId, displayName };
  }),
];
