import type { MessageData } from '@primed/domain';
import { createContext, Fragment, use, useMemo, type ReactNode } from 'react';
import { Markdown } from '../../components/markdown/Markdown';
import { closeOpenMarkup, hidePendingMarkup } from '../../services/markdown/partialMarkdown';
import { CitationBadge } from './CitationBadge';
import {
  isStreaming,
  listCitationIndexes,
  orderCitedSources,
  resolveMarkers,
  splitAtMarkers,
  type CitedSegment,
} from './citationNumbers';

interface Citations {
  orderedIndexes: number[];
  onSelect?(displayNumber: number): void;
}

const CitationsContext = createContext<Citations>({ orderedIndexes: [] });

interface CitedMarkdownProps {
  message: MessageData;
  onSelectCitation(displayNumber: number): void;
}

/** The text of an answer, with a badge for each citation. */
export function CitedMarkdown({ message, onSelectCitation }: CitedMarkdownProps): ReactNode {
  // Sources arrive after the last token. Until then every marker gets a number, but no badge can be pressed.
  const isPending = isStreaming(message);
  const onSelect = isPending ? undefined : onSelectCitation;
  const orderedIndexes = isPending
    ? listCitationIndexes(message.text)
    : orderCitedSources(message).map((source) => source.citationIndex);

  // Compared by value, so that a token without a new citation renders no earlier badge again.
  const indexesJson = JSON.stringify(orderedIndexes);
  const citations = useMemo(
    () => ({ orderedIndexes: JSON.parse(indexesJson), onSelect }),
    [indexesJson, onSelect],
  );

  return (
    <CitationsContext value={citations}>
      <Markdown
        text={isPending ? hidePendingMarkup(message.text) : closeOpenMarkup(message.text)}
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
  const { orderedIndexes, onSelect } = use(CitationsContext);
  const { leadingSpace, markerText, punctuation } = segment;
  const { displayNumbers, unmatchedText } = resolveMarkers(markerText, orderedIndexes);
  return (
    <>
      {unmatchedText === '' ? punctuation : leadingSpace + unmatchedText + punctuation}
      {displayNumbers.map((displayNumber) => (
        <CitationBadge
          key={displayNumber}
          displayNumber={displayNumber}
          onPress={onSelect && (() => onSelect(displayNumber))}
        />
      ))}
    </>
  );
}
