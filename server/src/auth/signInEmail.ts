import { fileURLToPath } from 'node:url';
import type { MailContent } from './mailer';
import { CODE_LIFETIME_MINUTES } from './signInLimits';

// Mail clients drop SVG, so the mark is an inline PNG attachment.
const MARK_PATH = fileURLToPath(new URL('assets/mark.png', import.meta.url));

export function renderSignInEmail(code: string): MailContent {
  const notice = `The code is valid for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`;
  return {
    subject: 'Your Primed sign-in code',
    text: `Your Primed sign-in code is ${code}.\n\n${notice}`,
    html: `<div style="background:#F8FAFC;padding:32px 16px;font-family:Inter,system-ui,sans-serif;color:#111827">
      <div style="max-width:400px;margin:auto;padding:32px;background:#FFFFFF;border:1px solid #E5E9EF;border-radius:16px">
        <img src="cid:mark" width="56" height="56" alt="Primed">
        <h1 style="font-size:22px;margin:16px 0">Your Primed sign-in code</h1>
        <p style="margin:0;padding:16px;border-radius:12px;background:#E6F5F7;color:#0B7483;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center">${code}</p>
        <p style="margin:16px 0 0;color:#5B6777;font-size:15px;line-height:22px">${notice}</p>
      </div>
    </div>`,
    attachments: [{ filename: 'primed.png', path: MARK_PATH, cid: 'mark' }],
  };
}
