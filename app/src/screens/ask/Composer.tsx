import { MAX_IMAGE_COUNT, MAX_QUESTION_LENGTH } from '@primed/domain';
import { LinearGradient } from 'expo-linear-gradient';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { SHADOW, SPACING } from '../../constants/layout';
import { createStyles, useTheme } from '../../constants/theme';
import { useChatService } from '../../store/ChatProvider';
import { useIsOnline } from '../../store/connectivityStore';
import { usePhotoPicker } from '../files/usePhotoPicker';
import { DictationButton } from '../voice/DictationButton';
import { DictationStatus } from '../voice/DictationStatus';
import { useDictation } from '../voice/useDictation';
import { ChatNotice } from './ChatNotice';
import { DraftPhotos } from './DraftPhotos';
import { CharacterCounter, QuestionInput } from './QuestionInput';
import { RoundButton } from './RoundButton';
import { SendButton } from './SendButton';
import { SourceSelector } from './SourceSelector';
import type { ChatSourceState } from './useChatSource';
import { useIsAnswering } from './useIsAnswering';
import { useSendDraft } from './useSendDraft';

export function Composer({
  source,
  isFollowUp,
}: {
  source: ChatSourceState;
  isFollowUp: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { draft, stopAnswer } = useChatService();
  const { chatId, text, imageUrls } = useStore(draft);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isOnline = useIsOnline();
  const isAnswering = useIsAnswering(chatId);
  const submission = useSendDraft(source.selection);
  const dictation = useDictation({ text, maxLength: MAX_QUESTION_LENGTH, onChangeText: changeText });
  const photoPicker = usePhotoPicker({
    remainingCount: MAX_IMAGE_COUNT - imageUrls.length,
    onPick: (urls) => changePhotos([...draft.getState().imageUrls, ...urls].slice(0, MAX_IMAGE_COUNT)),
  });

  function changeText(nextText: string): void {
    draft.setState({ text: nextText });
  }

  function changePhotos(urls: string[]): void {
    // A submission that is still uploading would send a removed photo.
    submission.cancelSubmission();
    draft.setState({ imageUrls: urls });
  }

  async function sendQuestion(): Promise<void> {
    dictation.cancelDictation();
    if (!(await submission.sendDraft())) inputRef.current?.focus();
  }

  function stopRequest(): void {
    submission.cancelSubmission();
    if (chatId) stopAnswer(chatId);
  }

  return (
    <View style={styles.container}>
      <LinearGradient colors={[`${colors.background}00`, colors.background]} style={styles.fade} />
      <View style={styles.notices}>
        <ChatNotice
          source={source}
          sendError={submission.error}
          onRetry={sendQuestion}
          onDismissError={submission.cancelSubmission}
        />
        {photoPicker.banner}
        <DictationStatus dictation={dictation} />
      </View>
      {!dictation.isListening && (
        <View style={styles.toolbar}>
          <SourceSelector source={source} />
          <CharacterCounter length={text.length} />
        </View>
      )}
      <View style={[styles.capsule, (isFocused || dictation.isListening) && styles.activeCapsule]}>
        <DraftPhotos
          urls={imageUrls}
          isProcessing={photoPicker.isProcessing}
          onRemove={(removedUrl) => changePhotos(imageUrls.filter((url) => url !== removedUrl))}
        />
        <QuestionInput
          ref={inputRef}
          value={text}
          interimLength={dictation.interimLength}
          readOnly={submission.isPending}
          isFollowUp={isFollowUp}
          hasPhotos={imageUrls.length > 0}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        <View style={styles.buttons}>
          <RoundButton
            icon={Plus}
            label={t('ask.composer.attach')}
            isDisabled={photoPicker.isProcessing || submission.isPending}
            onPress={photoPicker.openPicker}
          />
          <View style={styles.spacer} />
          <DictationButton dictation={dictation} isDisabled={submission.isPending} />
          <SendButton
            isBusy={isAnswering || submission.isPending}
            canSend={isOnline && text.trim() !== '' && !photoPicker.isProcessing}
            onSend={sendQuestion}
            onStop={stopRequest}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: 10,
    backgroundColor: colors.background,
  },
  notices: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: 2,
    paddingHorizontal: SPACING.xs,
  },
  capsule: {
    padding: 3,
    borderWidth: 1,
    borderRadius: 26,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
  activeCapsule: { borderColor: colors.primary },
  buttons: { flexDirection: 'row', pointerEvents: 'box-none' },
  spacer: { flex: 1, pointerEvents: 'none' },
  fade: {
    position: 'absolute',
    top: -SPACING.md,
    left: 0,
    right: 0,
    height: SPACING.md,
    pointerEvents: 'none',
  },
}));
