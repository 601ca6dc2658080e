import {
  createCaseFieldsSchema,
  MAX_CASE_DETAIL_LENGTH,
  MAX_CASE_MINUTES,
  MAX_CASE_NOTES_LENGTH,
  MAX_CASE_REF_LENGTH,
  MAX_TEMPERATURE_C,
  MIN_TEMPERATURE_C,
  parseDecimal,
  type CaseFields,
  type CaseIssueCode,
} from '@primed/domain';
import { z } from 'zod';
import { toLocalDate } from '../../../localization/formatters';
import { t } from '../../../localization/i18n';

const NUMBER_FIELD_NAMES = ['cpbMinutes', 'crossClampMinutes', 'circArrestMinutes', 'lowestTempC'] as const;
export const SUGGESTED_FIELD_NAMES = [
  'operationName',
  'hospital',
  'surgeon',
  'cannulationSite',
  'cardioplegia',
] as const;

/** The fields that are typed, in the order in which the keyboard's Next key visits them. */
export const INPUT_FIELD_NAMES = [
  ...NUMBER_FIELD_NAMES,
  ...SUGGESTED_FIELD_NAMES,
  'caseRef',
  'notes',
] as const;

export type NumberFieldName = (typeof NUMBER_FIELD_NAMES)[number];
export type SuggestedFieldName = (typeof SUGGESTED_FIELD_NAMES)[number];
export type InputFieldName = (typeof INPUT_FIELD_NAMES)[number];

/** The fields of a case while they are edited: each typed field holds its text. */
export type CaseFormValues = Omit<CaseFields, InputFieldName> & Record<InputFieldName, string>;

const MAX_LENGTHS: Partial<Record<keyof CaseFields, number>> = {
  caseRef: MAX_CASE_REF_LENGTH,
  notes: MAX_CASE_NOTES_LENGTH,
};

/**
 * Creates a schema that converts the typed text to values, and leaves every rule to the domain's schema.
 * It accepts `savedDate` even after today, because a time zone further east can have been a day ahead.
 */
export function createCaseFormSchema(savedDate = ''): z.ZodType<CaseFields, CaseFormValues> {
  const getLatestDate = (): string => (savedDate > toLocalDate() ? savedDate : toLocalDate());
  return z.transform(parseFormValues).pipe(createCaseFieldsSchema(getLatestDate));
}

function parseFormValues(values: CaseFormValues): z.input<ReturnType<typeof createCaseFieldsSchema>> {
  const parseNumber = (text: string): number | null => (text.trim() ? parseDecimal(text) : null);
  return {
    ...values,
    cpbMinutes: parseNumber(values.cpbMinutes),
    crossClampMinutes: parseNumber(values.crossClampMinutes),
    circArrestMinutes: parseNumber(values.circArrestMinutes),
    lowestTempC: parseNumber(values.lowestTempC),
    operationName: values.operationName.trim() || null,
    hospital: values.hospital.trim() || null,
    surgeon: values.surgeon.trim() || null,
    cannulationSite: values.cannulationSite.trim() || null,
    cardioplegia: values.cardioplegia.trim() || null,
    caseRef: values.caseRef.trim(),
    notes: values.notes.trim(),
  };
}

/** A member that `fields` omits gets the value of a new case. */
export function createFormValues(fields: Partial<CaseFields>): CaseFormValues {
  return {
    date: fields.date ?? toLocalDate(),
    procedureType: fields.procedureType ?? 'CPB',
    role: fields.role ?? 'primary',
    cpbMinutes: String(fields.cpbMinutes ?? ''),
    crossClampMinutes: String(fields.crossClampMinutes ?? ''),
    circArrestMinutes: String(fields.circArrestMinutes ?? ''),
    lowestTempC: String(fields.lowestTempC ?? ''),
    operationName: fields.operationName ?? '',
    hospital: fields.hospital ?? '',
    surgeon: fields.surgeon ?? '',
    cannulationSite: fields.cannulationSite ?? '',
    cardioplegia: fields.cardioplegia ?? '',
    caseRef: fields.caseRef ?? '',
    notes: fields.notes ?? '',
    isPediatric: fields.isPediatric ?? false,
    isObserved: fields.isObserved ?? false,
    activityCredit: fields.activityCredit ?? null,
  };
}

/** Returns the user's message for `error`, whose `message` is a CaseIssueCode. */
export function formatFieldError(
  name: keyof CaseFields,
  error: { message?: string },
  values: CaseFormValues,
): string {
  return t(`logbook.issues.${error.message as CaseIssueCode}`, {
    field: t(`logbook.fields.${name}`),
    cpbMinutes: parseDecimal(values.cpbMinutes),
    maxMinutes: MAX_CASE_MINUTES,
    minTemperature: MIN_TEMPERATURE_C,
    maxTemperature: MAX_TEMPERATURE_C,
    maxLength: MAX_LENGTHS[name] ?? MAX_CASE_DETAIL_LENGTH,
  });
}
