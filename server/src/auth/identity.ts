import { ed25519 } from '@noble/curves/ed25519.js';
import { authError, identityChallenge, type proveIdentity } from '@sycee/domain/api/auth';
import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import { requestError } from '@sycee/domain/api/request-errors';
import { transact } from '../db/transact';
import type { Context, Tx } from '../runtime/context';
import type { Caller } from './caller';
import type { Party } from './parties';
import { trustSession } from './sessions';
import { getUser, updateUser } from './users';

declare module '../runtime/feature' {
  interface Feature {
    identityReplaced?(tx: Tx, user: Party): Promise<void>;
  }
}

type Proof = ParsedInputOf<typeof proveIdentity>['body'];

/** Returns the session as it stands after the proof. */
export async function acceptIdentityProof(
  ctx: Context,
  caller: Caller,
  { signingPublicKey, chatPublicKey, signature, replace }: Proof,
): Promise<Caller['session']> {
  const { session } = caller;
  const signed = ed25519.verify(
    Buffer.from(signature, 'hex'),
    Buffer.from(identityChallenge(session.id, chatPublicKey)),
    Buffer.from(signingPublicKey, 'hex'),
    { zip215: false },
  );
  if (!signed) throw authError('identity_signature_wrong');

  const { id, signingPublicKey: registered } = await getUser(ctx, caller.user.id);
  if (registered === signingPublicKey) {
    if (session.waitsUntil) await trustSession(ctx, caller);
    return { ...session, waitsUntil: null };
  }
  if (session.waitsUntil) {
    if (replace) throw requestError('session_waiting');
  } else if (!registered || replace) {
    await transact(ctx, async (tx) => {
      await updateUser(tx, id, { signingPublicKey, chatPublicKey });
      if (!registered) return;
      for (const feature of tx.features) await feature.identityReplaced?.(tx, caller.user);
    });
  }
  return session;
}
