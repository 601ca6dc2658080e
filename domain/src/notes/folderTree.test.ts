import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { flattenFolders, getFolderPath, listValidParents, resolveFolderTree } from './folderTree';
import { MAX_FOLDER_DEPTH } from './note';

function buildFolders(parentIdsById) {
  return Object.entries(parentIdsById).map(([id, parentId]) => ({ id, parentId, name: id }));
}

function listPaths(folders) {
  const tree = resolveFolderTree(folders);
  return flattenFolders(tree.roots).map((node) =>
    getFolderPath(tree, node.id)
      .map(({ id }) => id)
      .join('/'),
  );
}

const arbitraryFolders = fc
  .array(fc.option(fc.nat(12).map(String)), { maxLength: 12, size: 'max' })
  .map((parentIds) => buildFolders({ ...parentIds }));

describe('resolveFolderTree', () => {
  it.each([
    ['nests three levels', { a: null, b: 'a', c: 'b' }, ['a', 'a/b', 'a/b/c']],
    ['makes a folder with a missing parent a root', { b: 'deleted', c: 'b' }, ['b', 'b/c']],
    ['makes each folder of a cycle a root', { a: 'b', b: 'a', c: 'b' }, ['a', 'b', 'b/c']],
    ['makes a folder that is its own parent a root', { a: 'a' }, ['a']],
    [
      'makes a fourth level a root',
      { a: null, b: 'a', c: 'b', d: 'c', e: 'd' },
      ['a', 'a/b', 'a/b/c', 'd', 'd/e'],
    ],
    ['sorts numbers in names by value', { 'Room 10': null, 'room 2': null }, ['room 2', 'Room 10']],
  ])('%s', (_title, parentIdsById, expectedPaths) => {
    expect(listPaths(buildFolders(parentIdsById))).toEqual(expectedPaths);
  });

  it('counts the notes of descendants', () => {
    const noteCounts = new Map(Object.entries({ a: 3, b: 2, c: 2 }));

    const tree = resolveFolderTree(buildFolders({ a: null, b: 'a', c: 'b' }), noteCounts);

    expect(flattenFolders(tree.roots).map((node) => node.noteCount)).toEqual([7, 4, 2]);
  });

  it('shows every folder once within the depth limit, whatever the parents are', () => {
    fc.assert(
      fc.property(arbitraryFolders, (folders) => {
        const nodes = flattenFolders(resolveFolderTree(folders).roots);

        expect(nodes.filter((node) => node.depth <= MAX_FOLDER_DEPTH)).toHaveLength(folders.length);
      }),
    );
  });

  it('does not depend on the order of the folders', () => {
    fc.assert(
      fc.property(arbitraryFolders, (folders) => {
        expect(listPaths(folders.toReversed())).toEqual(listPaths(folders));
      }),
    );
  });
});

describe('listValidParents', () => {
  const tree = resolveFolderTree(buildFolders({ a: null, b: 'a', c: 'b', x: null, y: 'x' }));

  it.each([
    ['a leaf', 'y', ['a', 'b', 'x']],
    ['two levels', 'x', ['a']],
    ['three levels', 'a', []],
  ])('excludes cycles and excess depth when moving %s', (_title, movedId, expectedIds) => {
    expect(listValidParents(tree, tree.nodesById.get(movedId)).map((node) => node.id)).toEqual(expectedIds);
  });
});
