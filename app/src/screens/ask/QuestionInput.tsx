import { MAX_QUESTION_LENGTH } from '@primed/domain';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { TextInput, type TextInputProps } from '../../components/TextInput';
import { SHORT_SCREEN_HEIGHT, SIZE, SPACING } from '../../constants/layout';
import { TEXT_VARIANTS } from '../../constants/typography';
import { formatCount } from '../../localization/formatters';

const COUNTER_MIN_LENGTH = MAX_QUESTION_LENGTH - 400;
const MAX_INLINE_LENGTH = 64;
// Below this width, at the default font size, the long placeholder does not fit on one line.
const NARROW_WINDOW_WIDTH = 370;

interface QuestionInputProps extends TextInputProps {
  value: string;
  /** The length of the end of `value` that dictation can still revise. It is shown in gray. */
  interimLength: number;
  isFollowUp: boolean;
  hasPhotos: boolean;
}

/** A field that grows with its text to the full width, and to a height that leaves room for the keyboard. */
export function QuestionInput({
  interimLength,
  isFollowUp,
  hasPhotos,
  ...props
}: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const copyRef = useRef<ScrollView>(null);
  const isNarrow = width / fontScale < NARROW_WINDOW_WIDTH;
  const isInline = props.value.length <= (isNarrow ? MAX_INLINE_LENGTH / 2 : MAX_INLINE_LENGTH);
  const hasInterimText = interimLength > 0;
  const interimIndex = props.value.length - interimLength;

  function getPlaceholder(): string {
    if (hasPhotos) return t('ask.composer.photoPlaceholder');
    if (isNarrow) return t('ask.composer.shortPlaceholder');
    return t(isFollowUp ? 'ask.composer.followUpPlaceholder' : 'ask.composer.placeholder');
  }

  // An invisible copy of the text sets the height, so that dictating and clearing resize the field as typing does.
  // The input has one color, so the copy is shown in its place while there is interim text.
  return (
    <View
      style={[
        isInline ? styles.inline : styles.fullWidth,
        { maxHeight: height < SHORT_SCREEN_HEIGHT ? 88 : 154 },
      ]}
    >
      <ScrollView
        ref={copyRef}
        aria-hidden
        showsVerticalScrollIndicator={false}
        onContentSizeChange={() => copyRef.current?.scrollToEnd({ animated: false })}
      >
        <Text style={[styles.text, !hasInterimText && styles.invisible]}>
          {props.value ? props.value.slice(0, interimIndex) : getPlaceholder()}
          <Text color="textSecondary">{`${props.value.slice(interimIndex)} `}</Text>
        </Text>
      </ScrollView>
      <TextInput
        multiline
        aria-label={t('ask.composer.label')}
        placeholder={getPlaceholder()}
        maxLength={MAX_QUESTION_LENGTH}
        textAlignVertical="top"
        style={[styles.text, StyleSheet.absoluteFill, hasInterimText && styles.transparentText]}
        {...props}
      />
    </View>
  );
}

/** Renders nothing until `length` nears the limit. */
export function CharacterCounter({ length }: { length: number }): ReactNode {
  const { t } = useTranslation();
  if (length < COUNTER_MIN_LENGTH) return null;
  return (
    <Text
      isTabular
      variant="label"
      color={length < MAX_QUESTION_LENGTH ? 'textSecondary' : 'error'}
      style={styles.counter}
    >
      {t('ask.composer.characterCount', {
        length: formatCount(length),
        maxLength: formatCount(MAX_QUESTION_LENGTH),
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Overlaps the row of buttons that follows, between its one leading and two trailing buttons.
  inline: {
    marginLeft: SIZE.touchTarget,
    marginRight: 2 * SIZE.touchTarget,
    marginBottom: -SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
  },
  fullWidth: { marginHorizontal: SPACING.sm },
  text: {
    lineHeight: TEXT_VARIANTS.body.lineHeight,
    paddingLeft: 6,
    paddingVertical: (SIZE.touchTarget - TEXT_VARIANTS.body.lineHeight) / 2,
  },
  invisible: { opacity: 0 },
  transparentText: { color: 'transparent' },
  counter: { flexShrink: 0, marginLeft: 'auto' },
});
