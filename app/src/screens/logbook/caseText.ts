import type { CaseFields } from '@primed/domain';
import { joinDetails } from '../../localization/formatters';
import { t } from '../../localization/i18n';
import { createSnippet, splitByMatches } from '../../services/textSearch';

const MINUTE_FIELDS_BY_PRIORITY = ['cpbMinutes', 'circArrestMinutes', 'crossClampMinutes'] as const;
const MAX_SUBTITLE_TIME_COUNT = 2;

/** Formats as "CPB · CABG x3". */
export function formatCaseTitle({ procedureType, operationName }: CaseFields): string {
  return joinDetails([t(`logbook.procedureTypes.${procedureType}`), operationName]);
}

/** Returns the details that match `searchText`, or else the main times, or else the first detail. */
export function formatCaseSubtitle(fields: CaseFields, searchText = ''): string {
  const { cannulationSite, hospital, surgeon, cardioplegia, caseRef, notes } = fields;
  const details = [cannulationSite, hospital, surgeon, cardioplegia, caseRef, notes].flatMap(
    (text) => text || [],
  );
  const matchingDetails = details.filter((text) =>
    splitByMatches(text, searchText).some((segment) => segment.isMatch),
  );
  const times = MINUTE_FIELDS_BY_PRIORITY.flatMap((name) =>
    fields[name] ? t(`logbook.row.${name}`, { minutes: fields[name] }) : [],
  );

  if (matchingDetails.length > 0)
    return joinDetails(matchingDetails.map((text) => createSnippet(text, searchText)));
  if (times.length > 0) return joinDetails(times.slice(0, MAX_SUBTITLE_TIME_COUNT));
  return createSnippet(details[0] ?? '', '');
}
