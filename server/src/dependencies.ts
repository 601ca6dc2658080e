import type { Writable } from 'node:stream';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Mailer } from './auth/mailer';
import type { AssistantClient } from './chat/assistantClient';
import type { Clock } from './clock';
import type { Settings } from './configuration';
import type { Database } from './database/tables';
import type { MediaStorage } from './media/mediaStorage';

export interface Dependencies {
  database: Database;
  assistantClient: AssistantClient;
  mediaStorage: MediaStorage;
  mailer: Mailer;
  clock: Clock;
  settings: Settings;
  /** Sign-in redirect URIs that are allowed besides the app's own. */
  extraRedirectUris?: string[];
  /** Defaults to six random digits. */
  generateVerificationCode?: () => string;
  /** Defaults to standard output. */
  logStream?: Writable;
}

export type Server = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
