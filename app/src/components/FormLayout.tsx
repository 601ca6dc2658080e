import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SCREEN_CONTENT_STYLE, SPACING } from '../constants/layout';
import { createStyles } from '../constants/theme';
import { useBottomInset } from './Screen';

// Room below the caret for the field's error or its row of suggestions.
const FOCUSED_FIELD_MARGIN = 72;

/** The body of a form screen. The focused field and the `footer` with its main action stay above the keyboard. */
export function FormLayout({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      >
        {children}
      </KeyboardAwareScrollView>
      <FormFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</FormFooter>
    </>
  );
}

/** The bar below a scrolling body that holds the screen's main action. */
export function FormFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.footer, { paddingBottom: bottomInset }]}
    >
      <View style={styles.actions} {...props} />
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  footer: { borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
