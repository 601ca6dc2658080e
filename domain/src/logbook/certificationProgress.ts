import type { CertificationGoal } from './certificationGoal';
import type { CertificationPeriod } from './certificationPeriod';
import {
  getCertificationRules,
  matchesCaseCategory,
  type CaseCategory,
  type CertificationCase,
  type CertificationRequirement,
  type CertificationRules,
  type RequirementId,
} from './certificationRules';

export interface RequirementProgress {
  id: RequirementId;
  /** Can exceed `target`. */
  counted: number;
  target: number;
  remaining: number;
}

export interface CategoryCount {
  category: CaseCategory;
  counted: number;
  limit: number | null;
}

interface CountedCase {
  id: string;
  categories: CaseCategory[];
}

interface CaseCounts {
  categoryCounts: CategoryCount[];
  /** Oldest first. */
  countedCases: CountedCase[];
  /** The cases that qualify but exceed their category's limit. */
  overLimitCaseIds: string[];
}

export interface CertificationProgress extends CaseCounts {
  /** The count of the first requirement. Can exceed `target`. */
  counted: number;
  target: number;
  /** The fewest further cases that can meet every requirement. */
  remaining: number;
  isComplete: boolean;
  requirements: RequirementProgress[];
}

/** The id breaks ties, so that every device counts the same cases. */
function compareCases(first: CertificationCase, second: CertificationCase): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

function countCases(rules: CertificationRules, sortedCases: CertificationCase[]): CaseCounts {
  const goalCategories = new Set(rules.requirements.flatMap((requirement) => requirement.categories));
  const categoryCounts = [...goalCategories].map((category) => ({
    category,
    counted: 0,
    limit: rules.categoryLimits[category] ?? null,
  }));
  const countedCases: CountedCase[] = [];
  const overLimitCaseIds: string[] = [];
  for (const entry of sortedCases) {
    const matchingCounts = categoryCounts.filter(({ category }) => matchesCaseCategory(entry, category));
    const countsBelowLimit = matchingCounts.filter(({ counted, limit }) => limit === null || counted < limit);
    for (const count of countsBelowLimit) count.counted++;
    if (countsBelowLimit.length > 0) {
      countedCases.push({ id: entry.id, categories: countsBelowLimit.map(({ category }) => category) });
    } else if (matchingCounts.length > 0) {
      overLimitCaseIds.push(entry.id);
    }
  }
  return { categoryCounts, countedCases, overLimitCaseIds };
}

function getRequirementProgress(
  { id, target, categories }: CertificationRequirement,
  { countedCases }: CaseCounts,
): RequirementProgress {
  const counted = countedCases.filter((entry) =>
    entry.categories.some((category) => categories.includes(category)),
  ).length;
  return { id, counted, target, remaining: Math.max(0, target - counted) };
}

/** Counts the `cases` within `period` toward `goal`. A null `period` includes every date. */
export function getCertificationProgress(
  goal: CertificationGoal,
  period: CertificationPeriod | null,
  cases: CertificationCase[],
): CertificationProgress {
  const rules = getCertificationRules(goal);
  const periodCases = cases.filter(
    ({ date }) => !period || (date >= period.startDate && date <= period.endDate),
  );
  const caseCounts = countCases(rules, periodCases.sort(compareCases));

  const requirements = rules.requirements.map((requirement) =>
    getRequirementProgress(requirement, caseCounts),
  );
  const { counted, target } = getRequirementProgress(rules.requirements[0], caseCounts);
  const remaining = Math.max(...requirements.map((requirement) => requirement.remaining));
  return { counted, target, remaining, isComplete: remaining === 0, requirements, ...caseCounts };
}
