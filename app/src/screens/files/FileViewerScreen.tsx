import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/ScreenHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/screenParams';
import { PdfDocument } from './PdfDocument';
import { useFileSharing } from './useFileSharing';
import { useLocalUri } from './useLocalUri';
import { CorruptFileState, DownloadFailedState, DownloadingState } from './ViewerStates';
import { ZoomableImage } from './ZoomableImage';

export function FileViewerScreen({ route: { params } }: ScreenProps<'FileViewer'>): ReactNode {
  const { t } = useTranslation();
  const { data: uri, error, refetch } = useLocalUri(params.fileUrl);
  const { shareFile, isSharing } = useFileSharing(params);
  const [isCorrupt, setIsCorrupt] = useState(false);
  const markCorrupt = (): void => setIsCorrupt(true);

  function renderContent(): ReactNode {
    if (error) return <DownloadFailedState error={error} onRetry={refetch} />;
    if (!uri) return <DownloadingState />;
    if (isCorrupt) return <CorruptFileState onShare={shareFile} />;
    if (params.mimeType === 'application/pdf')
      return <PdfDocument uri={uri} initialPageNumber={params.pageNumber} onCorrupt={markCorrupt} />;
    return <ZoomableImage uri={uri} label={params.title} onCorrupt={markCorrupt} />;
  }

  return (
    <Screen>
      <ScreenHeader title={params.title} backIcon="close">
        <IconButton
          icon={Share}
          label={t('common.share')}
          isDisabled={!uri || isSharing}
          onPress={shareFile}
        />
      </ScreenHeader>
      {renderContent()}
    </Screen>
  );
}
