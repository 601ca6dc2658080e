import type { FolderTree } from '@primed/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { getFolderTree } from '../../database/folders';
import { useLocalQuery } from '../../hooks/useLocalQuery';

export function useFolderTree(): UseQueryResult<FolderTree> {
  return useLocalQuery({ key: ['folderTree'], tables: ['folders', 'notes'], read: getFolderTree });
}
