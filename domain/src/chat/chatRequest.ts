import { z } from 'zod';
import { ERROR_CODES } from '../errorCodes';
import { createRequiredTextSchema, createTextSchema, idSchema } from '../primitives';
import {
  answerSourceSchema,
  chatSourceSchema,
  furtherReadingIdsSchema,
  imageUrlsSchema,
  MAX_ANSWER_LENGTH,
  MAX_QUESTION_LENGTH,
  messageRoleSchema,
} from './message';

export const MAX_PREVIOUS_MESSAGE_COUNT = 20;
/** The limit of the summed text lengths in `previousMessages`. */
export const MAX_PREVIOUS_MESSAGES_LENGTH = 48_000;
/** An answer fails after this long without a token. */
export const ANSWER_IDLE_TIMEOUT_MS = 60_000;

const previousMessageSchema = z.object({
  role: messageRoleSchema,
  text: createTextSchema(MAX_ANSWER_LENGTH),
  imageUrls: imageUrlsSchema,
});
export type PreviousMessage = z.infer<typeof previousMessageSchema>;

export const chatRequestSchema = z
  .object({
    chatId: idSchema,
    text: createRequiredTextSchema(MAX_QUESTION_LENGTH),
    imageUrls: imageUrlsSchema,
    source: chatSourceSchema,
    teamId: idSchema.nullish(),
    sharedItemId: idSchema.nullish(),
    previousMessages: z
      .array(previousMessageSchema)
      .max(MAX_PREVIOUS_MESSAGE_COUNT)
      .refine(
        (messages) =>
          messages.reduce((sum, { text }) => sum + text.length, 0) <= MAX_PREVIOUS_MESSAGES_LENGTH,
        `total text length exceeds ${MAX_PREVIOUS_MESSAGES_LENGTH}`,
      )
      .default([]),
  })
  .refine((request) => request.source === 'general' || Boolean(request.teamId), {
    error: 'teamId is required when source is "team"',
    path: ['teamId'],
  });
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export const tokenEventSchema = z.object({
  text: z.string(),
  /** The sources whose first marker `text` completes, so that an answer which ends early has them. */
  sources: z.array(answerSourceSchema).optional(),
});
export type TokenEvent = z.infer<typeof tokenEventSchema>;

export const doneEventSchema = z.object({
  finishReason: z.enum(['complete', 'truncated']),
  sources: z.array(answerSourceSchema),
  furtherReadingIds: furtherReadingIdsSchema,
});
export type DoneEvent = z.infer<typeof doneEventSchema>;

export const errorEventSchema = z.object({ code: z.enum(ERROR_CODES) });
