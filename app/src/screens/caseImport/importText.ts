import {
  collapseWhitespace,
  MAX_CASE_MINUTES,
  MAX_TEMPERATURE_C,
  MIN_TEMPERATURE_C,
  truncateText,
  type CaseFileColumn,
  type CaseFileRowError,
} from '@primed/domain';
import { formatFullDate, joinDetails } from '../../localization/formatters';
import { t } from '../../localization/i18n';
import { formatCaseSubtitle, formatCaseTitle } from '../logbook/caseText';
import type { PreviewRow } from './importPreview';

const MAX_CELL_EXCERPT_LENGTH = 60;

/** Shortens `text` to one line, since a cell can be as long as the file. */
function formatCellExcerpt(text: string): string {
  const excerpt = collapseWhitespace(truncateText(text, MAX_CELL_EXCERPT_LENGTH));
  return text.length > MAX_CELL_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

export function formatColumnName({ header, index }: CaseFileColumn): string {
  return formatCellExcerpt(header) || t('caseImport.columns.unnamed', { number: index + 1 });
}

export function formatSampleValues({ sampleValues }: CaseFileColumn): string {
  return joinDetails(sampleValues.map(formatCellExcerpt)) || t('caseImport.columns.noValues');
}

function formatRowError({ code, field, value }: CaseFileRowError): string {
  return t(`caseImport.rowErrors.${code}`, {
    field: field ? t(`logbook.fields.${field}`) : '',
    value: formatCellExcerpt(value),
    maxMinutes: MAX_CASE_MINUTES,
    minTemperature: MIN_TEMPERATURE_C,
    maxTemperature: MAX_TEMPERATURE_C,
  });
}

export function describePreviewRow(row: PreviewRow): { title: string; lines: string[] } {
  if ('date' in row) {
    const summary = joinDetails([formatFullDate(row.date), t(`logbook.roles.${row.role}`)]);
    return { title: formatCaseTitle(row), lines: [summary, formatCaseSubtitle(row)].filter(Boolean) };
  }
  const title = t('caseImport.preview.row', { rowNumber: row.rowNumber });
  if ('errors' in row) return { title, lines: row.errors.map(formatRowError) };
  return {
    title: joinDetails([title, t(`caseImport.preview.ignoredReasons.${row.reason}`)]),
    lines: [formatCellExcerpt(row.text)],
  };
}
