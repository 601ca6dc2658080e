export function sumCaseCounts(groups: { caseCount: number }[]): number {
  return groups.reduce((total, group) => total + group.caseCount, 0);
}
