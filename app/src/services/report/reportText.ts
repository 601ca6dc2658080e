import type { CertificationProgress, User } from '@primed/domain';
import { formatFullDate } from '../../localization/formatters';
import { t } from '../../localization/i18n';

export type ReportAuthor = Pick<User, 'displayName' | 'credential'>;

export function formatAuthor({ displayName, credential }: ReportAuthor): string {
  return credential ? `${displayName}, ${credential}` : displayName;
}

/** Formats as "Jul 1, 2026 – Jun 30, 2027". */
export function formatPeriodDates({ startDate, endDate }: { startDate: string; endDate: string }): string {
  return t('logbook.periods.range', { start: formatFullDate(startDate), end: formatFullDate(endDate) });
}

/** Creates the function that says how the case `caseId` counted in `progress`, or why it did not. */
export function createCountLabeler(progress: CertificationProgress): (caseId: string) => string[] {
  const categoriesById = new Map(progress.countedCases.map(({ id, categories }) => [id, categories]));
  const overLimitIds = new Set(progress.overLimitCaseIds);
  const labels = t('certification.categories', { returnObjects: true });
  return (caseId) => {
    const categories = categoriesById.get(caseId);
    if (categories) return categories.map((category) => labels[category]);
    return [overLimitIds.has(caseId) ? labels.overLimit : labels.noCredit];
  };
}
