import File from 'lucide-react-native/icons/file';
import Image from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { findFile } from '../../database/files';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { formatFileSize, joinDetails } from '../../localization/formatters';
import { useAppNavigation } from '../../navigation/screenParams';
import type { Attachment } from '../../services/sharedItems/itemForm';
import { useIsOnline } from '../../store/connectivityStore';
import { useUploadProgress } from '../files/useUploadProgress';

export function AttachmentRow({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { fileUrl, fileName, mimeType, sizeBytes, pageCount } = attachment;
  const availability = useAvailabilityLabel(fileUrl);
  if (!fileUrl || !mimeType) return null;

  const title = fileName ?? t('sharedItem.attachment.defaultName');
  const size = pageCount
    ? t('sharedItem.attachment.pageCount', { count: pageCount })
    : sizeBytes !== null && formatFileSize(sizeBytes);
  return (
    <ListRow
      icon={mimeType === 'application/pdf' ? File : Image}
      title={title}
      subtitle={joinDetails([size, availability])}
      subtitleLineCount={2}
      onPress={() => navigation.navigate('FileViewer', { fileUrl, mimeType, title })}
    />
  );
}

function useAvailabilityLabel(fileUrl: string | null): string | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const uploadedFraction = useUploadProgress(fileUrl);
  const { data: file, isPending } = useLocalQuery({
    key: ['attachedFile', fileUrl],
    tables: ['files'],
    read: async (reader) => (fileUrl ? findFile(reader, fileUrl) : null),
  });
  if (isPending) return null;
  if (uploadedFraction !== undefined) {
    return t('sharedItem.attachment.uploading', { percent: Math.round(uploadedFraction * 100) });
  }
  if (file) return t('sharedItem.attachment.available');
  return t(isOnline ? 'sharedItem.attachment.notDownloaded' : 'sharedItem.attachment.needsConnection');
}
