import nodemailer from 'nodemailer';
import { z } from 'zod';
import { defineSettings, type Env } from '../runtime/settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const mailSettings = defineSettings({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
});

export function smtpMailer(env: Env): Mailer {
  const { SMTP_URL, MAIL_FROM } = mailSettings(env);
  const transport = nodemailer.createTransport(SMTP_URL, { from: MAIL_FROM });
  return { send: async (mail) => void (await transport.sendMail(mail)) };
}
