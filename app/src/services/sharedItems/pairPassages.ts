const MIN_SIMILARITY = 0.5;
const LOOKAHEAD_COUNT = 5;

type WordSet = Set<string>;

/**
 * Pairs each passage of `removed` with its rewording in `added`, keeping the order of both.
 * A passage without a counterpart is paired with an empty string.
 */
export function pairPassages(removed: string[], added: string[]): [string, string][] {
  const removedWords = removed.map(createWordSet);
  const addedWords = added.map(createWordSet);
  const pairs: [string, string][] = [];
  let removedIndex = 0;
  let addedIndex = 0;

  while (removedIndex < removed.length || addedIndex < added.length) {
    const [nextRemoved, ...laterRemoved] = removedWords.slice(removedIndex, removedIndex + LOOKAHEAD_COUNT);
    const [nextAdded, ...laterAdded] = addedWords.slice(addedIndex, addedIndex + LOOKAHEAD_COUNT);
    const pairScore = getSimilarity(nextRemoved, nextAdded);
    const insertionScore = Math.max(0, ...laterAdded.map((words) => getSimilarity(nextRemoved, words)));
    const deletionScore = Math.max(0, ...laterRemoved.map((words) => getSimilarity(words, nextAdded)));

    if (pairScore >= Math.max(MIN_SIMILARITY, insertionScore, deletionScore)) {
      pairs.push([removed[removedIndex++] ?? '', added[addedIndex++] ?? '']);
    } else if (!nextRemoved || insertionScore >= Math.max(MIN_SIMILARITY, deletionScore)) {
      pairs.push(['', added[addedIndex++] ?? '']);
    } else {
      pairs.push([removed[removedIndex++] ?? '', '']);
    }
  }
  return pairs;
}

function createWordSet(passage: string): WordSet {
  return new Set(passage.toLowerCase().match(/[^\s.,;:!?()/|-]+/g));
}

/** Returns the Dice coefficient, from 0 for no shared word to 1 for the same words. */
function getSimilarity(first?: WordSet, second?: WordSet): number {
  if (!first?.size || !second?.size) return 0;
  const sharedCount = [...first].filter((word) => second.has(word)).length;
  return (2 * sharedCount) / (first.size + second.size);
}
