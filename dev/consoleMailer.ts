import type { Mailer } from '@primed/server/auth/mailer';

/** Reports each e-mail instead of sending it. The code is always TEST_VERIFICATION_CODE, so it is not printed. */
export const consoleMailer: Mailer = {
  async sendMail(mail) {
    console.log(`E-mail not sent in development: "${mail.subject}"`);
  },
};
