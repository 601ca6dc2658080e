import type { FolderNode, FolderTree } from '@primed/domain';
import { useState } from 'react';

// A larger tree starts collapsed, so that it does not push the notes off the screen.
const MAX_EXPANDED_FOLDER_COUNT = 6;

interface FolderExpansion {
  isExpanded(node: FolderNode): boolean;
  setExpanded(node: FolderNode, isExpanded: boolean): void;
}

export function useFolderExpansion(tree: FolderTree): FolderExpansion {
  const [isExpandedByDefault] = useState(tree.nodesById.size <= MAX_EXPANDED_FOLDER_COUNT);
  const [overridesById, setOverridesById] = useState<Record<string, boolean>>({});
  return {
    isExpanded: (node) => overridesById[node.id] ?? isExpandedByDefault,
    setExpanded: (node, isExpanded) =>
      setOverridesById((overrides) => ({ ...overrides, [node.id]: isExpanded })),
  };
}
