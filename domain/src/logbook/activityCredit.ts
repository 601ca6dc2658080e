import type { ActivityCredit, CaseFields, ProcedureType } from './caseEntry';

const PRIMARY_CREDIT_TYPES: ProcedureType[] = ['CPB', 'ECMO_VA', 'ECMO_VV', 'VAD'];

export type CreditFields = Pick<CaseFields, 'procedureType' | 'role' | 'isObserved' | 'activityCredit'>;

/** Returns the credit that the user set, or else the one derived from the type, role and `isObserved`. */
export function getActivityCredit(caseFields: CreditFields): ActivityCredit {
  const { activityCredit, isObserved, procedureType, role } = caseFields;
  if (activityCredit) return activityCredit;
  if (isObserved) return 'none';
  if (role === 'primary' && PRIMARY_CREDIT_TYPES.includes(procedureType)) return 'primary';
  if (role === 'assist' && procedureType === 'CPB') return 'secondary';
  return 'none';
}
