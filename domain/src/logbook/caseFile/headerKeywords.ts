import { isDateCell } from './dateCell';
import { splitHeaderWords } from './headerCell';
import { parseFlag, parseProcedureType, parseRole } from './labelCell';
import { isMajority } from './majority';
import type { CaseField } from './types';

/** Each string is a space-separated list of words. */
interface KeywordRule {
  field: CaseField;
  /** The header must have one word of each list. */
  required: string[];
  excluded?: string;
  isValue(cell: string): boolean;
}

const OPERATION_WORDS = 'case sx surg surgery surgical proc procedure operation operative';
const DURATION_WORDS = 'time tm duration min mins minutes';
const EXCLUDED_DURATION_WORDS = 'pre post before after second 2 partial longest flow';

const startsWithDigit = (cell: string): boolean => /^\d/.test(cell);
const isFreeText = (cell: string): boolean =>
  !/^\W*\d/.test(cell) && parseFlag(cell, 'isObserved') === undefined;

/** Rules for headers that are no known alias, such as a form's "What was your role?". The first match applies. */
const KEYWORD_RULES: KeywordRule[] = [
  {
    field: 'date',
    required: [
      'date dt',
      `${OPERATION_WORDS} perfusion encounter cannulation insertion implant initiation run`,
    ],
    excluded: 'previous prior last end',
    isValue: isDateCell,
  },
  {
    field: 'procedureType',
    required: ['type category mode', 'case procedure service support perfusion'],
    isValue: (cell) => parseProcedureType(cell) !== undefined,
  },
  {
    field: 'role',
    required: ['role function'],
    excluded: 'surgeon',
    isValue: (cell) => parseRole(cell) !== undefined,
  },
  {
    field: 'circArrestMinutes',
    required: ['circ circulatory dhca hca', DURATION_WORDS],
    excluded: `${EXCLUDED_DURATION_WORDS} cooling temp`,
    isValue: startsWithDigit,
  },
  {
    field: 'crossClampMinutes',
    required: ['clamp clamping crossclamp xclamp xc', `${DURATION_WORDS} ao aortic`],
    excluded: `${EXCLUDED_DURATION_WORDS} side`,
    isValue: startsWithDigit,
  },
  {
    field: 'lowestTempC',
    required: ['lowest lwst low nadir min minimum coldest', 'temp temperature t'],
    excluded: 'cardioplegia plegia cpg myocardial septal water bath room arterial venous blood perfusate',
    isValue: startsWithDigit,
  },
  {
    field: 'cpbMinutes',
    required: ['cpb bypass pump perfus', 'time tm duration mins minutes'],
    excluded: `${EXCLUDED_DURATION_WORDS} setup prime standby left balloon`,
    isValue: startsWithDigit,
  },
  {
    field: 'isPediatric',
    required: ['pediatric paediatric peds paeds'],
    isValue: (cell) => parseFlag(cell, 'isPediatric') !== undefined,
  },
  {
    field: 'isObserved',
    required: ['obs observe observed observation'],
    isValue: (cell) => parseFlag(cell, 'isObserved') !== undefined,
  },
  { field: 'notes', required: ['note notes comment comments remarks'], isValue: isFreeText },
  {
    field: 'surgeon',
    required: ['surgeon'],
    excluded: 'assistant assisting asst second 2 resident referring preference signature',
    isValue: isFreeText,
  },
  {
    field: 'hospital',
    required: ['hospital hosp facility clinic center centre'],
    excluded: 'referring sending outside previous discharge',
    isValue: isFreeText,
  },
  { field: 'hospital', required: ['rotation placement', 'site'], isValue: isFreeText },
  {
    field: 'operationName',
    required: [OPERATION_WORDS, 'principal main actual description details performed'],
    excluded: 'by at',
    isValue: isFreeText,
  },
];

/** Returns the field that the words of `header` suggest, if most of `values` are values of that field. */
export function findKeywordField(header: string, values: string[]): CaseField | undefined {
  const headerWords = splitHeaderWords(header);
  const hasAnyWord = (wordList = ''): boolean =>
    wordList.split(' ').some((word) => headerWords.includes(word));
  return KEYWORD_RULES.find(
    ({ required, excluded, isValue }) =>
      required.every(hasAnyWord) && !hasAnyWord(excluded) && isMajority(values, isValue),
  )?.field;
}
