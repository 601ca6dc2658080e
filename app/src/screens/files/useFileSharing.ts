import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../device/DeviceContext';
import type { ScreenParams } from '../../navigation/screenParams';
import { buildFileName } from '../../services/photos/fileNames';
import { useAccount } from '../../store/AuthContext';

interface FileSharing {
  shareFile(): void;
  isSharing: boolean;
}

/** Opens the share sheet with a copy of the file that is named after `title`. */
export function useFileSharing({ fileUrl, mimeType, title }: ScreenParams['FileViewer']): FileSharing {
  const { fileSystem, sharing } = useDevice();
  const { files } = useAccount();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const content = await fileSystem.readBytes(await files.getLocalUri(fileUrl));
      await sharing.shareFile({ fileName: buildFileName(title, mimeType), mimeType, content });
    },
  });
  return { shareFile: mutate, isSharing: isPending };
}
