import { collapseWhitespace, type CaseFields } from '@primed/domain';
import { formatFullDate } from '../../localization/formatters';
import { t } from '../../localization/i18n';
import { formatElement } from './formatElement';
import { paginateRows } from './paginateRows';
import type { ReportContent } from './reportContent';
import { createCountLabeler } from './reportText';

interface Column {
  header: string;
  /** The minimum, in CSS pixels. All columns together fill the narrowest page. */
  width: number;
  className?: 'numeric';
  getValue(entry: CaseFields & { id: string; rowNumber: number }): string | number | null;
}

function joinLabels(labels: (string | false)[]): string {
  return labels.filter(Boolean).join(', ');
}

function listCaseColumns(): Column[] {
  const fieldNames = t('logbook.fields', { returnObjects: true });
  const typeNames = t('logbook.procedureTypes', { returnObjects: true });
  const roleNames = t('logbook.roles', { returnObjects: true });
  const headers = t('report.pdf.columns', { returnObjects: true });
  return [
    { header: headers.number, width: 44, className: 'numeric', getValue: (entry) => entry.rowNumber },
    { header: fieldNames.date, width: 86, getValue: (entry) => formatFullDate(entry.date) },
    {
      header: fieldNames.procedureType,
      width: 74,
      getValue: (entry) =>
        joinLabels([typeNames[entry.procedureType], entry.isPediatric && fieldNames.isPediatric]),
    },
    { header: fieldNames.operationName, width: 132, getValue: (entry) => entry.operationName },
    { header: fieldNames.hospital, width: 136, getValue: (entry) => entry.hospital },
    { header: fieldNames.surgeon, width: 96, getValue: (entry) => entry.surgeon },
    { header: headers.caseRef, width: 68, getValue: (entry) => entry.caseRef },
    {
      header: fieldNames.role,
      width: 64,
      getValue: (entry) => joinLabels([roleNames[entry.role], entry.isObserved && t('logbook.row.observed')]),
    },
    ...(['cpbMinutes', 'crossClampMinutes', 'circArrestMinutes'] as const).map((field): Column => ({
      header: headers[field],
      width: 46,
      className: 'numeric',
      getValue: (entry) => entry[field],
    })),
  ];
}

/** Adds how each case counted, if the progress on the first page covers all of `cases`. */
function listColumns({ cases, goalStatus }: ReportContent): Column[] {
  const columns = listCaseColumns();
  const periodCaseIds = new Set(goalStatus?.cases.map(({ id }) => id));
  if (!goalStatus || !cases.every(({ id }) => periodCaseIds.has(id))) return columns;

  const getCountLabels = createCountLabeler(goalStatus.progress);
  const header = t('report.pdf.columns.countLabel');
  return [...columns, { header, width: 72, getValue: ({ id }) => joinLabels(getCountLabels(id)) }];
}

/** Formats the numbered cases as one HTML table for each page. */
export function formatCaseTables(content: ReportContent): string[] {
  const columns = listColumns(content);
  const columnWidths = columns.map(({ width }) => width);
  const rows = content.cases.map(({ id, data }, index) => {
    const entry = { ...data, id, rowNumber: index + 1 };
    return columns.map(({ getValue }) => collapseWhitespace(String(getValue(entry) ?? '')));
  });

  function formatRow(tagName: 'th' | 'td', cells: string[]): string {
    return `<tr>${cells.map((text, index) => formatElement(tagName, text, columns[index]?.className)).join('')}</tr>`;
  }

  const columnGroup = columnWidths.map((width) => `<col style="width: ${width}px">`).join('');
  const headerRow = formatRow(
    'th',
    columns.map(({ header }) => header),
  );
  return paginateRows(rows, columnWidths).map(
    (pageRows) => `<table>
      <colgroup>${columnGroup}</colgroup>
      <thead>${headerRow}</thead>
      <tbody>${pageRows.map((cells) => formatRow('td', cells)).join('')}</tbody>
    </table>`,
  );
}
