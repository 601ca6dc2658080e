import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '../constants/typography';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TabHeaderProps {
  /** A string gets the header's title style. */
  title: ReactNode;
  /** The icon buttons at the right. */
  children?: ReactNode;
}

/** The header of a tab's first screen, with a large title. */
export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.bar}>
      <View style={styles.largeTitle}>
        <HeaderTitle title={title} variant="screenTitle" />
      </View>
      {children}
    </View>
  );
}

interface ScreenHeaderProps extends TabHeaderProps {
  /** `close` suits a form or viewer that slides up. */
  backIcon?: 'back' | 'close';
  /** Sets a larger title beside the back button instead of in the center. */
  isTitleLeading?: boolean;
  onBack?(): void;
}

export function ScreenHeader({
  title,
  backIcon = 'back',
  isTitleLeading,
  onBack,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={backIcon === 'back' ? ChevronLeft : X}
        label={t(`common.${backIcon}`)}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={[styles.title, !isTitleLeading && styles.centered]}>
        <HeaderTitle title={title} variant={isTitleLeading ? 'heading' : 'title'} />
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

function HeaderTitle({
  title,
  variant,
}: {
  title: ReactNode;
  variant: 'screenTitle' | 'heading' | 'title';
}): ReactNode {
  if (typeof title !== 'string') return title;
  return (
    <Text role="heading" variant={variant} numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: SPACING.sm },
  largeTitle: { flex: 1, paddingLeft: SPACING.md },
  title: { flex: 1 },
  centered: { alignItems: 'center' },
  actions: { flexDirection: 'row', minWidth: SIZE.touchTarget },
});
