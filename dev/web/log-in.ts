import { FIRST_SLOT } from '@sycee/domain/keys/derive';
import { phraseSecret } from '@sycee/domain/keys/secret';
import { authOf } from '@/core/auth/auth';
import type { Services } from '@/core/services';
import { vaultOf } from '@/core/vault/vault';
import { TEST_PIN } from '../logins';

/** Wipes the profile, then leaves it as if its user had been through onboarding. */
export async function logIn(
  services: Services,
  { phrase, token }: { phrase: string; token: string },
) {
  const auth = authOf(services);
  const vault = vaultOf(services);
  await auth.erase();
  const open = await vault.create(TEST_PIN, {
    secret: phraseSecret(phrase),
    imported: true,
    accounts: [{ name: 'Main wallet', slot: FIRST_SLOT }],
  });
  await auth.unlock(open).finally(open.close);
  await vault.setPreferences({ welcomed: true });
  await auth.signIn(token);
}
