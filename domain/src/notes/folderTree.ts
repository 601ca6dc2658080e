import { MAX_FOLDER_DEPTH } from './note';

export interface Folder {
  id: string;
  parentId: string | null;
  name: string;
}

/** A folder at its resolved position, where `parentId` can differ from the stored one. */
export interface FolderNode extends Folder {
  depth: number;
  children: FolderNode[];
  /** The notes and documents in this folder and its descendants. */
  noteCount: number;
}

export interface FolderTree {
  roots: FolderNode[];
  nodesById: Map<string, FolderNode>;
}

const nameCollator = new Intl.Collator('en', { numeric: true });

/**
 * Builds a valid tree from `folders`, which concurrent edits on two devices can leave inconsistent. A folder
 * becomes a root if its parent is missing, it is part of a cycle, or it would exceed MAX_FOLDER_DEPTH.
 * The result does not depend on the order of `folders`, so all devices show the same tree.
 */
export function resolveFolderTree(
  folders: Folder[],
  noteCountsByFolderId = new Map<string, number>(),
): FolderTree {
  const foldersById = new Map(folders.map((folder) => [folder.id, folder]));
  const nodesById = new Map<string, FolderNode>();

  function resolveParent(folder: Folder): FolderNode | undefined {
    const storedParent = findParent(folder, foldersById);
    if (!storedParent || isInCycle(folder, foldersById)) return undefined;
    const parent = resolveNode(storedParent);
    return canContainFolders(parent) ? parent : undefined;
  }

  function resolveNode(folder: Folder): FolderNode {
    const resolvedNode = nodesById.get(folder.id);
    if (resolvedNode) return resolvedNode;
    const node = { ...folder, ...getChildPosition(resolveParent(folder)), children: [], noteCount: 0 };
    nodesById.set(folder.id, node);
    return node;
  }

  const tree: FolderTree = { roots: [], nodesById };
  for (const node of folders.map(resolveNode).sort(compareFolders)) {
    (findParent(node, nodesById)?.children ?? tree.roots).push(node);
    for (const pathNode of getFolderPath(tree, node.id))
      pathNode.noteCount += noteCountsByFolderId.get(node.id) ?? 0;
  }
  return tree;
}

/** Returns undefined for the root, which a null or deleted `folderId` stands for. */
export function findFolder(tree: FolderTree, folderId: string | null): FolderNode | undefined {
  return folderId === null ? undefined : tree.nodesById.get(folderId);
}

/** Lists the folders from the top level down to `folderId`. */
export function getFolderPath(tree: FolderTree, folderId: string | null): FolderNode[] {
  const node = findFolder(tree, folderId);
  return node ? [...getFolderPath(tree, node.parentId), node] : [];
}

/** Returns the position of a folder inside `parent`, or at the root without one. */
export function getChildPosition(parent: FolderNode | undefined): Pick<FolderNode, 'parentId' | 'depth'> {
  return parent ? { parentId: parent.id, depth: parent.depth + 1 } : { parentId: null, depth: 0 };
}

export function canContainFolders(node: FolderNode): boolean {
  return node.depth < MAX_FOLDER_DEPTH;
}

/** Lists `nodes` in display order, each expanded one followed by its descendants. */
export function flattenFolders(
  nodes: FolderNode[],
  isExpanded: (node: FolderNode) => boolean = () => true,
): FolderNode[] {
  return nodes.flatMap((node) =>
    isExpanded(node) ? [node, ...flattenFolders(node.children, isExpanded)] : node,
  );
}

/** Lists the folders that can contain `movedNode` without forming a cycle or exceeding MAX_FOLDER_DEPTH. */
export function listValidParents(tree: FolderTree, movedNode: FolderNode): FolderNode[] {
  const subtree = flattenFolders([movedNode]);
  const subtreeIds = new Set(subtree.map((node) => node.id));
  const levelCount = new Set(subtree.map((node) => node.depth)).size;
  return flattenFolders(tree.roots).filter(
    (node) => !subtreeIds.has(node.id) && node.depth + levelCount <= MAX_FOLDER_DEPTH,
  );
}

function findParent<Item extends Folder>(folder: Item, foldersById: Map<string, Item>): Item | undefined {
  return folder.parentId === null ? undefined : foldersById.get(folder.parentId);
}

function isInCycle(folder: Folder, foldersById: Map<string, Folder>): boolean {
  const ancestors = new Set<Folder>();
  let ancestor = findParent(folder, foldersById);
  while (ancestor && !ancestors.has(ancestor)) {
    ancestors.add(ancestor);
    ancestor = findParent(ancestor, foldersById);
  }
  return ancestors.has(folder);
}

function compareFolders(first: Folder, second: Folder): number {
  return nameCollator.compare(first.name, second.name) || (first.id < second.id ? -1 : 1);
}
