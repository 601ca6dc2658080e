import type { EditorBridge } from '@10play/tentap-editor';
import { useEffect, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { ErrorState } from '../../../components/QueryView';
import { SPACING } from '../../../constants/layout';
import { createStyles, useTheme } from '../../../constants/theme';
import { useDevice } from '../../../device/DeviceContext';
import type { NoteSession } from '../../../services/notes/noteSession';
import { EditorToolbar } from './EditorToolbar';
import { useNoteEditor } from './useNoteEditor';

const LOAD_TIMEOUT_MS = 15_000;

interface NoteBodyProps {
  session: NoteSession;
  /** Null until the editor has loaded. */
  editorRef: Ref<EditorBridge | null>;
  /** Must mount this component again. */
  onRestart(): void;
}

/** The rich-text editor with its toolbar. */
export function NoteBody({ session, editorRef, onRestart }: NoteBodyProps): ReactNode {
  const styles = useStyles();
  const { RichTextView } = useDevice();
  const { editor, isLoaded } = useNoteEditor(session);
  useImperativeHandle<EditorBridge | null, EditorBridge | null>(editorRef, () => (isLoaded ? editor : null));
  return (
    <>
      <View style={styles.body}>
        <RichTextView editor={editor} onTerminate={onRestart} />
        {!isLoaded && <LoadingCover onRetry={onRestart} />}
      </View>
      <EditorToolbar editor={editor} />
    </>
  );
}

/** Hides the page until it has its style sheet. */
function LoadingCover({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Animated.View exiting={FadeOut.delay(60).duration(120)} style={[StyleSheet.absoluteFill, styles.cover]}>
      {hasTimedOut ? (
        <ErrorState
          title={t('notes.editor.loadFailedTitle')}
          hint={t('notes.editor.loadFailedHint')}
          onRetry={onRetry}
        />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.spinner} />
      )}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  body: { flex: 1 },
  cover: { backgroundColor: colors.background },
  spinner: { marginTop: SPACING.xxl },
}));
