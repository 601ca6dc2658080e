import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it } from 'vitest';
import { createSmtpMailer } from './mailer';
import { renderSignInEmail } from './signInEmail';

it('delivers the sign-in e-mail to an SMTP server', async ({ onTestFinished }) => {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });
  onTestFinished(() => smtpServer.close());
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    'primed@example.test',
  );

  await mailer.sendMail({ to: 'staff@example.test', ...renderSignInEmail('042917') });

  expect(messages).toEqual([expect.stringMatching(/To: staff@example\.test.*code is 042917/s)]);
});
