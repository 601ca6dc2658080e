import { z } from 'zod';
import { certificationGoalSchema } from './logbook/certificationGoal';
import { createRequiredTextSchema, createTextSchema, idSchema, timestampSchema } from './primitives';

/** Increment when the disclaimer text changes: every user then accepts it again. */
export const DISCLAIMER_VERSION = 1;

export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_CREDENTIAL_LENGTH = 60;

const profileSchema = z.object({
  displayName: createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH),
  credential: createTextSchema(MAX_CREDENTIAL_LENGTH).trim().nullable(),
  disclaimerAcceptedAt: timestampSchema.nullable(),
  disclaimerVersion: z.int32().min(0),
  certificationGoal: certificationGoalSchema.nullable(),
});

export const profileUpdateSchema = profileSchema.partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const userSchema = profileSchema.extend({
  id: idSchema,
  email: z.string(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionRequestSchema = z.object({
  authorizationCode: z.string().min(1).max(128),
  codeVerifier: z.string().min(43).max(128),
});
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionResponseSchema = z.object({ token: z.string(), user: userSchema });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

export function hasAcceptedDisclaimer(user: User): boolean {
  return user.disclaimerAcceptedAt !== null && user.disclaimerVersion >= DISCLAIMER_VERSION;
}
