import { getActivityCredit, type CreditFields } from './activityCredit';
import type { CaseFields } from './caseEntry';
import type { CertificationGoal } from './certificationGoal';

/** The part of a case that certification depends on. */
export type CertificationCase = CreditFields & Pick<CaseFields, 'date' | 'isPediatric'> & { id: string };

type BoardGoalKind = Exclude<CertificationGoal['kind'], 'custom'>;
export type CaseCategory = 'primary' | 'secondary' | 'performedCpb' | 'pediatricCpb' | 'anyCase';
export type RequirementId = 'activities' | 'primaryActivities' | 'cpbCases' | 'pediatricCases' | 'cases';

export interface CertificationRequirement {
  id: RequirementId;
  target: number;
  categories: CaseCategory[];
}

export interface CertificationRules {
  rulesUrl: string | null;
  /** Dates as `MM-DD`. The deadline is in the year in which the period ends. Null if no period recurs. */
  annualPeriod: { start: string; filingDeadline: string | null } | null;
  /** The first is the goal's headline count. One case can count toward several. */
  requirements: [CertificationRequirement, ...CertificationRequirement[]];
  /** The most cases of a category that count in one period. */
  categoryLimits: Partial<Record<CaseCategory, number>>;
}

const BOARD_RULES: Record<BoardGoalKind, CertificationRules> = {
  abcpRecertification: {
    rulesUrl: 'https://www.abcp.org/for-ccps/recertification/clinical-activity',
    annualPeriod: { start: '07-01', filingDeadline: '07-31' },
    requirements: [
      { id: 'activities', target: 40, categories: ['primary', 'secondary'] },
      { id: 'primaryActivities', target: 25, categories: ['primary'] },
    ],
    categoryLimits: { secondary: 15 },
  },
  abcpExamEligibility: {
    rulesUrl: 'https://www.abcp.org/for-students/certification',
    annualPeriod: null,
    requirements: [
      { id: 'cpbCases', target: 75, categories: ['performedCpb'] },
      { id: 'pediatricCases', target: 10, categories: ['pediatricCpb'] },
    ],
    categoryLimits: {},
  },
  ebcpRenewal: {
    rulesUrl: 'https://www.ebcp.eu/',
    annualPeriod: { start: '01-01', filingDeadline: null },
    requirements: [{ id: 'primaryActivities', target: 40, categories: ['primary'] }],
    categoryLimits: {},
  },
};

export function getCertificationRules(goal: CertificationGoal): CertificationRules {
  if (goal.kind !== 'custom') return BOARD_RULES[goal.kind];
  return {
    rulesUrl: null,
    annualPeriod: null,
    requirements: [{ id: 'cases', target: goal.caseCount, categories: ['anyCase'] }],
    categoryLimits: {},
  };
}

export function matchesCaseCategory(entry: CertificationCase, category: CaseCategory): boolean {
  switch (category) {
    case 'primary':
    case 'secondary':
      return getActivityCredit(entry) === category;
    case 'performedCpb':
      return entry.procedureType === 'CPB' && entry.role !== 'assist' && !entry.isObserved;
    case 'pediatricCpb':
      return entry.procedureType === 'CPB' && entry.isPediatric;
    case 'anyCase':
      return true;
  }
}
