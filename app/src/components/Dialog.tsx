import { removeUnstorableCharacters } from '@primed/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SHADOW, SPACING } from '../constants/layout';
import { createStyles } from '../constants/theme';
import { useBackHandler } from '../hooks/useBackHandler';
import { formatError } from '../localization/formatters';
import { closeDialog, type DialogOptions, type PromptOptions } from '../store/overlayStore';
import { Button } from './Button';
import { Text } from './Text';
import { TextField } from './TextField';

/** Opened with `confirmAction`. */
export function ConfirmationDialog({ options }: { options: DialogOptions }): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return <Dialog options={options} onConfirm={() => closeDialog(true)} />;
}

/** Opened with `promptText`. */
export function PromptDialog({ options }: { options: PromptOptions }): ReactNode {
  const [text, setText] = useState(options.initialValue ?? '');
  const value = removeUnstorableCharacters(text).trim();
  const submission = useMutation({
    mutationFn: () => options.onSubmit(value),
    meta: { isErrorShownInline: true },
  });

  function submitText(): void {
    if (value && !submission.isPending) submission.mutate(undefined, { onSuccess: () => closeDialog() });
  }

  return (
    <Dialog options={options} isDisabled={!value} isLoading={submission.isPending} onConfirm={submitText}>
      <TextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        label={options.fieldLabel}
        placeholder={options.placeholder}
        maxLength={options.maxLength}
        error={submission.error ? formatError(submission.error) : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}

interface DialogProps {
  options: DialogOptions;
  onConfirm(): void;
  isDisabled?: boolean;
  isLoading?: boolean;
  children?: ReactNode;
}

// Not a native modal: iOS cannot present a picker or share sheet while one is being dismissed.
function Dialog({ options, onConfirm, isDisabled, isLoading, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive } = options;
  useBackHandler(true, closeDialog);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Animated.View entering={FadeIn.duration(150)} style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.centered}
        >
          <View
            role="alertdialog"
            aria-label={title}
            onAccessibilityEscape={() => closeDialog()}
            style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
            {children}
            <View style={styles.actions}>
              <Button variant="neutral" label={cancelLabel} style={styles.action} onPress={closeDialog} />
              <Button
                variant={isDestructive ? 'destructive' : 'primary'}
                label={confirmLabel}
                isDisabled={isDisabled}
                isLoading={isLoading}
                style={styles.action}
                onPress={onConfirm}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: SPACING.md,
    padding: 20,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.raised,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm, marginTop: SPACING.xs },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
