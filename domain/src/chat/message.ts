import { z } from 'zod';
import { mediaUrlSchema } from '../media';
import { createTextSchema, idSchema, timestampSchema } from '../primitives';

export const MAX_QUESTION_LENGTH = 4000;
export const MAX_ANSWER_LENGTH = 40_000;
export const MAX_CHAT_TITLE_LENGTH = 60;
export const MAX_IMAGE_COUNT = 3;
export const MAX_SOURCE_COUNT = 20;
const MAX_PASSAGE_LENGTH = 6000;

export const chatSourceSchema = z.enum(['general', 'team']);
export type ChatSource = z.infer<typeof chatSourceSchema>;

export const chatDataSchema = z.object({
  title: createTextSchema(MAX_CHAT_TITLE_LENGTH),
  source: chatSourceSchema,
  teamId: idSchema.nullable().default(null),
  /** The team item that the chat was started from. It is retrieved first for every question. */
  sharedItemId: idSchema.nullable().default(null),
  createdAt: timestampSchema,
});
export type ChatData = z.infer<typeof chatDataSchema>;

/** Reference material that the model was given. The marker `[citationIndex]` in an answer cites it. */
export const answerSourceSchema = z.object({
  citationIndex: z.int().min(1),
  kind: z.enum(['guideline', 'teamItem']),
  id: createTextSchema(100),
  title: createTextSchema(400),
  /** Empty for a team item after the user has left the team. */
  passage: createTextSchema(MAX_PASSAGE_LENGTH),
  teamId: idSchema.optional(),
  version: z.int().min(1).optional(),
  pageNumber: z.int().min(1).optional(),
});
export type AnswerSource = z.infer<typeof answerSourceSchema>;

export const imageUrlsSchema = z.array(mediaUrlSchema).max(MAX_IMAGE_COUNT).default([]);

/** Ids of guidelines on the question's subject that supplied no key point, and so cannot be cited. */
export const furtherReadingIdsSchema = z.array(createTextSchema(100)).max(MAX_SOURCE_COUNT).default([]);

export const messageRoleSchema = z.enum(['user', 'assistant']);

export const messageDataSchema = z.object({
  chatId: idSchema,
  role: messageRoleSchema,
  text: createTextSchema(MAX_ANSWER_LENGTH),
  imageUrls: imageUrlsSchema,
  status: z.enum(['sending', 'streaming', 'done', 'failed']),
  finishReason: z.enum(['complete', 'truncated', 'stopped']).nullable().default(null),
  /** The error code of a failed message. */
  failureCode: createTextSchema(60).nullable().default(null),
  sources: z.array(answerSourceSchema).max(MAX_SOURCE_COUNT).default([]),
  furtherReadingIds: furtherReadingIdsSchema,
  createdAt: timestampSchema,
});
export type MessageData = z.infer<typeof messageDataSchema>;

/** Returns `message` with an empty `passage` in each source whose `teamId` satisfies `isFormerTeam`. */
export function blankTeamPassages(
  message: MessageData,
  isFormerTeam: (teamId: string) => boolean,
): MessageData {
  const sources = message.sources.map((source) =>
    source.teamId && isFormerTeam(source.teamId) ? { ...source, passage: '' } : source,
  );
  return { ...message, sources };
}
