import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBottomInset } from '../../components/Screen';
import { Text } from '../../components/Text';
import { DARK_COLORS } from '../../constants/colors';
import { RADIUS, SHADOW, SPACING } from '../../constants/layout';
import { createStyles, useTheme } from '../../constants/theme';
import { useDevice } from '../../device/DeviceContext';
import type { PagePosition } from '../../device/pdfView';
import { PdfPasswordForm } from './PdfPasswordForm';

interface PdfDocumentProps {
  uri: string;
  initialPageNumber?: number;
  onCorrupt(): void;
}

/** The pages of a local PDF with a page indicator, after a password form if the file needs one. */
export function PdfDocument({ uri, initialPageNumber = 1, onCorrupt }: PdfDocumentProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfView } = useDevice();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [position, setPosition] = useState<PagePosition>();
  const [password, setPassword] = useState<string>();
  const [isLocked, setIsLocked] = useState(false);

  function tryPassword(enteredPassword: string): void {
    setPassword(enteredPassword);
    setIsLocked(false);
  }

  if (isLocked) return <PdfPasswordForm wasPasswordIncorrect={Boolean(password)} onSubmit={tryPassword} />;
  return (
    <View style={styles.container}>
      <PdfView
        uri={uri}
        initialPageNumber={initialPageNumber}
        password={password}
        backgroundColor={colors.outline}
        onPageChange={setPosition}
        onFailure={(failure) => (failure === 'password_required' ? setIsLocked(true) : onCorrupt())}
      />
      {position && (
        <View style={[styles.pageIndicator, { bottom: bottomInset + SPACING.lg }]}>
          <Text variant="captionStrong" isTabular style={styles.pageLabel}>
            {t('files.viewer.pagePosition', { ...position })}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, borderTopWidth: 1, borderColor: colors.outline },
  // Dark in both themes, because the pages behind it are white in both.
  pageIndicator: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_COLORS.surface,
    boxShadow: SHADOW.raised,
    pointerEvents: 'none',
  },
  pageLabel: { color: DARK_COLORS.text },
}));
