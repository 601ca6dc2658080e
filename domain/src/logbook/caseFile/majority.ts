export function isMajority(values: string[], predicate: (value: string) => boolean): boolean {
  return values.filter(predicate).length > values.length / 2;
}
