import {
  collapseWhitespace,
  findGuideline,
  listCitedSources,
  removeCitationMarkers,
  type AnswerSource,
  type MessageData,
} from '@primed/domain';
import { t } from '../../localization/i18n';
import { convertMarkdownToText } from '../../services/markdown/convertMarkdownToText';
import { closeOpenMarkup } from '../../services/markdown/partialMarkdown';
import { renumberMarkers } from './citationNumbers';
import { formatEvidenceNotice, formatSourceDetails } from './sourceLabels';

const LIST_SYMBOL_PATTERN = /[•☐☑] /g;
const LINK_ADDRESS_PATTERN = / \(https?:\S+\)/g;

/** Returns the answer with the citation numbers, sources and notices that the screen shows, then the footer. */
export function formatAnswerAsMarkdown(message: MessageData): string {
  const citedSources = listCitedSources(message.text, message.sources);
  return joinParagraphs([
    renumberMarkers(closeOpenMarkup(message.text), citedSources),
    formatIncompleteNotice(message),
    formatSourceList(citedSources),
    formatEvidenceNotice(message),
    t('ask.footer'),
  ]);
}

export function formatAnswerAsText(message: MessageData): string {
  return convertMarkdownToText(formatAnswerAsMarkdown(message));
}

/** Returns the answer without markup, markers or sources. Operators stay, for `toSpokenText` to spell out. */
export function formatAnswerForSpeech(message: MessageData): string {
  const text = removeCitationMarkers(convertMarkdownToText(closeOpenMarkup(message.text)))
    .replace(LIST_SYMBOL_PATTERN, '')
    .replace(LINK_ADDRESS_PATTERN, '');
  return joinParagraphs([
    text,
    formatIncompleteNotice(message),
    formatEvidenceNotice(message),
    t('ask.footer'),
  ]);
}

function formatIncompleteNotice({ status, finishReason }: MessageData): string | undefined {
  const isIncomplete = status !== 'done' || finishReason === 'stopped' || finishReason === 'truncated';
  return isIncomplete ? t('ask.answer.incomplete') : undefined;
}

function formatSourceList(citedSources: AnswerSource[]): string | undefined {
  if (citedSources.length === 0) return undefined;
  const lines = citedSources.map((source, index) => {
    const url = source.kind === 'guideline' ? findGuideline(source.id)?.url : undefined;
    const line = `[${index + 1}] ${escapeMarkdown(source.title)} (${formatSourceDetails(source)})`;
    return url ? `${line} <${url}>` : line;
  });
  return [`**${t('sources.title')}**`, ...lines].join('\n');
}

function escapeMarkdown(text: string): string {
  return collapseWhitespace(text).replace(/[\\`*_~[\]<&]/g, '\\$&');
}

function joinParagraphs(paragraphs: (string | undefined)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}
