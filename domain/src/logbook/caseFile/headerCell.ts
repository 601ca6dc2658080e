import type { CaseField, ColumnUnit, DateOrder } from './types';
import { createAliasMap, splitWords } from './words';

/** The header keys (see `getHeaderKey`) of each field, best match first. */
export const HEADER_ALIASES: Record<CaseField, string> = {
  date: 'casedate surgerydate datesurgery proceduredate dateprocedure operationdate dateoperation date datecase opdate ordate servicedate dateservice dateperformed dos opdatum datum fecha data startdate day',
  procedureType:
    'proceduretype casetype type typeprocedure typecase proctype supporttype typesupport perfusiontype activitytype support modality ecmotype ecmomode mode casecategory category activity typ verfahren procedure proc',
  role: 'role myrole caserole perfusionistrole perfusionrole primaryassist primaryorassist primarysecondary position rolle funktion rol ruolo',
  cpbMinutes:
    'cpb bypass pump cardiopulmonarybypass oncpb onbypass onpump pumprun cpbt perfusion ecc cec ekz hlm bypasszeit hlmzeit ekzzeit',
  crossClampMinutes:
    'crossclamp xclamp xc aorticcrossclamp aorticxclamp aorticclamp aoxclamp aoxc axc acc xct cct xcl aox clamp klemmzeit aortenklemmzeit abklemmzeit ischemic ischaemic ischamiezeit',
  circArrestMinutes:
    'circulatoryarrest circarrest dhca hca tca circarrestdhca deephypothermiccirculatoryarrest kreislaufstillstand',
  lowestTempC:
    'lowesttemp lowtemp nadirtemp tempnadir templowest templow minimumtemp lowestcoretemp coldesttemp temp coretemp patienttemp tiefstetemp',
  operationName:
    'operation surgery surgicalprocedure operativeprocedure procedureperformed primaryprocedure operationperformed proceduredescription operationtype typeoperation surgerytype typesurgery op eingriff intervention repair procedures',
  hospital:
    'hospital facility institution clinicalsite hospitalsite center centre site location klinik krankenhaus hopital',
  surgeon:
    'surgeon surgeons primarysurgeon attendingsurgeon attending consultantsurgeon consultant physician doctor dr md chirurg operateur chirurgien',
  cannulationSite:
    'cannulationsite cannulationsites cannulation sitecannulation cannulationstrategy arterialcannulation arterialcannulationsite cannulasite kanulierung',
  cardioplegia:
    'cardioplegia cardioplegiatype typecardioplegia cardioplegiasolution plegia cpg cpgsolution cpgtype myocardialprotection kardioplegie cardioplegie',
  isPediatric:
    'pediatric paediatric pediatriccase peds paeds ped pedi adultpeds adultpediatric adultpaediatric adultpaeds agegroup kind',
  isObserved:
    'observed observedonly observedcase primaryobserved performedobserved observedperformed pumpedobserved observer observation',
  activityCredit: 'activitycredit credit abcpcredit',
  caseRef:
    'casereference caseref reference ref caseid casenumber caseno casenr referencenumber refnumber refno lognumber logid logbookno mycasenumber pumpcasenumber',
  notes:
    'notes note casenotes comments comment notescomments remarks bemerkung bemerkungen notizen kommentar',
};

const FIELDS_BY_KEY = createAliasMap(HEADER_ALIASES);

const UNIT_WORD_PATTERN =
  /^(?:m|mins?|minute[sn]?|h|hh|hrs?|hours?|mm|ss|s|secs?|seconds?|o?[cf]|deg|degrees|celsius|fahrenheit|dd?|yy|yyyy|y|n)$/;
const FILLER_WORD_PATTERN = /^(?:time|duration|total|of|in|is|name|used)$/;
const CLOCK_HEADER_PATTERN =
  /\b(?:off|start(?:ed)?|stop(?:ped)?|end(?:ed)?|begin|applied|removed|released)\b|\bon(?: time| at)?(?: hh? mm)?$/;
const IDENTIFIER_HEADER_PATTERNS = [
  /\b(?:mrn|dob|d o b|birth|birthdate|birthday|ssn|nhs|medical record|initials|geburtsdatum|fallnummer|patienten\w*)\b/,
  /\b(?:patient|pt|hospital|hosp|record|chart|account|encounter|mr) (?:id|identifier|number|no|ref)\b/,
  /\b(?:patient|pt)\b.*name\b/,
  /^(?:patient|pt|(?:first |last |full |given |family )?name|(?:sur|first|last|vor|nach)name)$/,
];

export function splitHeaderWords(header: string): string[] {
  return splitWords(
    header.replace(/[a-z]{2}(?=[A-Z])|[A-Z]{2}(?=[A-Z][a-z]{2})/g, '$& ').replace(/#\s*$/, ' number'),
  );
}

/** Reduces `header` to its meaningful words: "Total X-Clamp Time (min)" becomes "xclamp". */
export function getHeaderKey(header: string): string {
  return splitHeaderWords(header.replace(/\bx[-/ ]c\b/i, 'xc'))
    .filter((word) => !UNIT_WORD_PATTERN.test(word) && !FILLER_WORD_PATTERN.test(word))
    .join('')
    .replace(/temperature?/, 'temp')
    .replace(/(?:time|minutes|name)$/, '')
    .replace(/tempc$/, 'temp')
    .replace(/^is(?=pa?ed|obs)/, '');
}

export function getHeaderField(header: string): CaseField | undefined {
  return FIELDS_BY_KEY.get(getHeaderKey(header));
}

export function getHeaderUnit(header: string): ColumnUnit | null {
  const text = splitHeaderWords(header).join(' ');
  // "ºF", typed with an ordinal indicator, folds to "of".
  if (/\b(?:f|fahrenheit|of$)\b/.test(text)) return 'fahrenheit';
  if (/\b(?:hh?|hrs?|hours?) (?:mm?|mins?|minutes)\b/.test(text)) return null;
  if (/\b(?:mm ss|min sec)\b/.test(text)) return 'minutesAndSeconds';
  if (/\b(?:h|hrs?|hours?)\b/.test(text)) return 'hours';
  return /\b(?:s|secs?|seconds)\b/.test(text) ? 'seconds' : null;
}

/** Returns the order that a header such as "Date (dd/mm/yyyy)" states. */
export function getHeaderDateOrder(header: string): DateOrder | undefined {
  const text = splitWords(header).join(' ');
  if (/\bdd? mm? yy/.test(text)) return 'dayFirst';
  if (/\bmm? dd? yy/.test(text)) return 'monthFirst';
  return /\byy mm? dd?\b/.test(text) ? 'yearFirst' : undefined;
}

/** Returns true for a cell that has no word besides a unit, such as "(min)" or "°C". */
export function isUnitCell(cell: string): boolean {
  return splitWords(cell).every((word) => UNIT_WORD_PATTERN.test(word));
}

/** Returns true for the header of a time of day, such as "Bypass On". */
export function isClockHeader(header: string): boolean {
  return CLOCK_HEADER_PATTERN.test(splitHeaderWords(header).join(' '));
}

export function isPatientIdentifierHeader(header: string): boolean {
  const text = splitHeaderWords(header).join(' ');
  return IDENTIFIER_HEADER_PATTERNS.some((pattern) => pattern.test(text));
}
