import { describe, expect, it } from 'vitest';
import { getTeamSourceStatus } from './teamSourceStatus';
import { TEAM_SOURCE } from './testing/answerFixtures';

const ANSWERED_AT = '2026-07-01T12:00:00.000Z';
const FRESH_TEAM = { refreshedAt: Date.parse(ANSWERED_AT) + 1 };
const STALE_TEAM = { refreshedAt: Date.parse(ANSWERED_AT) - 1 };

describe('getTeamSourceStatus for version 4', () => {
  it.each([
    ['current', 'the cached version is the same', { team: FRESH_TEAM, item: { version: 4 } }],
    ['changed', 'the cached version is newer', { team: FRESH_TEAM, item: { version: 5 } }],
    ['notDownloaded', 'the cached version is older', { team: STALE_TEAM, item: { version: 3 } }],
    ['deleted', 'a refresh after the answer lacks the item', { team: FRESH_TEAM, item: null }],
    ['notDownloaded', 'the last refresh precedes the answer', { team: STALE_TEAM, item: null }],
    ['notDownloaded', 'the team has not synced', { team: null, item: null }],
  ])('returns %s when %s', (expectedStatus, _condition, cache) => {
    expect(getTeamSourceStatus(TEAM_SOURCE, ANSWERED_AT, cache)).toBe(expectedStatus);
  });

  it('returns formerTeam when the team and the passage are gone', () => {
    const source = { ...TEAM_SOURCE, passage: '' };

    expect(getTeamSourceStatus(source, ANSWERED_AT, { team: null, item: null })).toBe('formerTeam');
  });
});
