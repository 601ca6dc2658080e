import { findGuideline, findUnsupportedNumbers, type AnswerSource, type MessageData } from '@primed/domain';
import { joinDetails } from '../../localization/formatters';
import { t } from '../../localization/i18n';
import { formatIssuer } from '../guidelines/formatIssuer';
import { listCitationIndexes, orderCitedSources } from './citationNumbers';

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
export function formatEvidenceNotice(message: MessageData): string | undefined {
  if (orderCitedSources(message).length > 0) {
    const numbers = findUnsupportedNumbers(message.text, message.sources);
    return numbers.length > 0 ? t('sources.unsupportedNumbers', { numbers: numbers.join(', ') }) : undefined;
  }
  // Sources arrive in the stream's last event, which an interrupted answer never receives.
  const isInterrupted = message.status === 'failed' || message.finishReason === 'stopped';
  const hasMarkers = listCitationIndexes(message.text).length > 0;
  return t(isInterrupted && hasMarkers ? 'sources.sourcesUnavailable' : 'sources.noSource');
}
