import { collapseWhitespace, truncateText, type MediaType } from '@primed/domain';
import { t } from '../../localization/i18n';
import { FILE_EXTENSIONS } from '../fileStore';

// File systems allow 255 bytes, and one UTF-16 code unit takes up to 3.
const MAX_BASE_NAME_LENGTH = 80;
const EXTENSION_PATTERN = /\.(pdf|jpe?g|png|hei[cf])$/i;
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|]/g;

/** Builds a valid file name from `title`, with the extension of `mimeType` in place of any that it had. */
export function buildFileName(title: string, mimeType: MediaType): string {
  const baseName = collapseWhitespace(
    title.replace(EXTENSION_PATTERN, '').replace(RESERVED_CHARACTER_PATTERN, ' '),
  ).replace(/^[. ]+/, '');
  return `${truncateText(baseName, MAX_BASE_NAME_LENGTH) || t('files.untitledFile')}.${FILE_EXTENSIONS[mimeType]}`;
}
