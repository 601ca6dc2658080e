import { INVITE_CODE_LENGTH } from '@primed/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { RADIUS, SIZE, SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { extractInviteCode } from '../../services/teams/inviteCodeInput';

interface InviteCodeInputProps {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
  onSubmit(): void;
}

/** One box per character, drawn over a single input so that paste, backspace and screen readers work as usual. */
export function InviteCodeInput({ code, hasError, onChange, onSubmit }: InviteCodeInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, INVITE_CODE_LENGTH - 1);
  return (
    <View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('team.join.codeLabel')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        // With suggestions on, Android keyboards repeat characters when the value is changed to capitals.
        keyboardType={Platform.select({ android: 'visible-password', ios: 'ascii-capable' })}
        returnKeyType="go"
        submitBehavior="submit"
        style={[StyleSheet.absoluteFill, styles.input]}
        value={code}
        onChangeText={(text) => onChange(extractInviteCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={onSubmit}
      />
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === INVITE_CODE_LENGTH / 2 && styles.secondGroupStart,
              isFocused && index === activeIndex && styles.activeBox,
              hasError && styles.invalidBox,
            ]}
          >
            <Text variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // The covered text is so narrow that a tap on any box puts the caret at its end.
  input: { fontSize: 1 },
  boxes: { flexDirection: 'row', gap: SPACING.xs, backgroundColor: colors.background, pointerEvents: 'none' },
  box: {
    flex: 1,
    height: SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.badge,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  secondGroupStart: { marginLeft: SPACING.sm },
  activeBox: { borderColor: colors.primary, backgroundColor: colors.accentContainer },
  invalidBox: { borderColor: colors.error, backgroundColor: colors.surface },
}));
