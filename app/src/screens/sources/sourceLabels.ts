import {
  findGuideline,
  findUnsupportedNumbers,
  listCitedSources,
  type AnswerSource,
  type MessageData,
} from '@primed/domain';
import { joinDetails } from '../../localization/formatters';
import { t } from '../../localization/i18n';
import { formatIssuer } from '../guidelines/formatIssuer';

/** Formats as "STS / SCA / AmSECT · 2018" or "Riverside Heart · version 4 · page 2". */
export function formatSourceDetails(
  { kind, id, version, pageNumber }: AnswerSource,
  teamName: string = t('sources.kinds.teamItem'),
): string {
  if (kind === 'guideline') {
    const guideline = findGuideline(id);
    return guideline ? formatIssuer(guideline) : t('sources.kinds.guideline');
  }
  return joinDetails([
    teamName,
    version !== undefined && t('sources.version', { version }),
    pageNumber !== undefined && t('sources.page', { pageNumber }),
  ]);
}

/** Returns the notice for an ended answer that has no source, or that has numbers which its sources lack. */
export function formatEvidenceNotice({ text, sources }: MessageData): string | undefined {
  if (listCitedSources(text, sources).length === 0) return t('sources.noSource');
  const numbers = findUnsupportedNumbers(text, sources);
  return numbers.length > 0 ? t('sources.unsupportedNumbers', { numbers: numbers.join(', ') }) : undefined;
}
