import { MAX_NOTE_TITLE_LENGTH } from '@primed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../../components/Text';
import { TextInput } from '../../../components/TextInput';
import { SHORT_SCREEN_HEIGHT, SIZE, SPACING } from '../../../constants/layout';
import { MAX_COMPACT_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../../../constants/typography';
import type { NoteSession } from '../../../services/notes/noteSession';

const MAX_LINE_COUNT = 4;
const MAX_LARGE_TITLE_LENGTH = 40;
const MAX_MEDIUM_TITLE_LENGTH = 60;

interface NoteTitleInputProps {
  session: NoteSession;
  /** Limits the input to one line, which leaves more room for the body. */
  isCompact: boolean;
  onSubmit(): void;
}

export function NoteTitleInput({ session, isCompact, onSubmit }: NoteTitleInputProps): ReactNode {
  const { t } = useTranslation();
  const title = useStore(session.store, (state) => state.draft.title);
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const variant = selectVariant(title.length, isShortScreen);
  return (
    <View>
      {/* This invisible copy limits the height of the input to a number of lines, at any font scale. */}
      <Text
        aria-hidden
        variant={variant}
        numberOfLines={isCompact ? 1 : MAX_LINE_COUNT}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.title, styles.invisible]}
      >
        {title || t('notes.editor.titleLabel')}
      </Text>
      <TextInput
        multiline
        autoFocus={!session.store.getInitialState().isCreated}
        aria-label={t('notes.editor.titleLabel')}
        placeholder={t('notes.editor.titleLabel')}
        enterKeyHint="next"
        submitBehavior="blurAndSubmit"
        maxLength={MAX_NOTE_TITLE_LENGTH}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        value={title}
        style={[TEXT_VARIANTS[variant], StyleSheet.absoluteFill, styles.title]}
        onChangeText={session.editTitle}
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}

function selectVariant(titleLength: number, isShortScreen: boolean): TextVariant {
  if (titleLength > MAX_MEDIUM_TITLE_LENGTH) return 'title';
  return isShortScreen || titleLength > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'screenTitle';
}

const styles = StyleSheet.create({
  title: { minHeight: SIZE.touchTarget, paddingTop: SPACING.sm, textAlignVertical: 'top' },
  invisible: { opacity: 0 },
});
