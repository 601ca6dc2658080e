import type { PrintDocument } from '../../device/print';
import { joinDetails } from '../../localization/formatters';
import { t } from '../../localization/i18n';
import { formatCaseTables } from './caseTables';
import { formatElement } from './formatElement';
import type { ReportContent } from './reportContent';
import { formatStyleSheet, PAPER_DIMENSIONS, type PaperSize } from './reportStyles';
import { formatAuthor, formatPeriodDates } from './reportText';
import { formatSummaryPage } from './summaryPage';

/** Creates the report, in which each `section` element is one page. It loads no resource, so it prints offline. */
export function createReport(content: ReportContent, paperSize: PaperSize): PrintDocument {
  const tables = formatCaseTables(content);
  const pageCount = 1 + tables.length;
  const runningTitle = joinDetails([formatAuthor(content.author), formatPeriodDates(content)]);
  const pages = [formatSummaryPage(content, pageCount), ...tables].map(
    (body, index) => `<section>
      <header>
        ${formatElement('span', index === 0 ? t('common.appName') : runningTitle)}
        ${formatElement('span', t('report.pdf.pageNumber', { pageNumber: index + 1, pageCount }))}
      </header>
      ${body}
    </section>`,
  );
  const html = `<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        ${formatElement('title', t('report.pdf.title'))}
        <style>${formatStyleSheet(paperSize)}</style>
      </head>
      <body>${pages.join('')}</body>
    </html>`;
  return {
    html,
    fileName: t('report.pdf.fileName', { date: content.creationDate }),
    pageSize: PAPER_DIMENSIONS[paperSize],
  };
}
