export const caseImport = {} as const;
