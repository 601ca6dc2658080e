import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStyles, useTheme } from '../../constants/theme';
import { PhotoThumbnail } from '../files/PhotoThumbnail';

const THUMBNAIL_SIZE = 64;

interface DraftPhotosProps {
  urls: string[];
  isProcessing: boolean;
  onRemove(url: string): void;
}

export function DraftPhotos({ urls, isProcessing, onRemove }: DraftPhotosProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  if (urls.length === 0 && !isProcessing) return null;
  return (
    <View style={styles.row}>
      {urls.map((url) => (
        <PhotoThumbnail key={url} url={url} size={THUMBNAIL_SIZE} onRemove={() => onRemove(url)} />
      ))}
      {isProcessing && (
        <ActivityIndicator
          aria-label={t('ask.composer.preparingPhotos')}
          color={colors.accent}
          style={styles.placeholder}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  placeholder: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    marginTop: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceVariant,
  },
}));
