import { z } from 'zod';
import { createTextSchema, dateSchema, timestampSchema } from '../primitives';
import { containsRecordNumber } from '../text';

export const PROCEDURE_TYPES = ['CPB', 'ECMO_VA', 'ECMO_VV', 'VAD', 'IABP', 'other'] as const;
export const CASE_ROLES = ['primary', 'assist', 'student'] as const;
export const ACTIVITY_CREDITS = ['primary', 'secondary', 'none'] as const;

export type ProcedureType = (typeof PROCEDURE_TYPES)[number];
export type CaseRole = (typeof CASE_ROLES)[number];
export type ActivityCredit = (typeof ACTIVITY_CREDITS)[number];

export const MAX_CASE_MINUTES = 1440;
export const MIN_TEMPERATURE_C = 10;
export const MAX_TEMPERATURE_C = 40;
export const MAX_CASE_NOTES_LENGTH = 2000;
export const MAX_CASE_REF_LENGTH = 40;
export const MAX_CASE_DETAIL_LENGTH = 120;

/** The `message` of each issue that a value typed by a user can cause. */
export type CaseIssueCode =
  | 'date_invalid'
  | 'date_in_future'
  | 'minutes_invalid'
  | 'cross_clamp_exceeds_cpb'
  | 'temperature_invalid'
  | 'record_number'
  | 'text_too_long'
  | 'text_unstorable';

const minutesSchema = z
  .int('minutes_invalid')
  .min(0, 'minutes_invalid')
  .max(MAX_CASE_MINUTES, 'minutes_invalid');
const optionalMinutesSchema = minutesSchema.nullable().default(null);
const detailSchema = createTextSchema(MAX_CASE_DETAIL_LENGTH).nullable().default(null);
const CLAMP_TIME_PATHS = ['', 'cpbMinutes', 'crossClampMinutes'];

const caseFieldsSchema = z
  .object({
    date: dateSchema,
    procedureType: z.enum(PROCEDURE_TYPES),
    role: z.enum(CASE_ROLES),
    cpbMinutes: optionalMinutesSchema,
    crossClampMinutes: optionalMinutesSchema,
    circArrestMinutes: optionalMinutesSchema,
    lowestTempC: z
      .number('temperature_invalid')
      .min(MIN_TEMPERATURE_C, 'temperature_invalid')
      .max(MAX_TEMPERATURE_C, 'temperature_invalid')
      .nullable()
      .default(null),
    operationName: detailSchema,
    hospital: detailSchema,
    surgeon: detailSchema,
    cannulationSite: detailSchema,
    cardioplegia: detailSchema,
    notes: createTextSchema(MAX_CASE_NOTES_LENGTH).default(''),
    caseRef: createTextSchema(MAX_CASE_REF_LENGTH)
      .refine((caseRef) => !containsRecordNumber(caseRef), 'record_number')
      .default(''),
    isPediatric: z.boolean().default(false),
    isObserved: z.boolean().default(false),
    /** Null means that the credit is derived from the other fields. */
    activityCredit: z.enum(ACTIVITY_CREDITS).nullable().default(null),
  })
  .refine((fields) => (fields.crossClampMinutes ?? 0) <= (fields.cpbMinutes ?? Infinity), {
    error: 'cross_clamp_exceeds_cpb',
    path: ['crossClampMinutes'],
    // Runs unless the object itself or one of the two times is invalid, so no other error hides this one.
    when: ({ issues }) => !issues.some(({ path = [] }) => CLAMP_TIME_PATHS.includes(path.join('.'))),
  });

/** The fields of a case that the user enters. */
export type CaseFields = z.infer<typeof caseFieldsSchema>;

/** Creates the schema of a case's fields. `getToday` returns the latest allowed date, as `YYYY-MM-DD`. */
export function createCaseFieldsSchema(getToday: () => string): typeof caseFieldsSchema {
  return caseFieldsSchema.safeExtend({
    date: dateSchema.refine((date) => date <= getToday(), 'date_in_future'),
  });
}

export type CaseData = CaseFields & { createdAt: string };

export function createCaseDataSchema(getToday: () => string): z.ZodType<CaseData> {
  return createCaseFieldsSchema(getToday).safeExtend({ createdAt: timestampSchema });
}
