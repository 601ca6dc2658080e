export const sharedItem = {} as const;
