import type { EditorBridge } from '@10play/tentap-editor';
import type { NoteData } from '@primed/domain';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useBottomInset } from '../../../components/Screen';
import { SHORT_SCREEN_HEIGHT, SPACING } from '../../../constants/layout';
import { EDITOR_MARGIN } from '../../../services/notes/editorCss';
import { createNoteSession } from '../../../services/notes/noteSession';
import { useAccount } from '../../../store/AuthContext';
import { DocumentCard } from './DocumentCard';
import { NoteBody } from './NoteBody';
import { FolderChip, NoteActionsButton } from './NoteMenus';
import { NoteNotice } from './NoteNotice';
import { NoteTitleInput } from './NoteTitleInput';
import { SaveStatus } from './SaveStatus';
import { useSaveOnExit } from './useSaveOnExit';

/** Read on mount only. */
interface NoteEditorProps {
  noteId: string;
  note: NoteData;
  isNew: boolean;
}

// Each child subscribes to the draft itself: TenTap messages the WebView on every render of the body.
export function NoteEditor(props: NoteEditorProps): ReactNode {
  const { t } = useTranslation();
  const { database, signal } = useAccount();
  const [session] = useState(() => createNoteSession({ ...props, database, signal, createId: randomUUID }));
  const bodyVersion = useStore(session.store, (state) => state.bodyVersion);
  const [restartCount, setRestartCount] = useState(0);
  const editorRef = useRef<EditorBridge>(null);
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isCompact = useWindowDimensions().height < SHORT_SCREEN_HEIGHT && isKeyboardVisible;

  useEffect(() => session.watchNote(), [session]);
  useSaveOnExit(session, editorRef);

  function hideKeyboard(): void {
    Keyboard.dismiss();
    // Keyboard.dismiss affects only native text inputs.
    editorRef.current?.blur();
  }

  return (
    // The offset lets the keyboard cover the padding that the toolbar has for the home bar.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.fill}>
      <ScreenHeader title={<SaveStatus session={session} />}>
        <NoteActionsButton session={session} onOpen={hideKeyboard} />
        {isKeyboardVisible && (
          <Button isCompact variant="text" label={t('common.done')} onPress={hideKeyboard} />
        )}
      </ScreenHeader>
      <NoteNotice session={session} />
      <View style={styles.heading}>
        <NoteTitleInput
          session={session}
          isCompact={isCompact}
          onSubmit={() => editorRef.current?.focus('start')}
        />
        {!isCompact && (
          <View style={styles.folder}>
            <FolderChip session={session} onOpen={hideKeyboard} />
          </View>
        )}
      </View>
      {props.note.kind === 'document' ? (
        <DocumentCard session={session} />
      ) : (
        <NoteBody
          key={`${bodyVersion}.${restartCount}`}
          session={session}
          editorRef={editorRef}
          onRestart={() => setRestartCount((count) => count + 1)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { gap: SPACING.xs, paddingHorizontal: EDITOR_MARGIN, paddingBottom: SPACING.xs },
  folder: { flexDirection: 'row' },
});
