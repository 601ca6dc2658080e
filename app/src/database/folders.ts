import {
  findFolder,
  getChildPosition,
  listValidParents,
  resolveFolderTree,
  type Folder,
  type FolderNode,
  type FolderTree,
} from '@primed/domain';
import { AppError } from '../services/appError';
import type { Reader, Transaction } from './localDatabase';
import { deleteRecords, saveRecords, selectRecords } from './records';

export async function getFolderTree(reader: Reader): Promise<FolderTree> {
  const counts = await reader.selectRows<{ folderId: string; noteCount: number }>(
    'SELECT folder_id AS folderId, count(*) AS noteCount FROM notes WHERE folder_id IS NOT NULL GROUP BY folder_id',
  );
  return resolveFolderTree(
    await listFolders(reader),
    new Map(counts.map((row) => [row.folderId, row.noteCount])),
  );
}

export async function createFolder(transaction: Transaction, folder: Folder): Promise<void> {
  const tree = resolveFolderTree([...(await listFolders(transaction)), folder]);
  await saveFolder(transaction, getFolder(tree, folder.id));
}

export async function renameFolder(
  transaction: Transaction,
  { id, name }: Pick<Folder, 'id' | 'name'>,
): Promise<void> {
  const tree = resolveFolderTree(await listFolders(transaction));
  await saveFolder(transaction, { ...getFolder(tree, id), name });
}

/** Throws a `conflict` AppError if `parentId` is missing, or would form a cycle or exceed the depth limit. */
export async function moveFolder(
  transaction: Transaction,
  { id, parentId }: Pick<Folder, 'id' | 'parentId'>,
): Promise<void> {
  const tree = resolveFolderTree(await listFolders(transaction));
  const node = getFolder(tree, id);
  const parent = listValidParents(tree, node).find((candidate) => candidate.id === parentId);
  if (parentId !== null && !parent)
    throw new AppError('conflict', `parentId ${parentId} cannot contain folder ${id}`);
  await saveFolder(transaction, { ...node, ...getChildPosition(parent) });
}

/** Writes only the folder's tombstone. Its notes and subfolders resolve to the root on read. */
export function deleteFolder(transaction: Transaction, folderId: string): Promise<void> {
  return deleteRecords(transaction, 'folder', [folderId]);
}

async function listFolders(reader: Reader): Promise<Folder[]> {
  const records = await selectRecords(reader, 'folder');
  return records.map(({ id, data }) => ({ id, parentId: data.parentId, name: data.name }));
}

function getFolder(tree: FolderTree, folderId: string): FolderNode {
  const node = findFolder(tree, folderId);
  if (!node) throw new AppError('not_found', `Folder ${folderId} does not exist`);
  return node;
}

/**
 * Saves `changedNode`, and the root position of each folder that a cycle or excess depth has displaced.
 * Otherwise the change could make such a folder's stored parent valid again, and the folder would move.
 */
async function saveFolder(transaction: Transaction, changedNode: FolderNode): Promise<void> {
  const folders = await listFolders(transaction);
  const tree = resolveFolderTree(folders);
  const displacedNodes = folders
    .filter((folder) => folder.id !== changedNode.id && findFolder(tree, folder.parentId))
    .map((folder) => getFolder(tree, folder.id))
    .filter((node) => node.parentId === null);
  const records = [changedNode, ...displacedNodes].map(({ id, parentId, name, depth }) => ({
    id,
    data: { parentId, name, depth },
  }));
  await saveRecords(transaction, 'folder', records);
}
