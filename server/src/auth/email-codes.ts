import { randomInt } from 'node:crypto';
import { authError } from '@sycee/domain/api/auth';
import type { Language, Words } from '@sycee/domain/errors';
import { HOUR, MINUTE } from '@sycee/domain/time';
import { sql } from 'kysely';
import { limitRate } from '../http/rate-limit';
import { type Context, fromNow } from '../runtime/context';
import { keyedHash } from '../runtime/secrets';
import { codeLetter } from './letters';
import { authSettings } from './settings';

const CODE_LIFE_MS = 10 * MINUTE;
const CODE_TRIES = 5;

/** `action` completes "Use this code to …". A code is good only for its own purpose. */
export interface CodePurpose {
  name: string;
  action: Words;
}

interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  ip: string;
}

const hashOf = (ctx: Context, { email, purpose }: CodeRequest, code: string) =>
  keyedHash(ctx, 'email-code', `${purpose.name}:${email}:${code}`);

export async function sendCode(
  ctx: Context,
  request: CodeRequest,
  language: Language,
): Promise<void> {
  const { email, purpose, ip } = request;
  const limits = authSettings(ctx.env);
  await limitRate(ctx, {
    key: `code-client:${ip}`,
    max: limits.CODES_PER_CLIENT_HOURLY,
    perMs: HOUR,
  });
  await limitRate(ctx, {
    key: `code-address:${email}`,
    max: limits.CODES_PER_ADDRESS_HOURLY,
    perMs: HOUR,
  });
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashOf(ctx, request, code),
    triesLeft: CODE_TRIES,
    expiresAt: fromNow(ctx, CODE_LIFE_MS),
  };
  await ctx.db
    .insertInto('emailCodes')
    .values({ email, purpose: purpose.name, ...fresh })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(fresh))
    .execute();
  // Not a job: its payload would keep the code in the database, and the user is waiting.
  await ctx.mailer
    .send({ to: email, ...codeLetter(code, purpose.action)[language] })
    .catch((error) => {
      ctx.log.error({ err: error }, 'cannot send mail');
      throw authError('mail_unavailable');
    });
}

/** Uses a code up. Call it before `transact`: a rollback must not give a wrong try back. */
export async function consumeCode(ctx: Context, request: CodeRequest, code: string): Promise<void> {
  const max = authSettings(ctx.env).CODES_PER_CLIENT_HOURLY * CODE_TRIES;
  await limitRate(ctx, { key: `code-try:${request.ip}`, max, perMs: HOUR });
  const matches = sql<boolean>`code_hash = ${hashOf(ctx, request, code)}`;
  const attempt = await ctx.db
    .updateTable('emailCodes')
    .set({ triesLeft: sql`case when ${matches} then 0 else tries_left - 1 end` })
    .where('email', '=', request.email)
    .where('purpose', '=', request.purpose.name)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', ctx.clock.now())
    .returning(matches.as('matches'))
    .executeTakeFirst();
  if (!attempt?.matches) throw authError('code_wrong');
}
