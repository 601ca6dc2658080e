import type { ActivityCredit, CaseRole, ProcedureType } from '../caseEntry';
import { createAliasMap, splitWords } from './words';

const PROCEDURE_TYPES = createAliasMap<ProcedureType | 'ECMO'>({
  CPB: 'cpb bypass cardiopulmonarybypass cardiopulmonarybypasscpb pump onpump ecc cec ekz hlm',
  ECMO_VA: 'vaecmo ecmova va vaecls eclsva venoarterial venoarterialecmo ecmovenoarterial ecpr',
  ECMO_VV: 'vvecmo ecmovv vv vvecls eclsvv venovenous venovenousecmo ecmovenovenous',
  ECMO: 'ecmo ecls',
  VAD: 'vad lvad rvad bivad ventricularassistdevice',
  IABP: 'iabp balloonpump intraaorticballoon intraaorticballoonpump',
  other: 'other misc sonstige sonstiges andere autre',
});
// The first match applies, so "ECMO standby" is not ECMO.
const PROCEDURE_KEYWORDS: [pattern: RegExp, type: ProcedureType | 'ECMO'][] = [
  [/\b(?:stand ?by|(?:off|no|non|without|ohne) (?:pump|cpb|bypass|ecmo|hlm)|opcabg?|midcab)\b/, 'other'],
  [/\b(?:(?:v ?a|veno ?arterial) (?:ecmo|ecls)|(?:ecmo|ecls) v ?a(?! v\b)|ecpr)\b/, 'ECMO_VA'],
  [/\b(?:(?:v ?v|veno ?venous) (?:ecmo|ecls)|(?:ecmo|ecls) v ?v(?! a\b))\b/, 'ECMO_VV'],
  [/\b(?:ecmo|ecls|vav|vva)\b/, 'ECMO'],
  [/\b(?:cpb|cardiopulmonary bypass|on pump)\b/, 'CPB'],
  // Anchored, because after another operation these are adjuncts: "CABG + IABP".
  [/^(?:[lr]?vad|bivad|impella)\b/, 'VAD'],
  [/^iabp\b/, 'IABP'],
  [/^(?:cell ?saver|cell salvage|autotransfusion|ats|prp|hipec|nrp|angiovac|tav[ir])\b/, 'other'],
];
const OBSERVER_LABELS = 'obs observe observed observer observing observation';
const ROLES = createAliasMap<CaseRole>({
  primary: 'primary prim p lead main solo first 1st primar erstkardiotechniker',
  assist:
    'assist assistant assisted assisting asst a firstassist firstassistant 1stassist 1stassistant secondary second 2nd backup n1 assistenz zweitkardiotechniker',
  student: `student trainee supervised studentprimary primarystudent ${OBSERVER_LABELS}`,
});
const CREDITS = createAliasMap<ActivityCredit>({
  primary: 'primary pcpa p',
  secondary: 'secondary scpa s',
  none: 'none no',
});
const FILLER_PATTERN =
  /^(?:case|perfusionist|credit|run|shift|support|initiation|cannulation|insertion|management|transport|only)$/;

const TRUE_PATTERN = /^(?:yes|y|true|t|1(?:[.,]0+)?|x|[✓✔☑✅]\uFE0F?|checked|ja|wahr|oui|vrai|s[ií])$/i;
const FALSE_PATTERN = /^(?:no|n|false|f|0(?:[.,]0+)?|☐|unchecked|nein|nee|falsch|non|faux)$/i;
const FLAG_LABELS = {
  isPediatric: {
    truePattern: /^(?:pa?ed(?:s|i|iatrics?)?|child|infant|neonat(?:e|al)|newborn|kind)$/i,
    falsePattern: /^(?:adult|erwachsen(?:er?)?)$/i,
  },
  isObserved: {
    truePattern: /^obs(?:erved|erver|ervation)?$/i,
    falsePattern: /^(?:performed|primary|pumped)$/i,
  },
};

function getLabelKey(text: string): string {
  return splitWords(text)
    .filter((word) => !FILLER_PATTERN.test(word))
    .join('');
}

/** Returns 'ECMO' if `text` names ECMO without its mode. */
export function parseProcedureType(text: string): ProcedureType | 'ECMO' | undefined {
  return PROCEDURE_TYPES.get(getLabelKey(text));
}

/** Like `parseProcedureType`, but also finds a type within longer text, such as "TAVR standby". */
export function findProcedureType(text: string): ProcedureType | 'ECMO' | undefined {
  const words = splitWords(text).join(' ');
  return parseProcedureType(text) ?? PROCEDURE_KEYWORDS.find(([pattern]) => pattern.test(words))?.[1];
}

export function isObserverLabel(text: string): boolean {
  return OBSERVER_LABELS.split(' ').includes(getLabelKey(text));
}

export function parseRole(text: string): CaseRole | undefined {
  return ROLES.get(getLabelKey(text));
}

export function parseCredit(text: string): ActivityCredit | undefined {
  return CREDITS.get(getLabelKey(text));
}

export function parseFlag(text: string, field: keyof typeof FLAG_LABELS): boolean | undefined {
  const { truePattern, falsePattern } = FLAG_LABELS[field];
  if (TRUE_PATTERN.test(text) || truePattern.test(text)) return true;
  if (FALSE_PATTERN.test(text) || falsePattern.test(text)) return false;
  return undefined;
}
