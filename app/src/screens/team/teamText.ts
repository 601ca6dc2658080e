import type { Invite, Team } from '@primed/domain';
import type { ItemSummary } from '../../database/sharedItemsView';
import {
  formatElapsedTime,
  formatRelativeDate,
  formatShortDate,
  joinDetails,
} from '../../localization/formatters';
import { t } from '../../localization/i18n';

/** Formats as "Expires Jan 15 · 25 uses left". */
export function formatInviteValidity({ expiresAt, usesLeft }: Invite): string {
  return t('team.invite.validity', { date: formatShortDate(expiresAt), count: usesLeft });
}

/** Formats as "Admin · 9 members". */
export function formatTeamDetails({ role, memberCount }: Team): string {
  return joinDetails([t(`team.roles.${role}`), t('team.memberCount', { count: memberCount })]);
}

/** Formats as "Version 3 · Nov 30 · PDF". A queued save or an unsaved item has no version yet. */
export function formatItemDetails({ status, version, updatedAt, stepCount, mimeType }: ItemSummary): string {
  const versionLabel = version > 0 && t('team.items.version', { version });
  return joinDetails([
    status === 'pending' ? t('common.syncPending') : versionLabel,
    formatRelativeDate(updatedAt),
    stepCount > 0 && t('team.items.stepCount', { count: stepCount }),
    mimeType && t(mimeType === 'application/pdf' ? 'team.items.pdf' : 'team.items.image'),
  ]);
}

export function formatAvailability(refreshedAt: number | null, missingFileCount: number): string {
  if (refreshedAt === null) return t('team.availability.incomplete');
  const time = formatElapsedTime(refreshedAt);
  return missingFileCount > 0
    ? t('team.availability.missingFiles', { time, count: missingFileCount })
    : t('team.availability.complete', { time });
}
