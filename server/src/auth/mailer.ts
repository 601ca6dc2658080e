import { createTransport } from 'nodemailer';

export interface MailContent {
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; path: string; cid: string }[];
}

export interface Mail extends MailContent {
  to: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

// The user waits on the sign-in page for this long at most, per step of the SMTP exchange.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ from: senderAddress, ...mail });
    },
  };
}
