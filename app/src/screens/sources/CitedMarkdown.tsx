import { isRecordComplete, listCitedSources, type AnswerSource, type MessageData } from '@primed/domain';
import { createContext, Fragment, use, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { Markdown } from '../../components/markdown/Markdown';
import { closeOpenMarkup, hidePendingMarkup } from '../../services/markdown/partialMarkdown';
import { CitationBadge } from './CitationBadge';
import { resolveMarkers, splitAtMarkers, type CitedSegment } from './citationNumbers';

/** Forbids a line break between a badge and the word before it. */
const WORD_JOINER = '\u2060';

interface Citations {
  citedSources: AnswerSource[];
  onSelectCitation?(displayNumber: number): void;
}

const CitationsContext = createContext<Citations>({ citedSources: [] });

interface CitedMarkdownProps {
  message: MessageData;
  onSelectCitation(displayNumber: number): void;
}

/** The text of an answer, with a badge for each citation. */
export function CitedMarkdown({ message, onSelectCitation }: CitedMarkdownProps): ReactNode {
  const { text, sources } = message;
  return (
    <CitationsContext value={{ citedSources: listCitedSources(text, sources), onSelectCitation }}>
      <Markdown
        text={isRecordComplete(message) ? closeOpenMarkup(text) : hidePendingMarkup(text)}
        renderText={renderCitedText}
      />
    </CitationsContext>
  );
}

function renderCitedText(text: string): ReactNode {
  return splitAtMarkers(text).map((segment, index) => (
    <Fragment key={index}>
      {segment.text}
      {segment.markerText !== '' && <MarkerGroup segment={segment} />}
    </Fragment>
  ));
}

function MarkerGroup({ segment }: { segment: CitedSegment }): ReactNode {
  const { citedSources, onSelectCitation } = use(CitationsContext);
  const { leadingSpace, markerText, punctuation } = segment;
  const { displayNumbers, unmatchedText } = resolveMarkers(markerText, citedSources);
  return (
    <>
      {unmatchedText === '' ? punctuation : leadingSpace + unmatchedText + punctuation}
      {displayNumbers.map((displayNumber) => (
        <NativeText key={displayNumber} numberOfLines={1}>
          {WORD_JOINER}
          <CitationBadge displayNumber={displayNumber} onPress={() => onSelectCitation?.(displayNumber)} />
        </NativeText>
      ))}
    </>
  );
}
