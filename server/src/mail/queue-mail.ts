import type { Language } from '@sycee/domain/errors';
import { z } from 'zod';
import { defineJob } from '../jobs/job';
import type { Context } from '../runtime/context';

export type Letter = Record<Language, { subject: string; text: string }>;

export const mailJob = defineJob(
  'send-mail',
  z.object({ to: z.string(), subject: z.string(), text: z.string() }),
  (ctx, mail) => ctx.mailer.send(mail),
);

/** Mails a user in their language, if the surrounding transaction commits. */
export const queueMail = (
  ctx: Context,
  user: { email: string; language: Language },
  letter: Letter,
) => mailJob.enqueue(ctx, { to: user.email, ...letter[user.language] });
