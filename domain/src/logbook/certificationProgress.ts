import type { CertificationGoal } from './certificationGoal';
import type { CertificationPeriod } from './certificationPeriod';
import {
  getCertificationRules,
  matchesCaseCategory,
  type CaseCategory,
  type CertificationCase,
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

export interface CountedCase {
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
  /** At most `target`: a surplus in one requirement does not make up for another. */
  counted: number;
  target: number;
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

  const requirements: RequirementProgress[] = [];
  const overall = { target: 0, remaining: 0 };
  for (const { id, target, categories, isSubset } of rules.requirements) {
    const counted = caseCounts.countedCases.filter((entry) =>
      entry.categories.some((category) => categories.includes(category)),
    ).length;
    const remaining = Math.max(0, target - counted);
    requirements.push({ id, counted, target, remaining });
    if (isSubset) continue;
    overall.target += target;
    overall.remaining += remaining;
  }
  return {
    ...overall,
    counted: overall.target - overall.remaining,
    isComplete: requirements.every(({ remaining }) => remaining === 0),
    requirements,
    ...caseCounts,
  };
}
