import { z } from 'zod';
import { defineErrors, languageSchema } from '../errors';
import { currencyCode } from '../money/currency';
import { done, endpoint, idParams, instant } from './endpoint';
import { socketEvent } from './socket';

export const authError = defineErrors({
  code_wrong: {
    en: 'That code is wrong or has expired. Check it, or ask for a new one.',
    zh: '验证码错误或已过期，请核对或重新获取。',
  },
  mail_unavailable: {
    status: 503,
    en: 'The email could not be sent. Try again in a moment.',
    zh: '邮件发送失败，请稍后再试。',
  },
  email_taken: {
    status: 409,
    en: 'Another account already uses this email address.',
    zh: '该邮箱已被其他账户使用。',
  },
  identity_signature_wrong: { en: 'The identity proof is not valid.', zh: '身份证明无效。' },
});

export const emailSchema = z
  .string()
  .max(254)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .check(z.email());
export const oneTimeCodeSchema = z
  .string()
  .max(20)
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/);
/** One line of visible text: control and direction marks could disguise a name. */
export const displayNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(40)
  .regex(/^[^\p{Cc}\u202a-\u202e\u2066-\u2069]*$/u);
export const publicKeySchema = z.string().regex(/^[0-9a-f]{64}$/);
export const kycStatusSchema = z.enum(['none', 'pending', 'approved', 'rejected']);
export type KycStatus = z.infer<typeof kycStatusSchema>;

export const meSchema = z.object({
  id: z.uuid(),
  publicId: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(['user', 'operator']),
  kycStatus: kycStatusSchema,
  frozen: z.boolean(),
  fiatCurrency: z.string(),
  language: languageSchema,
  signingPublicKey: publicKeySchema.nullable(),
  chatPublicKey: publicKeySchema.nullable(),
  createdAt: instant,
  sessionId: z.uuid(),
  /** Set while this session may look but not move money. */
  waitsUntil: instant.nullable(),
});
export type Me = z.infer<typeof meSchema>;

/** What the Ed25519 identity key signs. The session id makes each proof good for one sign-in. */
export const identityChallenge = (sessionId: string, chatPublicKey: string) =>
  `sycee/sign-in/1:${sessionId}:${chatPublicKey}`;

export const requestSignInCode = endpoint({
  method: 'POST',
  path: '/auth/email',
  summary: 'Email a six-digit sign-in code',
  access: 'public',
  body: z.object({ email: emailSchema, language: languageSchema.default('en') }),
  reply: done,
});

export const verifySignInCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Trade the code for a session token, opening the account if it is new',
  access: 'public',
  body: z.object({
    email: emailSchema,
    code: oneTimeCodeSchema,
    deviceName: displayNameSchema.default('API'),
    language: languageSchema.default('en'),
  }),
  reply: z.object({ token: z.string() }),
});

export const proveIdentity = endpoint({
  method: 'POST',
  path: '/auth/identity',
  summary: 'Prove the identity key, which ends the safety wait; a trusted session registers it',
  access: 'user',
  body: z.object({
    signingPublicKey: publicKeySchema,
    chatPublicKey: publicKeySchema,
    signature: z.string().regex(/^[0-9a-f]{128}$/),
    /** Take the place of a different registered key. */
    replace: z.boolean().default(false),
  }),
  reply: meSchema,
});

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in user',
  access: 'user',
  reply: meSchema,
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change the display name, currency or language',
  access: 'user',
  body: z
    .object({
      displayName: displayNameSchema,
      fiatCurrency: currencyCode,
      language: languageSchema,
    })
    .partial(),
  reply: meSchema,
});

export const requestEmailChange = endpoint({
  method: 'POST',
  path: '/me/email/code',
  summary: 'Email a code to the new address',
  access: 'trusted',
  body: z.object({ email: emailSchema }),
  reply: done,
});

export const changeEmail = endpoint({
  method: 'PUT',
  path: '/me/email',
  summary: 'Change the email address',
  access: 'trusted',
  body: z.object({ email: emailSchema, code: oneTimeCodeSchema }),
  reply: meSchema,
});

export const listSessions = endpoint({
  method: 'GET',
  path: '/sessions',
  summary: 'Where the account is signed in',
  access: 'user',
  reply: z.array(
    z.object({
      id: z.uuid(),
      deviceName: z.string(),
      current: z.boolean(),
      createdAt: instant,
      waitsUntil: instant.nullable(),
    }),
  ),
});

export const revokeSession = endpoint({
  method: 'DELETE',
  path: '/sessions/:id',
  summary: 'Sign a session out. A waiting session can end only itself',
  access: 'user',
  params: idParams,
  reply: done,
});

export const findUser = endpoint({
  method: 'GET',
  path: '/users/:publicId',
  summary: 'The display name behind a Sycee ID',
  access: 'user',
  params: z.object({ publicId: z.string().max(40) }),
  reply: z.object({ id: z.uuid(), publicId: z.string(), displayName: z.string() }),
});

/** The profile, KYC status or list of sessions changed. */
export const accountUpdated = socketEvent('account.updated', z.object({}));
