import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import escapeHtml from 'escape-html';
import { CODE_LIFETIME_MINUTES } from './signInLimits';

/** The query of the app's sign-in link, which every form repeats in hidden fields. */
export type SignInQuery = { redirect_uri: string; state: string; code_challenge: string };

export const FONT = readFileSync(
  createRequire(import.meta.url).resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
);
const STYLESHEET = readFileSync(new URL('assets/signIn.css', import.meta.url), 'utf8');
const MARK = readFileSync(new URL('assets/mark.svg', import.meta.url), 'utf8');

const NOTICES = {
  invalidEmail: 'Enter an e-mail address, such as name@hospital.org.',
  tooManyEmails: 'Too many codes were requested for this address. Try again later.',
  mailFailed: 'We couldn’t send the e-mail. Check the address, or try again in a moment.',
  codeResent: 'We sent a new code. Earlier codes no longer work.',
  wrongCode: 'That code isn’t right. Check the e-mail and try again.',
  expiredCode: 'That code has expired. Send a new one to continue.',
  tooManyGuesses: 'Too many attempts. Send a new code to continue.',
};
type Notice = keyof typeof NOTICES;

export function renderEmailPage(query: SignInQuery, email = '', notice?: Notice): string {
  return renderPage(
    'Sign in to Primed',
    `<p>We’ll e-mail you a six-digit code. New here? The same code creates your account.</p>
    ${renderNotice(notice)}
    <form method="post" action="/auth/sign-in">
      ${renderHiddenFields(query)}
      <label for="email">E-mail</label>
      <input id="email" name="email" type="email" value="${escapeHtml(email)}" autocomplete="email"
        autocapitalize="none" maxlength="254" required autofocus>
      <button type="submit">Send code</button>
    </form>`,
  );
}

export function renderCodePage(query: SignInQuery, email: string, notice?: Notice): string {
  const isCodeUsable = notice !== 'expiredCode' && notice !== 'tooManyGuesses';
  const codeForm = `<form method="post" action="/auth/verify">
      ${renderHiddenFields({ ...query, email })}
      <label for="verificationCode">Six-digit code</label>
      <input id="verificationCode" name="verificationCode" inputmode="numeric" autocomplete="one-time-code"
        maxlength="12" required autofocus>
      <button type="submit">Continue</button>
    </form>`;
  return renderPage(
    'Check your e-mail',
    `<p>We sent a code to <strong>${escapeHtml(email)}</strong>. A code is valid for ${CODE_LIFETIME_MINUTES} minutes.</p>
    ${renderNotice(notice)}
    ${isCodeUsable ? codeForm : ''}
    <form method="post" action="/auth/sign-in">
      ${renderHiddenFields({ ...query, email, isResend: 'true' })}
      <button type="submit" class="${isCodeUsable ? 'secondary' : ''}">Send a new code</button>
      <a class="secondary" href="/auth/sign-in?${escapeHtml(new URLSearchParams(query).toString())}">Use another address</a>
    </form>`,
  );
}

export function renderErrorPage(statusCode: number): string {
  if (statusCode === 429) {
    return renderPage(
      'Too many attempts',
      '<p>Wait a few minutes, then go back to Primed and sign in again.</p>',
    );
  }
  if (statusCode >= 500) {
    return renderPage('Sign-in is unavailable', '<p>Go back to Primed and try again in a moment.</p>');
  }
  return renderPage('This link doesn’t work', '<p>Open Primed and tap Sign in to start again.</p>');
}

function renderPage(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <style>${STYLESHEET}</style>
  </head>
  <body><main>${MARK}<h1>${title}</h1>${content}</main></body>
</html>`;
}

function renderNotice(notice: Notice | undefined): string {
  if (!notice) return '';
  return `<p role="${notice === 'codeResent' ? 'status' : 'alert'}">${NOTICES[notice]}</p>`;
}

function renderHiddenFields(fields: Record<string, string>): string {
  return Object.entries(fields)
    .map(([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`)
    .join('');
}
