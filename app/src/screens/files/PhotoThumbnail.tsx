import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SIZE, SPACING } from '../../constants/layout';
import { createStyles, useTheme } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/screenParams';
import { useLocalUri } from './useLocalUri';
import { useUploadProgress } from './useUploadProgress';

interface PhotoThumbnailProps {
  /** The media URL of a JPEG file. */
  url: string;
  size?: number;
  /** Adds a remove button, which takes 12 more points above and to the right. */
  onRemove?(): void;
}

/** A square photo with its download and upload state. A tap opens it in the file viewer. */
export function PhotoThumbnail({ url, size = 72, onRemove }: PhotoThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { data: uri, isPending, isError } = useLocalUri(url);
  const uploadFraction = useUploadProgress(url);
  const [corruptUrl, setCorruptUrl] = useState<string>();
  const isUnavailable = isError || corruptUrl === url;

  function openViewer(): void {
    navigation.navigate('FileViewer', { fileUrl: url, mimeType: 'image/jpeg', title: t('files.photo') });
  }

  return (
    <View style={onRemove && styles.removable}>
      <Touchable
        aria-label={t(isUnavailable ? 'files.unavailablePhoto' : 'files.openPhoto')}
        aria-busy={isPending || uploadFraction !== undefined}
        style={[styles.frame, { width: size, height: size }]}
        onPress={openViewer}
      >
        {isPending && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
        {isUnavailable && <Icon icon={ImageOff} size={22} />}
        {uri && !isUnavailable ? (
          <Image
            source={{ uri }}
            accessibilityLabel={t('files.photo')}
            recyclingKey={url}
            // A disk cache would keep a copy after sign-out.
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
            onError={() => setCorruptUrl(url)}
          />
        ) : null}
        {uploadFraction !== undefined && (
          <View style={styles.uploadOverlay}>
            <ProgressBar fraction={uploadFraction} label={t('files.uploading')} />
          </View>
        )}
      </Touchable>
      {onRemove && (
        <Touchable aria-label={t('files.removePhoto')} style={styles.removeButton} onPress={onRemove}>
          <View style={styles.removeBadge}>
            <Icon icon={X} size={12} color="background" strokeWidth={3} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  removable: { paddingTop: SPACING.md, paddingRight: SPACING.md },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  uploadOverlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    padding: SPACING.sm,
    backgroundColor: colors.backdrop,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeBadge: {
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
}));
