// SKELETON
export const gisTool = {} as const;
