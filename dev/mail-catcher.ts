import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { noop } from 'es-toolkit';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '@/server/mail/mailer';

export interface MailCatcher {
  url: string;
  mails: Mail[];
  close(): Promise<void>;
}

/** An SMTP server on a free loopback port that keeps what it is sent. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.push({ to: envelope.rcptTo[0].address, subject, text });
        done();
      }, done);
    },
  });
  // A sender that is cut off in mid-mail would otherwise end this process.
  smtp.on('error', noop);
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
