import {
  INVITE_LIFETIME_DAYS,
  inviteSchema,
  teamMemberSchema,
  teamSchema,
  type Invite,
  type Team,
  type TeamMember,
  type TeamRole,
} from '@primed/domain';
import type { AxiosRequestConfig } from 'axios';
import dayjs from 'dayjs';
import { z } from 'zod';
import { deleteCachedTeam, replaceTeamMembers, saveTeam } from '../../database/teams';
import type { SyncContext } from '../../sync/syncTask';
import { emptyResponseSchema } from '../apiClient';
import { getErrorCode } from '../appError';
import { deleteUnusedDownloads } from './deleteUnusedDownloads';

// These requests are never queued. Each one updates the cache before it resolves.

type MemberKey = Pick<TeamMember, 'teamId' | 'userId'>;

export function createTeam(context: SyncContext, name: string): Promise<Team> {
  return sendTeamRequest(context, { method: 'POST', url: '/teams', data: { name } });
}

export function joinTeam(context: SyncContext, code: string): Promise<Team> {
  return sendTeamRequest(context, { method: 'POST', url: '/invites/join', data: { code } });
}

export function renameTeam(context: SyncContext, teamId: string, name: string): Promise<Team> {
  return sendTeamRequest(context, { method: 'PATCH', url: `/teams/${teamId}`, data: { name } });
}

export async function deleteTeam(context: SyncContext, teamId: string): Promise<void> {
  await sendDeletion(context, `/teams/${teamId}`);
  await evictTeam(context, teamId);
}

export async function leaveTeam(context: SyncContext, member: MemberKey): Promise<void> {
  await sendDeletion(context, getMemberPath(member));
  await evictTeam(context, member.teamId);
}

export async function removeMember(context: SyncContext, member: MemberKey): Promise<void> {
  await sendDeletion(context, getMemberPath(member));
  await refreshMembership(context, member.teamId);
}

export async function setMemberRole(context: SyncContext, member: MemberKey, role: TeamRole): Promise<void> {
  await context.api.sendRequest(teamMemberSchema, {
    method: 'PATCH',
    url: getMemberPath(member),
    data: { role },
  });
  await refreshMembership(context, member.teamId);
}

export async function refreshMembers({ database, api }: SyncContext, teamId: string): Promise<void> {
  const members = await api.sendRequest(z.array(teamMemberSchema), { url: `/teams/${teamId}/members` });
  await database.runTransaction((transaction) => replaceTeamMembers(transaction, teamId, members));
}

export function createInvite({ api }: SyncContext, teamId: string): Promise<Invite> {
  return api.sendRequest(inviteSchema, { method: 'POST', url: `/teams/${teamId}/invites`, data: {} });
}

export function listInvites({ api }: SyncContext, teamId: string): Promise<Invite[]> {
  return api.sendRequest(z.array(inviteSchema), { url: `/teams/${teamId}/invites` });
}

/** Reuses an invite from the past day, so that repeated calls stay far below the limit of active invites. */
export async function getOrCreateInvite(context: SyncContext, teamId: string): Promise<Invite> {
  const minExpiry = dayjs().add(INVITE_LIFETIME_DAYS - 1, 'day');
  const invites = await listInvites(context, teamId);
  return invites.find((invite) => minExpiry.isBefore(invite.expiresAt)) ?? createInvite(context, teamId);
}

export function revokeInvite(context: SyncContext, { teamId, code }: Invite): Promise<void> {
  return sendDeletion(context, `/teams/${teamId}/invites/${code}`);
}

/** A rejection handler for a DELETE request, which has nothing left to do if its resource does not exist. */
export function ignoreNotFound(error: unknown): void {
  if (!['not_found', 'invite_not_found'].includes(getErrorCode(error))) throw error;
}

async function sendDeletion({ api }: SyncContext, url: string): Promise<void> {
  await api.sendRequest(emptyResponseSchema, { method: 'DELETE', url }).catch(ignoreNotFound);
}

async function sendTeamRequest({ database, api }: SyncContext, request: AxiosRequestConfig): Promise<Team> {
  const team = await api.sendRequest(teamSchema, request);
  await database.runTransaction((transaction) => saveTeam(transaction, team));
  return team;
}

/** Refreshes the members, and the team for its `role` and `memberCount`. */
async function refreshMembership(context: SyncContext, teamId: string): Promise<void> {
  await Promise.all([refreshMembers(context, teamId), sendTeamRequest(context, { url: `/teams/${teamId}` })]);
}

async function evictTeam(context: SyncContext, teamId: string): Promise<void> {
  await context.database.runTransaction((transaction) => deleteCachedTeam(transaction, teamId));
  await deleteUnusedDownloads(context);
}

function getMemberPath({ teamId, userId }: MemberKey): string {
  return `/teams/${teamId}/members/${userId}`;
}
