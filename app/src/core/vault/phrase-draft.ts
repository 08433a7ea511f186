import { z } from 'zod';
import type { Keychain } from '@/device/secrets';
import { keychainItem } from './keychain-item';

const draftSchema = z.object({ version: z.literal(1), phrase: z.string(), confirmed: z.boolean() });

/**
 * A new phrase until its PIN is set, so that words already on paper stay good if the app is
 * killed. An imported phrase may hold funds, so it is never stored without a PIN.
 */
export const phraseDraft = (keychain: Keychain) =>
  keychainItem(keychain, 'phrase-draft', draftSchema);
