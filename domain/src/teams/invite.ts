import { z } from 'zod';
import { createRequiredTextSchema, idSchema, timestampSchema } from '../primitives';

/** Digits and capital letters without the look-alikes 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 7;
export const DEFAULT_INVITE_USE_COUNT = 25;
const MAX_INVITE_USE_COUNT = 500;
export const MAX_ACTIVE_INVITES_PER_TEAM = 50;

const MAX_CODE_INPUT_LENGTH = 64;

/** Converts a typed or pasted code to its stored form: uppercase, without whitespace or dashes. */
export function normalizeInviteCode(input: string): string {
  return input.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** Splits a normalized `code` into two groups for display: "7KQM 4XRD". */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}

export const inviteCodeSchema =
  createRequiredTextSchema(MAX_CODE_INPUT_LENGTH).overwrite(normalizeInviteCode);

export const joinRequestSchema = z.object({ code: inviteCodeSchema });

export const inviteRequestSchema = z.object({
  usesLeft: z.int().min(1).max(MAX_INVITE_USE_COUNT).optional(),
});

export const inviteSchema = z.object({
  code: z.string(),
  teamId: idSchema,
  expiresAt: timestampSchema,
  usesLeft: z.int(),
});
export type Invite = z.infer<typeof inviteSchema>;
