import { CASE_ROLES, PROCEDURE_TYPES, type CaseFields } from '@primed/domain';
import type { GoalStatus } from '../../database/goalStatus';
import { formatCount, formatFullDate, joinDetails } from '../../localization/formatters';
import { t } from '../../localization/i18n';
import { formatElement } from './formatElement';
import type { ReportContent } from './reportContent';
import { formatAuthor, formatPeriodDates } from './reportText';

const SIGNATURE_LINES = ['perfusionist', 'date', 'verifier', 'date', 'verifierName'] as const;

type Figure = [label: string, value: string];

function formatFigures(title: string, figures: Figure[], footnote = ''): string {
  const rows = figures.map(
    ([label, value]) => `<p>${formatElement('span', label)} ${formatElement('b', value)}</p>`,
  );
  return `<div>${formatElement('h2', title)}${rows.join('')}${footnote && formatElement('small', footnote)}</div>`;
}

function formatTotals(cases: CaseFields[]): string {
  const formatMatchCount = (predicate: (fields: CaseFields) => boolean): string =>
    formatCount(cases.filter(predicate).length);
  const bypassMinutes = cases.reduce((sum, { cpbMinutes }) => sum + (cpbMinutes ?? 0), 0);
  const totals: Figure[] = [
    [t('certification.casesTitle'), formatCount(cases.length)],
    [t('report.pdf.bypassHours'), formatCount(Number((bypassMinutes / 60).toFixed(1)))],
    [t('report.pdf.pediatricCases'), formatMatchCount(({ isPediatric }) => isPediatric)],
    [t('report.pdf.observedCases'), formatMatchCount(({ isObserved }) => isObserved)],
  ];
  const typeCounts = PROCEDURE_TYPES.map((type): Figure => [
    t(`logbook.procedureTypes.${type}`),
    formatMatchCount((fields) => fields.procedureType === type),
  ]);
  const roleCounts = CASE_ROLES.map((role): Figure => [
    t(`logbook.roles.${role}`),
    formatMatchCount((fields) => fields.role === role),
  ]);
  return [
    formatFigures(t('report.pdf.totals'), totals),
    formatFigures(t('logbook.stats.perProcedure'), typeCounts),
    formatFigures(t('logbook.stats.perRole'), roleCounts),
  ].join('');
}

function formatProgress({ goal, period, progress }: GoalStatus): string {
  return formatFigures(
    t(`certification.goals.${goal.kind}.name`),
    progress.requirements.map(({ id, counted, target }) => [
      t(`certification.requirements.${id}`),
      t('certification.countOfTarget', { counted, target }),
    ]),
    period ? formatPeriodDates(period) : t('report.pdf.allCases'),
  );
}

/** Formats the first page as HTML. Its statement names `pageCount`, so the signatures cover the later pages. */
export function formatSummaryPage(content: ReportContent, pageCount: number): string {
  const { cases, creationDate, goalStatus } = content;
  const caseCount = t('logbook.caseCount', { count: cases.length });
  const creationNote = t('report.pdf.createdOn', { date: formatFullDate(creationDate) });
  const signatureLines = SIGNATURE_LINES.map((name) =>
    formatElement('small', t(`report.pdf.signatures.${name}`)),
  );
  return `
    ${formatElement('h1', t('report.pdf.title'))}
    ${formatElement('p', formatAuthor(content.author), 'author')}
    ${formatElement('p', joinDetails([formatPeriodDates(content), creationNote]))}
    <div class="figures">
      ${formatTotals(cases.map(({ data }) => data))}
      ${goalStatus ? formatProgress(goalStatus) : ''}
    </div>
    ${formatElement('p', t('report.pdf.attestation', { caseCount, pageCount }))}
    <div class="signatures">${signatureLines.join('')}</div>
    ${formatElement('small', t('report.pdf.notice'))}`;
}
