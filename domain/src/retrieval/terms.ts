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

/** One way to write a concept. */
interface ConceptForm extends Pick<Term, 'name' | 'broaderNames' | 'category'> {
  stems: string[];
}

let cachedVocabulary: Map<string, ConceptForm[]> | undefined;

/** Groups the forms by their first stem, longest first. Of two equal forms, the later one takes precedence. */
function buildVocabulary(): Map<string, ConceptForm[]> {
  const formsByFirstStem = new Map<string, ConceptForm[]>();

  function addConcept(line: string, category: Term['category']): void {
    const [formTexts = [], broaderNames = []] = line.split(' > ').map((list) => list.split(', '));
    const [name = ''] = formTexts;
    const concept = { name, broaderNames, category: GENERIC_WORDS.has(name) ? 'generic' : category };
    for (const formText of formTexts) {
      const stems = splitWords(formText).map(stemWord);
      const [firstStem = ''] = stems;
      const forms = [{ ...concept, stems }, ...(formsByFirstStem.get(firstStem) ?? [])];
      forms.sort((first, second) => second.stems.length - first.stems.length);
      formsByFirstStem.set(firstStem, forms);
    }
  }

  for (const word of GENERIC_WORDS) addConcept(word, 'generic');
  for (const line of GENERAL_CONCEPTS.trim().split('\n')) addConcept(line, 'general');
  for (const line of PERFUSION_CONCEPTS.trim().split('\n')) addConcept(line, 'perfusion');
  return formsByFirstStem;
}

/** Converts the result of `splitWords` to terms, preferring the longest phrase and dropping stop words. */
export function parseTerms(words: string[]): Term[] {
  const formsByFirstStem = (cachedVocabulary ??= buildVocabulary());
  const stems = words.map(stemWord);
  const terms: Term[] = [];
  let startIndex = 0;
  while (startIndex < words.length) {
    const firstStem = stems[startIndex] ?? '';
    const form = formsByFirstStem
      .get(firstStem)
      ?.find((candidate) => candidate.stems.every((stem, offset) => stem === stems[startIndex + offset]));
    const termWords = words.slice(startIndex, startIndex + (form?.stems.length ?? 1));
    const text = termWords.join(' ');
    startIndex += termWords.length;
    if (STOP_WORDS.has(text)) continue;

    const name = form?.name ?? firstStem;
    const wordTerms = termWords.length > 1 ? termWords.flatMap((word) => parseTerms([word])) : [];
    const broaderNames = form?.broaderNames ?? [];
    const relatedNames = [...broaderNames, ...wordTerms.map((term) => term.name)];
    terms.push({
      name,
      text,
      broaderNames,
      relatedNames: relatedNames.filter((relatedName) => relatedName !== name),
      category: form?.category ?? 'unlisted',
    });
  }
  return terms;
}

/** Lists the names under which a document made of `words` is found. */
export function listIndexTerms(words: string[]): string[] {
  return parseTerms(words).flatMap((term) => [term.name, ...term.relatedNames]);
}
