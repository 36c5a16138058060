// SKELETON
export const horizon = {} as const;
