import { MAX_QUESTION_LENGTH } from '@primed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { TextInput, type TextInputProps } from '../../components/TextInput';
import { SHORT_SCREEN_HEIGHT, SIZE } from '../../constants/layout';
import { TEXT_VARIANTS } from '../../constants/typography';
import { formatCount } from '../../localization/formatters';

const COUNTER_MIN_LENGTH = MAX_QUESTION_LENGTH - 400;
// The window width, at the default font size, in which the long placeholder fits on one line.
const LONG_PLACEHOLDER_MIN_WIDTH = 370;

interface QuestionInputProps extends TextInputProps {
  value: string;
  isFollowUp: boolean;
  hasPhotos: boolean;
}

/** A field that grows with its text, up to a height that leaves room for the keyboard. */
export function QuestionInput({ isFollowUp, hasPhotos, ...props }: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();

  function getPlaceholder(): string {
    if (hasPhotos) return t('ask.composer.photoPlaceholder');
    if (isFollowUp) return t('ask.composer.followUpPlaceholder');
    return t(
      width / fontScale < LONG_PLACEHOLDER_MIN_WIDTH
        ? 'ask.composer.shortPlaceholder'
        : 'ask.composer.placeholder',
    );
  }

  // An invisible copy of the text sets the height, so that dictating and clearing resize the field as typing does.
  return (
    <View style={[styles.container, { maxHeight: height < SHORT_SCREEN_HEIGHT ? 88 : 154 }]}>
      <Text aria-hidden style={[styles.text, styles.invisible]}>
        {`${props.value || getPlaceholder()} `}
      </Text>
      <TextInput
        multiline
        aria-label={t('ask.composer.label')}
        placeholder={getPlaceholder()}
        maxLength={MAX_QUESTION_LENGTH}
        textAlignVertical="top"
        style={[styles.text, StyleSheet.absoluteFill]}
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
  container: { flex: 1, overflow: 'hidden' },
  text: {
    lineHeight: TEXT_VARIANTS.body.lineHeight,
    paddingLeft: 6,
    paddingVertical: (SIZE.touchTarget - TEXT_VARIANTS.body.lineHeight) / 2,
  },
  invisible: { opacity: 0 },
  counter: { flexShrink: 0, marginLeft: 'auto' },
});
