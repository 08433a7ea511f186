import { accountKeysSchema } from '@sycee/domain/keys/account-keys';
import { slotSchema } from '@sycee/domain/keys/derive';
import { z } from 'zod';

const accountSchema = z.object({
  id: z.string(),
  name: z.string(),
  slot: slotSchema,
  keys: accountKeysSchema,
});
export type StoredAccount = z.infer<typeof accountSchema>;

/** An account that is not added, and whose search for Bitcoin and Litecoin is not settled. */
const candidateSchema = accountKeysSchema.pick({ coins: true }).extend({ slot: slotSchema });
export type CandidateAccount = z.infer<typeof candidateSchema>;

/** One phrase or imported key, with the accounts made from it. */
const walletSchema = z.object({
  id: z.string(),
  kind: z.enum(['phrase', 'key']),
  hasPassphrase: z.boolean(),
  imported: z.boolean(),
  sealedSecret: z.string(),
  sealedIdentityRoot: z.string(),
  accounts: z.array(accountSchema),
  candidates: z.array(candidateSchema).default([]),
});
export type StoredWallet = z.infer<typeof walletSchema>;

const preferencesSchema = z.object({
  activeAccountId: z.string(),
  autoLockMs: z.number(),
  /** False until onboarding's last screen has been seen. */
  welcomed: z.boolean(),
});
export type VaultPreferences = z.infer<typeof preferencesSchema>;

/** Secrets are sealed under one random vault key, and each wrap seals that key. */
export const vaultRecordSchema = z.object({
  version: z.literal(1),
  pinSalt: z.string(),
  pinWrap: z.string(),
  biometricWrap: z.string().nullable(),
  /** Opened by the secret of `wallets[0]`. */
  recoveryWrap: z.string(),
  wallets: z.array(walletSchema).min(1),
  preferences: preferencesSchema,
});
export type VaultRecord = z.infer<typeof vaultRecordSchema>;
