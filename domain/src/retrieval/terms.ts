import { GENERAL_CONCEPTS, PERFUSION_CONCEPTS } from './vocabulary';
import { GENERIC_WORDS, STOP_WORDS } from './wordLists';
import { splitWords, stemWord } from './words';

/** One word or vocabulary phrase of a text. */
export interface Term {
  /** The name of its concept, or else its stem. */
  name: string;
  /** The words as they occur in the text. */
  text: string;
  broaderNames: string[];
  /** `broaderNames`, and the names of the single words of a phrase. */
  relatedNames: string[];
  category: 'perfusion' | 'general' | 'generic' | 'unlisted';
}

interface Concept {
  name: string;
  broaderNames: string[];
  category: Term['category'];
}

interface Vocabulary {
  /** Keyed by the space-separated stems of each form. */
  conceptByForm: Map<string, Concept>;
  maxWordCountByFirstStem: Map<string, number>;
}

let cachedVocabulary: Vocabulary | undefined;

function buildVocabulary(): Vocabulary {
  const conceptByForm = new Map<string, Concept>();
  const maxWordCountByFirstStem = new Map<string, number>();

  function addConcept(line: string, category: Term['category']): void {
    const [forms = [], broaderNames = []] = line.split(' > ').map((list) => list.split(', '));
    const [name = ''] = forms;
    const concept = { name, broaderNames, category: GENERIC_WORDS.has(name) ? 'generic' : category };
    for (const form of forms) {
      const stems = splitWords(form).map(stemWord);
      const [firstStem = ''] = stems;
      conceptByForm.set(stems.join(' '), concept);
      maxWordCountByFirstStem.set(
        firstStem,
        Math.max(stems.length, maxWordCountByFirstStem.get(firstStem) ?? 1),
      );
    }
  }

  for (const word of GENERIC_WORDS) addConcept(word, 'generic');
  for (const line of GENERAL_CONCEPTS.trim().split('\n')) addConcept(line, 'general');
  for (const line of PERFUSION_CONCEPTS.trim().split('\n')) addConcept(line, 'perfusion');
  return { conceptByForm, maxWordCountByFirstStem };
}

/** Converts the result of `splitWords` to terms, preferring the longest phrase and dropping stop words. */
export function parseTerms(words: string[]): Term[] {
  const { conceptByForm, maxWordCountByFirstStem } = (cachedVocabulary ??= buildVocabulary());
  const stems = words.map(stemWord);
  const terms: Term[] = [];
  let startIndex = 0;
  while (startIndex < words.length) {
    const firstStem = stems[startIndex] ?? '';
    let endIndex = Math.min(words.length, startIndex + (maxWordCountByFirstStem.get(firstStem) ?? 1));
    while (endIndex > startIndex + 1 && !conceptByForm.has(stems.slice(startIndex, endIndex).join(' ')))
      endIndex--;

    const concept = conceptByForm.get(stems.slice(startIndex, endIndex).join(' '));
    const termWords = words.slice(startIndex, endIndex);
    const text = termWords.join(' ');
    startIndex = endIndex;
    if (STOP_WORDS.has(text)) continue;

    const name = concept?.name ?? firstStem;
    const wordTerms = termWords.length > 1 ? termWords.flatMap((word) => parseTerms([word])) : [];
    const broaderNames = concept?.broaderNames ?? [];
    const relatedNames = [...broaderNames, ...wordTerms.map((term) => term.name)];
    terms.push({
      name,
      text,
      broaderNames,
      relatedNames: relatedNames.filter((relatedName) => relatedName !== name),
      category: concept?.category ?? 'unlisted',
    });
  }
  return terms;
}

/** Lists the names under which a document made of `words` is found. */
export function listIndexTerms(words: string[]): string[] {
  return parseTerms(words).flatMap((term) => [term.name, ...term.relatedNames]);
}
