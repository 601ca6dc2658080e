import { findFolder, getFolderPath, type FolderTree, type NoteData } from '@primed/domain';
import type { LucideIcon } from 'lucide-react-native';
import FileIcon from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { formatFileSize, joinDetails } from '../../localization/formatters';
import { t } from '../../localization/i18n';

export function formatNoteTitle({ title }: Pick<NoteData, 'title'>): string {
  return title.trim() || t('notes.untitled');
}

/** Formats as "PDF · 2.4 MB". Returns an empty string for a note without a file. */
export function formatFileDetails({ mimeType, sizeBytes }: Pick<NoteData, 'mimeType' | 'sizeBytes'>): string {
  return joinDetails([
    mimeType && t(`notes.fileTypes.${mimeType}`),
    sizeBytes !== null && formatFileSize(sizeBytes),
  ]);
}

export function getNoteIcon({ mimeType }: Pick<NoteData, 'mimeType'>): LucideIcon {
  if (mimeType === null) return FileText;
  return mimeType === 'application/pdf' ? FileIcon : ImageIcon;
}

export function formatFolderName(tree: FolderTree, folderId: string | null): string {
  return findFolder(tree, folderId)?.name ?? t('notes.root');
}

/** Formats as "ECMO › Circuits". Returns an empty string for the root. */
export function formatFolderPath(tree: FolderTree, folderId: string | null): string {
  return getFolderPath(tree, folderId)
    .map((node) => node.name)
    .join(' › ');
}
