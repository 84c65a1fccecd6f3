import { expect, onTestFinished, test } from 'vitest';

import { startMailCatcher } from '@/dev/mail-catcher';

import { smtpMailer } from '../mailer';

test('a mail reaches the SMTP server that the settings name', async () => {
  const catcher = await startMailCatcher();
  onTestFinished(catcher.close);
  const mail = { to: 'rider@example.com', subject: 'Your Pacewright code', text: 'Enter 123456.\n' };

  await smtpMailer(catcher.url, 'coach@pacewright.example').send(mail);
  expect(catcher.mails).toEqual([mail]);
});
