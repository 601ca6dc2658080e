import { randomUUID } from 'node:crypto';

export function buildTeam(fields = {}) {
  return {
    id: randomUUID(),
    name: 'Riverside Heart',
    ownerId: randomUUID(),
    createdAt: '2026-07-01T12:00:00.000Z',
    role: 'member',
    memberCount: 2,
    itemsRevision: 0,
    ...fields,
  };
}
