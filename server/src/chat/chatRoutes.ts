import sse from '@fastify/sse';
import { chatRequestSchema, type ChatRequest, type DoneEvent, type TokenEvent } from '@primed/domain';
import { DAY_MS, MINUTE_MS } from '../clock';
import type { Dependencies, Server } from '../dependencies';
import { toApiError } from '../errors';
import { consumeRateLimit, type RateLimit } from '../rateLimit';
import { createTokenEventBuilder, relayAnswer } from './answerStream';
import { buildAssistantMessages, selectImages, sumSizeBytes } from './assistantMessages';
import { createMemoryQuota } from './memoryQuota';
import { retrieveSources } from './retrieval/retrieveSources';
import { createTeamIndexCache } from './retrieval/teamIndexCache';
import { buildSystemPrompt } from './systemPrompt';

/** The limit for the images of all open requests in this process. */
const MAX_OPEN_IMAGE_BYTES = 64 * 1024 * 1024;

const ROUTE_DESCRIPTION =
  'Streams server-sent events: `token { text, sources? }`, then ' +
  '`done { finishReason, sources, furtherReadingIds }` or `error { code }`. ' +
  'A failure before the first token is an HTTP error instead.';

export async function registerChatRoutes(server: Server, dependencies: Dependencies): Promise<void> {
  const { database, mediaStorage, assistantClient, settings } = dependencies;
  const teamIndexCache = createTeamIndexCache(database);
  const imageQuota = createMemoryQuota(MAX_OPEN_IMAGE_BYTES);
  // Consumed in order, so a question refused by the first limit does not count against the second.
  const rateLimits: RateLimit[] = [
    { name: 'questionsPerMinute', maxCount: settings.QUESTIONS_PER_MINUTE, windowMs: MINUTE_MS },
    { name: 'questionsPerDay', maxCount: settings.QUESTIONS_PER_DAY, windowMs: DAY_MS },
  ];

  async function answerQuestion(
    userId: string,
    chatRequest: ChatRequest,
    signal: AbortSignal,
    sendToken: (event: TokenEvent) => Promise<void>,
  ): Promise<DoneEvent> {
    for (const limit of rateLimits) await consumeRateLimit(dependencies, limit, userId);

    const { source, teamId } = chatRequest;
    const teamIndex =
      source === 'team' && teamId ? await teamIndexCache.getIndex({ teamId, userId }) : undefined;
    const { sources, furtherReadingIds } = retrieveSources(chatRequest, teamIndex);

    const images = await selectImages(database, userId, chatRequest);
    imageQuota.reserveBytes(sumSizeBytes(images), signal);
    const messages = await buildAssistantMessages(mediaStorage, chatRequest, images);

    const systemPrompt = buildSystemPrompt(source, sources);
    const buildTokenEvent = createTokenEventBuilder(sources);
    const finishReason = await relayAnswer(assistantClient, { systemPrompt, messages, signal }, (text) =>
      sendToken(buildTokenEvent(text)),
    );
    return { finishReason, sources, furtherReadingIds };
  }

  await server.register(sse);
  server.post(
    '/chat',
    // In manual mode the headers go out with the first event, so an earlier failure keeps its HTTP status.
    { sse: 'manual', schema: { description: ROUTE_DESCRIPTION, body: chatRequestSchema } },
    async (request, reply) => {
      // The response closes both after its last event and when the client disconnects.
      const closeController = new AbortController();
      reply.raw.once('close', () => closeController.abort());
      if (reply.raw.destroyed) return;

      try {
        const doneEvent = await answerQuestion(request.userId, request.body, closeController.signal, (data) =>
          reply.sse.send({ event: 'token', data }),
        );
        await reply.sse.send({ event: 'done', data: doneEvent });
      } catch (thrownValue) {
        if (closeController.signal.aborted) return;
        const error = thrownValue as Error;
        if (error.cause instanceof Error) request.log.warn({ err: error.cause }, 'The model request failed');
        if (!reply.raw.headersSent) throw error;
        await reply.sse.send({ event: 'error', data: { code: toApiError(error).code } });
      }
    },
  );
}
