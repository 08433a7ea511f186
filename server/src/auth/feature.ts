import { emailSchema } from '@sycee/domain/api/auth';
import { HOUR } from '@sycee/domain/time';
import { transact } from '../db/transact';
import { audit } from '../operator/audit';
import type { Command, Feature } from '../runtime/feature';
import { authRoutes } from './routes';
import { forgetExpired } from './sessions';
import { authSettings } from './settings';
import { authMigrations, type User } from './tables';
import { findUsers, updateUser } from './users';

const roleCommand = (name: string, role: User['role'], summary: string): Command => ({
  name,
  usage: '<email>',
  summary,
  async run(ctx, [typed], print) {
    const [user] = await findUsers(ctx, 'email', [emailSchema.safeParse(typed).data ?? '']);
    if (!user) {
      print('No account has that email address. Sign in with it once, then run this again.');
      return false;
    }
    await transact(ctx, async (tx) => {
      await updateUser(tx, user.id, { role });
      await audit(tx, { operatorId: null, action: `role.${role}`, subject: user.publicId });
    });
    print(`${user.email} now has the role ${role}.`);
    return true;
  },
});

export const authFeature: Feature = {
  name: 'auth',
  migrations: authMigrations,
  settings: [authSettings],
  routes: authRoutes,
  loops: () => [{ name: 'auth.forget-expired', everyMs: HOUR, run: forgetExpired }],
  commands: [
    roleCommand('grant-operator', 'operator', 'Give an account the operator role'),
    roleCommand('revoke-operator', 'user', 'Take the operator role away'),
  ],
};
