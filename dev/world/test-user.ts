import { randomBytes } from 'node:crypto';
import { getBalances } from '@sycee/domain/api/ledger';
import { authorize } from '../../server/src/auth/caller';
import { openSession } from '../../server/src/auth/sessions';
import type { User } from '../../server/src/auth/tables';
import { findUsers, getUser, updateUser } from '../../server/src/auth/users';
import type { RunningServer } from '../../server/src/server';
import { phraseOf } from '../logins';
import { apiClient } from './api-client';
import { openSocket } from './socket-client';

export type Profile = Partial<Pick<User, 'email' | 'displayName' | 'role' | 'kycStatus'>>;
export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** A signed-in user, made without the round trip through the mailbox. */
export async function createTestUser({ ctx, url }: RunningServer, profile: Profile = {}) {
  const email = profile.email ?? `${randomBytes(6).toString('hex')}@sycee.test`;
  const [existing] = await findUsers(ctx, 'email', [email]);
  const token = await openSession(ctx, { email, deviceName: 'Dev tools', language: 'en' });
  const { user, session } = await authorize(ctx, token, 'user');
  if (!existing) await updateUser(ctx, user.id, profile);
  const { id, publicId, displayName } = await getUser(ctx, user.id);
  const call = apiClient(url, token);
  return {
    id,
    publicId,
    displayName,
    email,
    token,
    sessionId: session.id,
    phrase: phraseOf(email),
    call,
    openSocket: (via = { url }) => openSocket(via.url, token),
    balance: async (asset: string) =>
      (await call(getBalances)).find(({ tokenId }) => tokenId === asset)?.amount ?? '0',
  };
}
