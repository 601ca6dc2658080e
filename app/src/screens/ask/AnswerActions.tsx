import type { MessageData } from '@primed/domain';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { showErrorToast, showToast } from '../../components/toasts';
import { createChatTitle } from '../../database/chats';
import { useDevice } from '../../device/DeviceContext';
import { playSuccessHaptic } from '../../services/haptics';
import { useSaveToNotes } from '../notes/useSaveToNotes';
import { formatAnswerAsMarkdown, formatAnswerAsText, formatAnswerForSpeech } from '../sources/formatAnswer';
import { ReadAloudButton } from '../voice/ReadAloudButton';

const ICON_PROPS = { size: 18, color: 'textSecondary' } as const;

export function AnswerActions({ answer, question }: { answer: MessageData; question: string }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const saveToNotes = useSaveToNotes();

  async function copyAnswer(): Promise<void> {
    await setStringAsync(formatAnswerAsText(answer));
    playSuccessHaptic();
    showToast(t('ask.answer.copied'));
  }

  return (
    <View style={styles.row}>
      <IconButton
        {...ICON_PROPS}
        icon={Copy}
        label={t('ask.answer.copy')}
        onPress={() => copyAnswer().catch(showErrorToast)}
      />
      <IconButton
        {...ICON_PROPS}
        icon={NotebookPen}
        label={t('ask.answer.saveToNotes')}
        onPress={() =>
          saveToNotes({ title: createChatTitle(question), markdown: formatAnswerAsMarkdown(answer) })
        }
      />
      <ReadAloudButton size={ICON_PROPS.size} getText={() => formatAnswerForSpeech(answer)} />
      <IconButton
        {...ICON_PROPS}
        icon={Share}
        label={t('ask.answer.share')}
        onPress={() => sharing.shareText(formatAnswerAsText(answer)).catch(showErrorToast)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
