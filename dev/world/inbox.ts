import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/src/mail/mailer';

const KEPT = 5000;

export type Inbox = Awaited<ReturnType<typeof startInbox>>;

/** A real SMTP server that keeps what it is sent. */
export async function startInbox() {
  const mails: (Mail & { at: string })[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, accept) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const at = new Date().toISOString();
        for (const { address } of envelope.rcptTo)
          mails.unshift({ to: address, subject, text, at });
        mails.splice(KEPT);
        accept();
      }, accept);
    },
  });
  // A server that is killed while it sends resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  /** Newest first. */
  const read = (to?: string) => mails.filter((mail) => !to || mail.to === to.trim().toLowerCase());
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    read,
    latestCode: (to: string) =>
      read(to).flatMap(({ subject }) => /^\d{6}/.exec(subject) ?? [])[0] ?? '',
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
