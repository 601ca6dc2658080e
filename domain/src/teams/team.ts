import { z } from 'zod';
import { createRequiredTextSchema, idSchema, timestampSchema } from '../primitives';

export const MAX_TEAM_NAME_LENGTH = 80;
export const MAX_TEAMS_PER_USER = 50;
export const MAX_MEMBERS_PER_TEAM = 500;

const TEAM_ROLES = ['admin', 'member'] as const;
const teamRoleSchema = z.enum(TEAM_ROLES);
export type TeamRole = z.infer<typeof teamRoleSchema>;

export const teamRequestSchema = z.object({ name: createRequiredTextSchema(MAX_TEAM_NAME_LENGTH) });

export const teamSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Always one of the admins. The owner has no additional permission. */
  ownerId: idSchema,
  createdAt: timestampSchema,
  /** The role of the requesting user. */
  role: teamRoleSchema,
  memberCount: z.int(),
  /** Incremented by every item save and deletion. */
  itemsRevision: z.int(),
});
export type Team = z.infer<typeof teamSchema>;

export const memberUpdateSchema = z.object({ role: teamRoleSchema });

export const teamMemberSchema = z.object({
  teamId: idSchema,
  userId: idSchema,
  role: teamRoleSchema,
  joinedAt: timestampSchema,
  displayName: z.string(),
  credential: z.string().nullable(),
  /** Null unless the requesting user is an admin. */
  email: z.string().nullable(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;
