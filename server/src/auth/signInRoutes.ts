import formBody from '@fastify/formbody';
import type { FastifyError, FastifyReply } from 'fastify';
import { z } from 'zod';
import { findOrCreateUser } from '../account/users';
import type { Dependencies, Server } from '../dependencies';
import { ApiError, toApiError } from '../errors';
import { consumeRateLimit } from '../rateLimit';
import { createAuthorizationCode } from './authorizationCodes';
import { REQUESTS_PER_IP } from './signInLimits';
import { FONT, renderCodePage, renderEmailPage, renderErrorPage } from './signInPages';
import { sendVerificationCode, verifyCode } from './verificationCodes';

const APP_REDIRECT_URI = 'primed://auth';

const typedEmailSchema = z.string().max(254).trim().toLowerCase();
const emailSchema = typedEmailSchema.pipe(z.email());

/** Registers the HTML pages of the sign-in flow. `scope` must hold no JSON routes: its errors are pages too. */
export async function registerSignInRoutes(scope: Server, dependencies: Dependencies): Promise<void> {
  const redirectUris = [APP_REDIRECT_URI, ...(dependencies.extraRedirectUris ?? [])];
  const querySchema = z.object({
    redirect_uri: z.enum(redirectUris),
    state: z.string().regex(/^[\x20-\x7E]{1,256}$/),
    code_challenge: z.string().regex(/^[\w-]{43}$/),
  });
  // Browsers apply form-action to the redirect that follows a submission, so it must allow the app's scheme.
  const redirectSchemes = redirectUris.map((uri) => new URL(uri).protocol).join(' ');
  const securityPolicy = `default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; base-uri 'none'; frame-ancestors 'none'; form-action 'self' ${redirectSchemes}`;

  function sendPage(reply: FastifyReply, statusCode: number, html: string): FastifyReply {
    return reply
      .code(statusCode)
      .header('content-security-policy', securityPolicy)
      .type('text/html; charset=utf-8')
      .send(html);
  }

  await scope.register(formBody);
  scope.setErrorHandler((error: FastifyError, request, reply) => {
    const { statusCode } = toApiError(error);
    if (statusCode >= 500) request.log.error({ err: error }, 'Sign-in request failed');
    return sendPage(reply, statusCode, renderErrorPage(statusCode));
  });

  scope.get('/auth/font.woff2', { schema: { hide: true } }, (_request, reply) =>
    reply.type('font/woff2').header('cache-control', 'max-age=86400').send(FONT),
  );

  scope.get('/auth/sign-in', { schema: { querystring: querySchema } }, (request, reply) =>
    sendPage(reply, 200, renderEmailPage(request.query)),
  );

  const emailFormSchema = querySchema.extend({ email: typedEmailSchema, isResend: z.string().optional() });
  scope.post('/auth/sign-in', { schema: { body: emailFormSchema } }, async (request, reply) => {
    const { email, isResend, ...query } = request.body;
    await consumeRateLimit(dependencies, REQUESTS_PER_IP, request.ip);
    if (!emailSchema.safeParse(email).success)
      return sendPage(reply, 400, renderEmailPage(query, email, 'invalidEmail'));
    try {
      await sendVerificationCode(dependencies, { email, codeChallenge: query.code_challenge });
    } catch (error) {
      if (error instanceof ApiError)
        return sendPage(reply, 429, renderEmailPage(query, email, 'tooManyEmails'));
      request.log.error({ err: error }, 'Sending the verification code failed');
      return sendPage(reply, 503, renderEmailPage(query, email, 'mailFailed'));
    }
    return sendPage(reply, 200, renderCodePage(query, email, isResend ? 'codeResent' : undefined));
  });

  const codeFormSchema = querySchema.extend({ email: emailSchema, verificationCode: z.string().max(100) });
  scope.post('/auth/verify', { schema: { body: codeFormSchema } }, async (request, reply) => {
    const { email, verificationCode, ...query } = request.body;
    await consumeRateLimit(dependencies, REQUESTS_PER_IP, request.ip);
    const attempt = { email, codeChallenge: query.code_challenge };
    const result = await verifyCode(dependencies, attempt, verificationCode.replace(/[\s-]/g, ''));
    if (result !== 'verified') {
      return sendPage(reply, result === 'tooManyGuesses' ? 429 : 400, renderCodePage(query, email, result));
    }
    const user = await findOrCreateUser(dependencies, email);
    const code = await createAuthorizationCode(dependencies, user.id, query.code_challenge);
    return reply.redirect(`${query.redirect_uri}?${new URLSearchParams({ code, state: query.state })}`, 303);
  });
}
