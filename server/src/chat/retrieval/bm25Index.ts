/** An inverted index of one field. Unlike MiniSearch, it allocates nothing per match and removes without tokenizing. */
export interface Bm25Index<Document> {
  addDocument(document: Document, terms: string[]): void;
  removeDocument(document: Document): void;
  hasTerm(term: string): boolean;
  /** Calls `onMatch` with each document that has `term`, and its BM25 score. */
  scoreTerm(term: string, onMatch: (document: Document, score: number) => void): void;
}

interface IndexEntry<Document> {
  document: Document;
  distinctTerms: string[];
}

// The BM25 parameters k1 and b.
const FREQUENCY_SATURATION = 1.2;
const LENGTH_NORMALIZATION = 0.7;

export function createBm25Index<Document>(): Bm25Index<Document> {
  const entryByDocument = new Map<Document, IndexEntry<Document>>();
  const frequenciesByTerm = new Map<string, Map<IndexEntry<Document>, number>>();
  let totalLength = 0;

  return {
    hasTerm: (term) => frequenciesByTerm.has(term),

    addDocument(document, terms) {
      const entry = { document, distinctTerms: [...new Set(terms)] };
      entryByDocument.set(document, entry);
      totalLength += entry.distinctTerms.length;
      for (const term of terms) {
        const frequencies = frequenciesByTerm.get(term) ?? new Map<IndexEntry<Document>, number>();
        frequencies.set(entry, (frequencies.get(entry) ?? 0) + 1);
        frequenciesByTerm.set(term, frequencies);
      }
    },

    removeDocument(document) {
      const entry = entryByDocument.get(document);
      if (!entry) return;
      entryByDocument.delete(document);
      totalLength -= entry.distinctTerms.length;
      for (const term of entry.distinctTerms) {
        const frequencies = frequenciesByTerm.get(term);
        frequencies?.delete(entry);
        if (frequencies?.size === 0) frequenciesByTerm.delete(term);
      }
    },

    scoreTerm(term, onMatch) {
      const frequencies = frequenciesByTerm.get(term);
      if (!frequencies) return;
      const documentCount = entryByDocument.size;
      const averageLength = totalLength / documentCount;
      const inverseDocumentFrequency = Math.log((documentCount + 1) / (frequencies.size + 0.5));
      frequencies.forEach((frequency, { document, distinctTerms }) => {
        const lengthFactor = 1 + LENGTH_NORMALIZATION * (distinctTerms.length / averageLength - 1);
        const frequencyScore =
          (frequency * (FREQUENCY_SATURATION + 1)) / (frequency + FREQUENCY_SATURATION * lengthFactor);
        onMatch(document, inverseDocumentFrequency * frequencyScore);
      });
    },
  };
}
