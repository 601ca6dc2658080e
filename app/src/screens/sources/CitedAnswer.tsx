import { isRecordComplete, listCitedSources, type AnswerSource, type MessageData } from '@primed/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from '../../services/haptics';
import { AnswerReferences } from './AnswerReferences';
import { CitedMarkdown } from './CitedMarkdown';
import { SourceSheet } from './SourceSheet';

interface CitedAnswerProps {
  message: MessageData;
  /** The question that `message` answers. Its terms are highlighted in the passages. */
  question: string;
}

/** A streaming or ended answer with its citations. Renders nothing until `message` has text. */
export function CitedAnswer({ message, question }: CitedAnswerProps): ReactNode {
  // Kept after the sheet closes, so that its content stays during the closing animation.
  const [selectedSource, setSelectedSource] = useState<AnswerSource>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectCitation(displayNumber: number): void {
    playSelectionHaptic();
    setSelectedSource(listCitedSources(message.text, message.sources)[displayNumber - 1]);
    setIsSheetVisible(true);
  }

  if (message.text.trim() === '') return null;
  return (
    <View>
      <CitedMarkdown message={message} onSelectCitation={selectCitation} />
      {isRecordComplete(message) && <AnswerReferences message={message} onSelectCitation={selectCitation} />}
      {selectedSource && (
        <SourceSheet
          source={selectedSource}
          question={question}
          answeredAt={message.createdAt}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </View>
  );
}
