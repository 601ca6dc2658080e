import type { SharedItem } from '@primed/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { markItemRead } from '../../database/itemReads';
import type { LocalItem } from '../../database/sharedItemsView';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { useAccount } from '../../store/AuthContext';

/**
 * Marks each version that the screen shows as read. Returns the content that the user had read before,
 * until the screen closes or the user edits the item.
 */
export function useLastReadContent({ item, lastReadContent }: LocalItem): SharedItem | null {
  const isFocused = useIsFocused();
  const isOwnEdit = item.updatedBy === useAccount().userId;
  const { mutate: markRead } = useLocalMutation(markItemRead);
  const [retainedContent, setRetainedContent] = useState(lastReadContent);
  const content = isOwnEdit ? null : (retainedContent ?? lastReadContent);
  if (content !== retainedContent) setRetainedContent(content);

  const { id, version } = item;
  useEffect(() => {
    if (isFocused) markRead({ id, version });
  }, [isFocused, markRead, id, version]);

  return content;
}
